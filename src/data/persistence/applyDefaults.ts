import {isJsonObject} from '../json';

/**
 * Returns `stored` with the fields that it lacks taken from `defaults`, at any
 * depth of objects. Arrays and null are values and are not merged.
 */
export function applyDefaults<Value>(stored: unknown, defaults: Value): Value {
  if (stored === undefined) {
    return defaults;
  }
  if (!isJsonObject(stored) || !isJsonObject(defaults)) {
    return stored as Value;
  }
  const merged = {...stored};
  Object.keys(defaults).forEach(field => {
    merged[field] = applyDefaults(stored[field], defaults[field]);
  });
  return merged as Value;
}
