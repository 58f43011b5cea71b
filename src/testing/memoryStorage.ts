import type {KeyValueStorage} from 'services/types';

export interface MemoryStorage extends KeyValueStorage {
  values: Map<string, string>;
}

export function createMemoryStorage(
  initialValues: Iterable<[string, string]> = [],
): MemoryStorage {
  const values = new Map(initialValues);
  return {
    values,
    getAllKeys: async () => Array.from(values.keys()),
    getMany: async keys =>
      Object.fromEntries(keys.map(key => [key, values.get(key) ?? null])),
    setMany: async entries =>
      Object.entries(entries).forEach(([key, value]) => values.set(key, value)),
    removeMany: async keys => keys.forEach(key => values.delete(key)),
  };
}
