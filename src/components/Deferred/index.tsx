import {useDeferredValue, useState, type ReactNode} from 'react';

interface Props {
  /** Mounts `children` without waiting. They then stay mounted. */
  isUrgent?: boolean;
  children: ReactNode;
}

/** Mounts content that is out of view in an interruptible render after the first one. */
export function Deferred({isUrgent, children}: Props): ReactNode {
  const isReady = useDeferredValue(true, false);
  const [wasUrgent, setWasUrgent] = useState(isUrgent);
  if (isUrgent && !wasUrgent) {
    setWasUrgent(true);
  }
  return isReady || wasUrgent ? children : null;
}
