import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Portal } from 'react-native-paper';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { useAndroidBackButton } from '@/hooks/useAndroidBackButton';
import { useOverlay } from '@/hooks/useOverlay';

const FADE_IN = { animationName: { from: { opacity: 0 } }, animationDuration: 200 };

interface ModalPortalProps {
  readonly label: string;
  readonly onDismiss: () => void;
  readonly style?: StyleProp<ViewStyle>;
  /** Rendered outside the screen's navigation context. */
  readonly children: ReactNode;
}

/**
 * Covers the screens for as long as it is mounted. A native `Modal` would hide snackbars, notices
 * and dialogs, and on Android it is a separate window whose keyboard React Native does not track.
 */
export function ModalPortal({ label, onDismiss, style, children }: ModalPortalProps): ReactNode {
  const isMotionReduced = useReducedMotion();
  useOverlay();
  useAndroidBackButton(onDismiss);
  return (
    <Portal>
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={label}
        onAccessibilityEscape={onDismiss}
        style={[StyleSheet.absoluteFill, style, !isMotionReduced && FADE_IN]}
      >
        {children}
      </Animated.View>
    </Portal>
  );
}
