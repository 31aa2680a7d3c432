import type { ReactNode } from 'react';

import { AppBar } from './AppBar';
import { Deferred } from './Deferred';
import { FullScreenOverlay } from './FullScreenOverlay';

interface FullScreenModalProps {
  readonly title: string;
  readonly actions?: ReactNode;
  readonly onDismiss: () => void;
  readonly children: ReactNode;
}

/** A `FullScreenOverlay` with an app bar above `children`, which mount after it. */
export function FullScreenModal({
  title,
  actions,
  onDismiss,
  children,
}: FullScreenModalProps): ReactNode {
  return (
    <FullScreenOverlay label={title} onDismiss={onDismiss}>
      <AppBar title={title} actions={actions} onBack={onDismiss} />
      <Deferred>{children}</Deferred>
    </FullScreenOverlay>
  );
}
