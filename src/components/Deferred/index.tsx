import {useDeferredValue, type ReactNode} from 'react';

interface Props {
  /** Mounts `children` without waiting. */
  isUrgent?: boolean;
  children: ReactNode;
}

/** Mounts content that is out of view in an interruptible render after the first one. */
export function Deferred({isUrgent, children}: Props): ReactNode {
  const isReady = useDeferredValue(true, false);
  return isReady || isUrgent ? children : null;
}
