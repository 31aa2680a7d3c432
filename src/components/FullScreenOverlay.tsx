import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Portal } from 'react-native-paper';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { useAndroidBackButton } from '@/hooks/useAndroidBackButton';
import { useOverlay } from '@/hooks/useOverlay';

import { ScreenFrame } from './ScreenFrame';

const FADE_IN = { animationName: { from: { opacity: 0 } }, animationDuration: 200 };

interface FullScreenOverlayProps {
  readonly label: string;
  readonly onDismiss: () => void;
  /** Rendered in a portal, outside the screen's navigation context. */
  readonly children: ReactNode;
}

/**
 * Covers the screens for as long as it is mounted. A native `Modal` would hide snackbars, notices
 * and dialogs, and on Android it is a separate window whose keyboard React Native does not track.
 */
export function FullScreenOverlay({
  label,
  onDismiss,
  children,
}: FullScreenOverlayProps): ReactNode {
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
        style={[StyleSheet.absoluteFill, !isMotionReduced && FADE_IN]}
      >
        <ScreenFrame>{children}</ScreenFrame>
      </Animated.View>
    </Portal>
  );
}
