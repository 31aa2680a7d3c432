import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useIsCompactLayout } from '@/hooks/useScaledWindowWidth';
import { applyOpacity } from '@/theme/colors';
import { CARD_RADIUS, MAX_CONTROL_FONT_SCALE, MIN_TOUCH_TARGET_SIZE } from '@/theme/metrics';
import { usePalette } from '@/theme/themes';

import { AppText } from './AppText';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Touchable } from './Touchable';

interface BannerProps {
  readonly message: string;
  readonly icon?: IconName;
  readonly color?: 'primary' | 'error';
  readonly action?: { readonly label: string; readonly onPress: () => void };
  readonly onDismiss?: () => void;
  readonly style?: StyleProp<ViewStyle>;
}

/** An inline notice that does not block the screen. */
export function Banner({
  message,
  color = 'primary',
  icon = color === 'error' ? 'alert-circle-outline' : 'information-circle-outline',
  action,
  onDismiss,
  style,
}: BannerProps): ReactNode {
  const { t } = useTranslation();
  const borderColor = applyOpacity(usePalette()[color], 0.4);
  const isCompact = useIsCompactLayout();
  return (
    <Card aria-live="polite" style={[styles.banner, { borderColor }, style]}>
      {!isCompact && (
        <View style={styles.icon}>
          <Icon name={icon} color={color} />
        </View>
      )}
      <View style={styles.body}>
        <AppText style={styles.message}>{message}</AppText>
        {action && (
          // Paper's button would truncate a label that needs a second line.
          <Touchable onPress={action.onPress} style={styles.action}>
            <AppText variant="label" color="primary" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
      {onDismiss && (
        <IconButton icon="close" color="caption" label={t('actions.dismiss')} onPress={onDismiss} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', padding: 0 },
  icon: { paddingLeft: 16, paddingTop: 14 },
  // The action stands beside the message where both fit, and below it otherwise.
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    rowGap: 14,
    paddingVertical: 14,
  },
  // Yoga gives a sole child with both `flexGrow` and `flexShrink` a basis of 0, so nothing wraps.
  message: { flexGrow: 1, maxWidth: '100%', paddingHorizontal: 12 },
  action: {
    justifyContent: 'center',
    maxWidth: '100%',
    minHeight: MIN_TOUCH_TARGET_SIZE,
    marginVertical: -14,
    padding: 12,
    borderRadius: CARD_RADIUS,
  },
});
