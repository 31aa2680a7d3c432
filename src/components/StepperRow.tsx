import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { CARD_PADDING, CARD_RADIUS } from '@/theme/metrics';
import { usePalette } from '@/theme/themes';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface StepperRowProps {
  readonly title: string;
  readonly value: number;
  readonly min: number;
  readonly max: number;
  readonly onChange: (value: number) => void;
  readonly style?: StyleProp<ViewStyle>;
}

export function StepperRow({
  title,
  value,
  min,
  max,
  onChange,
  style,
}: StepperRowProps): ReactNode {
  const { t } = useTranslation();
  const borderColor = usePalette().outlineVariant;
  return (
    <View style={[styles.row, style]}>
      <AppText variant="rowTitle">{title}</AppText>
      <View style={[styles.stepper, { borderColor }]}>
        <IconButton
          icon="remove"
          label={t('actions.decrease', { label: title })}
          disabled={value <= min}
          onPress={() => onChange(value - 1)}
          style={styles.button}
        />
        <AppText variant="heading" align="center" aria-live="polite" style={styles.value}>
          {value}
        </AppText>
        <IconButton
          icon="add"
          label={t('actions.increase', { label: title })}
          disabled={value >= max}
          onPress={() => onChange(value + 1)}
          style={styles.button}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: 8,
  },
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: CARD_RADIUS,
  },
  button: { borderRadius: CARD_RADIUS },
  value: { minWidth: 24 },
});
