import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH } from '@/theme/metrics';
import { usePalette } from '@/theme/themes';

interface ScreenFrameProps {
  readonly children: ReactNode;
  /** False above the tab bar, which covers the bottom inset itself. */
  readonly hasBottomInset?: boolean;
  readonly isFullWidth?: boolean;
}

/** Keeps `children` inside the safe area, above the keyboard and at a readable width. */
export function ScreenFrame({
  children,
  hasBottomInset = true,
  isFullWidth = false,
}: ScreenFrameProps): ReactNode {
  const backgroundColor = usePalette().background;
  const insets = useSafeAreaInsets();
  const contentStyle = {
    maxWidth: isFullWidth ? undefined : MAX_CONTENT_WIDTH + insets.left + insets.right,
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: hasBottomInset ? insets.bottom : 0,
  };
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.frame, { backgroundColor }]}>
      <View style={[styles.content, contentStyle]}>{children}</View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, alignItems: 'center' },
  content: { flex: 1, width: '100%' },
});
