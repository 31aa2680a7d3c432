import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_CONTROL_FONT_SCALE, SCREEN_MARGIN } from '@/theme/metrics';

import { AppText } from './AppText';
import { ScreenFrame } from './ScreenFrame';

interface TabScreenProps {
  readonly title: string;
  readonly subtitle?: string;
  readonly leading?: ReactNode;
  readonly actions?: ReactNode;
  readonly isFullWidth?: boolean;
  readonly children: ReactNode;
}

/** A tab's root screen: a large serif title above `children`. */
export function TabScreen({
  title,
  subtitle,
  leading,
  actions,
  isFullWidth,
  children,
}: TabScreenProps): ReactNode {
  return (
    <ScreenFrame hasTabBar isFullWidth={isFullWidth}>
      <View style={styles.header}>
        {leading}
        <View style={styles.texts}>
          <AppText variant="title" role="heading" numberOfLines={1}>
            {title}
          </AppText>
          {subtitle !== undefined && (
            <AppText
              variant="caption"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
            >
              {subtitle}
            </AppText>
          )}
        </View>
        <View style={styles.actions}>{actions}</View>
      </View>
      {children}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: 64,
    paddingLeft: SCREEN_MARGIN,
    paddingRight: 4,
    paddingVertical: 8,
  },
  texts: { flex: 1 },
  actions: { flexDirection: 'row', alignItems: 'center' },
});
