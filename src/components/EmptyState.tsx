import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { ColorRole } from '@/theme/palettes';

import { AppButton } from './AppButton';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

interface EmptyStateProps {
  readonly icon: IconName;
  readonly iconColor?: ColorRole;
  readonly title: string;
  readonly message?: string;
  readonly action?: { readonly label: string; readonly onPress: () => void };
}

/** Fills the remaining space with an empty, no-result or error state. */
export function EmptyState({
  icon,
  iconColor,
  title,
  message,
  action,
}: EmptyStateProps): ReactNode {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <IconTile icon={icon} color={iconColor} size={80} />
      <View style={styles.texts}>
        <AppText variant="heading" role="heading" align="center">
          {title}
        </AppText>
        {message !== undefined && <AppText align="center">{message}</AppText>}
      </View>
      {action && <AppButton label={action.label} onPress={action.onPress} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 20, padding: 32 },
  texts: { gap: 8, width: '100%', maxWidth: 340 },
});
