import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { applyOpacity } from '@/theme/colors';
import { usePalette } from '@/theme/themes';

import { AppButton } from './AppButton';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';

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
  return (
    <Card aria-live="polite" style={[styles.banner, { borderColor }, style]}>
      <View style={styles.icon}>
        <Icon name={icon} color={color} />
      </View>
      <View style={styles.body}>
        <AppText style={styles.message}>{message}</AppText>
        {action && (
          <AppButton
            mode="text"
            label={action.label}
            onPress={action.onPress}
            style={styles.action}
          />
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
  message: { flexGrow: 1, flexShrink: 1, paddingHorizontal: 12 },
  action: { marginVertical: -14 },
});
