import type { ReactNode } from 'react';

import { useAppNavigation } from '@/hooks/useAppNavigation';

import { AppBar } from './AppBar';
import { Deferred } from './Deferred';
import { ScreenFrame } from './ScreenFrame';

interface ScreenProps {
  readonly title?: string;
  readonly actions?: ReactNode;
  /** See `ScreenFrame`. */
  readonly backdrop?: ReactNode;
  readonly isFullWidth?: boolean;
  readonly children: ReactNode;
}

/** A stack screen: an app bar with a back button above `children`, which mount after it. */
export function Screen({
  title,
  actions,
  backdrop,
  isFullWidth,
  children,
}: ScreenProps): ReactNode {
  const navigation = useAppNavigation();
  return (
    <ScreenFrame backdrop={backdrop} isFullWidth={isFullWidth}>
      <AppBar title={title} actions={actions} onBack={() => navigation.goBack()} />
      <Deferred>{children}</Deferred>
    </ScreenFrame>
  );
}
