import type { ComponentPropsWithRef, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SCREEN_MARGIN } from '@/theme/metrics';

/** Scrolling screen content, with the screen margin and a gap between sections. */
export function ScreenScrollView({
  contentContainerStyle,
  ...scrollViewProps
}: ComponentPropsWithRef<typeof ScrollView>): ReactNode {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, contentContainerStyle]}
      {...scrollViewProps}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: 20,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: 4,
    paddingBottom: 24,
  },
});
