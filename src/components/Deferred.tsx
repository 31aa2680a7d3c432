import type { PropsWithChildren, ReactNode } from 'react';

import { useIsFirstRender } from '@/hooks/useIsFirstRender';

/** Mounts `children` after the rest of the screen, in a render that yields to input. */
export function Deferred({ children }: PropsWithChildren): ReactNode {
  return useIsFirstRender() ? null : children;
}
