import { useDeferredValue, type PropsWithChildren, type ReactNode } from 'react';

/** Mounts `children` after the rest of the screen, in a render that yields to input. */
export function Deferred({ children }: PropsWithChildren): ReactNode {
  const isMounted = useDeferredValue(true, false);
  return isMounted && children;
}
