import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useHasTabRail } from '@/hooks/useHasTabRail';
import { MAX_CONTENT_WIDTH } from '@/theme/metrics';
import { usePalette } from '@/theme/themes';

interface ScreenFrameProps {
  readonly children: ReactNode;
  /** The tab bar covers the inset on its own side. */
  readonly hasTabBar?: boolean;
  readonly isFullWidth?: boolean;
  /** Drawn behind `children` and outside the safe area. It positions itself absolutely. */
  readonly backdrop?: ReactNode;
}

/** Keeps `children` inside the safe area, above the keyboard and at a readable width. */
export function ScreenFrame({
  children,
  hasTabBar = false,
  isFullWidth = false,
  backdrop,
}: ScreenFrameProps): ReactNode {
  const backgroundColor = usePalette().background;
  const insets = useSafeAreaInsets();
  const hasTabRail = useHasTabRail();
  const paddingLeft = hasTabBar && hasTabRail ? 0 : insets.left;
  const contentStyle = {
    maxWidth: isFullWidth ? undefined : MAX_CONTENT_WIDTH + paddingLeft + insets.right,
    paddingTop: insets.top,
    paddingLeft,
    paddingRight: insets.right,
    paddingBottom: hasTabBar && !hasTabRail ? 0 : insets.bottom,
  };
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.frame, { backgroundColor }]}>
      {backdrop}
      <View style={[styles.content, contentStyle]}>{children}</View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, alignItems: 'center' },
  content: { flex: 1, width: '100%' },
});
