import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Appbar } from 'react-native-paper';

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
    <Appbar style={styles.bar}>
      <IconButton icon="arrow-back" color="onSurface" label={t('actions.back')} onPress={onBack} />
      <AppText
        variant="rowTitle"
        role={title ? 'heading' : undefined}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </AppText>
      {actions}
    </Appbar>
  );
}

const styles = StyleSheet.create({
  bar: { height: 60, marginHorizontal: 4, backgroundColor: 'transparent' },
  title: { flex: 1, marginHorizontal: 8, fontSize: 19, lineHeight: 26 },
});
