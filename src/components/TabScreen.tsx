import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CARD_RADIUS, MAX_CONTROL_FONT_SCALE, SCREEN_MARGIN } from '@/theme/metrics';

import { AppText } from './AppText';
import { Deferred } from './Deferred';
import { Icon } from './Icon';
import { ScreenFrame } from './ScreenFrame';
import { Touchable } from './Touchable';

interface TabScreenProps {
  readonly title: string;
  readonly subtitle?: string;
  /** Makes the title a button, with a chevron. */
  readonly titleAction?: { readonly label: string; readonly onPress: () => void };
  readonly leading?: ReactNode;
  readonly actions?: ReactNode;
  readonly isFullWidth?: boolean;
  readonly children: ReactNode;
}

/** A tab's root screen: a large serif title above `children`, which mount after it. */
export function TabScreen({
  title,
  subtitle,
  titleAction,
  leading,
  actions,
  isFullWidth,
  children,
}: TabScreenProps): ReactNode {
  return (
    <ScreenFrame hasTabBar isFullWidth={isFullWidth}>
      <View style={styles.header}>
        {leading}
        <View style={styles.titleArea}>
          {/* A button would hide the heading inside it, so it is rendered behind the texts. */}
          {titleAction && (
            <Touchable
              aria-label={titleAction.label}
              onPress={titleAction.onPress}
              style={styles.titleButton}
            />
          )}
          <View style={styles.texts}>
            <View style={styles.titleLine}>
              <AppText
                variant="title"
                role="heading"
                numberOfLines={1}
                adjustsFontSizeToFit
                style={styles.title}
              >
                {title}
              </AppText>
              {titleAction && <Icon name="chevron-down" size={18} />}
            </View>
            {subtitle !== undefined && (
              <AppText
                variant="caption"
                numberOfLines={2}
                maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
              >
                {subtitle}
              </AppText>
            )}
          </View>
        </View>
        <View style={styles.actions}>{actions}</View>
      </View>
      <Deferred>{children}</Deferred>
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
  titleArea: { flex: 1 },
  titleButton: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -8,
    right: 0,
    borderRadius: CARD_RADIUS,
  },
  texts: { pointerEvents: 'none' },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  title: { flexShrink: 1 },
  actions: { flexDirection: 'row', alignItems: 'center' },
});
