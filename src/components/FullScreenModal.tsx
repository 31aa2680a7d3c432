import type { ReactNode } from 'react';
import { Modal } from 'react-native';

import { AppBar } from './AppBar';
import { ScreenFrame } from './ScreenFrame';

interface FullScreenModalProps {
  readonly title: string;
  readonly onDismiss: () => void;
  readonly children: ReactNode;
}

/** Covers the app, for as long as it is mounted, with an app bar above `children`. */
export function FullScreenModal({ title, onDismiss, children }: FullScreenModalProps): ReactNode {
  return (
    <Modal
      aria-label={title}
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onDismiss}
    >
      <ScreenFrame>
        <AppBar title={title} onBack={onDismiss} />
        {children}
      </ScreenFrame>
    </Modal>
  );
}
