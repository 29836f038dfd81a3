import { useDeferredValue, type PropsWithChildren, type ReactNode } from 'react';

/** Mounts `children` in an interruptible render after the first. Use it below the first screenful. */
export function Deferred({ children }: PropsWithChildren): ReactNode {
  const isMounted = useDeferredValue(true, false);
  return isMounted ? children : null;
}
