import {useDeferredValue, type ReactNode} from 'react';

/** Mounts content below the fold in an interruptible render after the first one. */
export function Deferred({children}: {children: ReactNode}): ReactNode {
  const isReady = useDeferredValue(true, false);
  return isReady ? children : null;
}
