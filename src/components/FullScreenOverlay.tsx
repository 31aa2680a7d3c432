import type { ReactNode } from 'react';

import { ModalPortal } from './ModalPortal';
import { ScreenFrame } from './ScreenFrame';

interface FullScreenOverlayProps {
  readonly label: string;
  readonly onDismiss: () => void;
  /** Rendered in a portal, outside the screen's navigation context. */
  readonly children: ReactNode;
}

/** A `ModalPortal` that fills the window like a screen. */
export function FullScreenOverlay({
  label,
  onDismiss,
  children,
}: FullScreenOverlayProps): ReactNode {
  return (
    <ModalPortal label={label} onDismiss={onDismiss}>
      <ScreenFrame>{children}</ScreenFrame>
    </ModalPortal>
  );
}
