import {startTransition, useEffect, useState, type ReactNode} from 'react';

/** Mounts content below the fold in an interruptible render after the first one. */
export function Deferred({children}: {children: ReactNode}): ReactNode {
  const [isReady, setIsReady] = useState(false);
  // A transition precedes the preloading of tabs, which a deferred value would wait for.
  useEffect(() => startTransition(() => setIsReady(true)), []);
  return isReady ? children : null;
}
