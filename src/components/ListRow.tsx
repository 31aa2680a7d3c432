import type { ReactNode } from 'react';
import {
  StyleSheet,
  View,
  type AccessibilityProps,
  type StyleProp,
  type ViewProps,
  type ViewStyle,
} from 'react-native';

import { useIsCompactLayout } from '@/hooks/useScaledWindowWidth';
import { CARD_PADDING } from '@/theme/metrics';
import type { ColorRole } from '@/theme/palettes';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

/** Limits for overlong text from a file. A sentence with two long names fits. */
const MAX_LINE_COUNT = 10;
const MAX_COMPACT_LINE_COUNT = 20;

export interface ListRowProps extends AccessibilityProps {
  readonly title: ReactNode;
  readonly subtitle?: ReactNode;
  readonly titleColor?: ColorRole;
  readonly subtitleColor?: ColorRole;
  /** An icon or an avatar, which the compact layout omits. */
  readonly leading?: ReactNode;
  /** A number or a radio button in place of `leading`, which every layout shows. */
  readonly marker?: ReactNode;
  /**
   * The compact layout shows it below the texts. It is not interactive: a button belongs beside the
   * row, since buttons must not nest.
   */
  readonly trailing?: ReactNode;
  readonly onPress?: () => void;
  readonly onAccessibilityAction?: ViewProps['onAccessibilityAction'];
  /** Defaults to true when the row has `onPress`. */
  readonly hasChevron?: boolean;
  readonly hasCheckmark?: boolean;
  /** Makes the row a disclosure, whose chevron points down or up. */
  readonly isExpanded?: boolean;
  readonly disabled?: boolean;
  readonly style?: StyleProp<ViewStyle>;
}

export function ListRow({
  title,
  subtitle,
  titleColor,
  subtitleColor,
  leading,
  marker,
  trailing,
  onPress,
  hasChevron = onPress !== undefined,
  hasCheckmark = false,
  isExpanded,
  disabled,
  style,
  ...accessibilityProps
}: ListRowProps): ReactNode {
  const isCompact = useIsCompactLayout();
  const maxLineCount = isCompact ? MAX_COMPACT_LINE_COUNT : MAX_LINE_COUNT;
  const content = (
    <>
      {marker}
      {!isCompact && leading}
      <View style={styles.texts}>
        <AppText variant="rowTitle" color={titleColor} numberOfLines={maxLineCount}>
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="caption" color={subtitleColor} numberOfLines={maxLineCount}>
            {subtitle}
          </AppText>
        )}
        {isCompact && Boolean(trailing) && <View style={styles.stackedTrailing}>{trailing}</View>}
      </View>
      {!isCompact && trailing}
      {hasCheckmark && <Icon name="checkmark" color="primary" />}
      {hasChevron && <Icon name={getChevronIcon(isExpanded)} color="caption" />}
    </>
  );
  return onPress ? (
    <Touchable
      aria-expanded={isExpanded}
      onPress={onPress}
      disabled={disabled}
      style={[styles.row, style]}
      {...accessibilityProps}
    >
      {content}
    </Touchable>
  ) : (
    <View style={[styles.row, style]} {...accessibilityProps}>
      {content}
    </View>
  );
}

function getChevronIcon(isExpanded: boolean | undefined): IconName {
  if (isExpanded === undefined) return 'chevron-forward';
  return isExpanded ? 'chevron-up' : 'chevron-down';
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 52,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: 12,
  },
  texts: { flex: 1 },
  stackedTrailing: { flexDirection: 'row', gap: 12, marginTop: 4 },
});
