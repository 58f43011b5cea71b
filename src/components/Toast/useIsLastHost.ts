import {useEffect, useId, useSyncExternalStore} from 'react';

/** The mounted hosts, in mount order. */
let hostIds: string[] = [];
const listeners = new Set<() => void>();

function setHostIds(ids: string[]): void {
  hostIds = ids;
  listeners.forEach(listener => listener());
}

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Returns true while the caller is the most recently mounted of this hook's callers. */
export function useIsLastHost(): boolean {
  const hostId = useId();
  useEffect(() => {
    setHostIds([...hostIds, hostId]);
    return () => setHostIds(hostIds.filter(id => id !== hostId));
  }, [hostId]);
  return useSyncExternalStore(subscribe, () => hostIds.at(-1) === hostId);
}
