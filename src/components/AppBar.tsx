import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_CONTROL_FONT_SCALE } from '@/theme/metrics';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface AppBarProps {
  readonly title?: string;
  readonly actions?: ReactNode;
  readonly onBack: () => void;
}

export function AppBar({ title, actions, onBack }: AppBarProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.bar}>
      <IconButton icon="arrow-back" color="onSurface" label={t('actions.back')} onPress={onBack} />
      <AppText
        variant="heading"
        role={title ? 'heading' : undefined}
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </AppText>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: 60, flexDirection: 'row', alignItems: 'center', paddingHorizontal: 8 },
  title: { flex: 1, margin: 8 },
});
