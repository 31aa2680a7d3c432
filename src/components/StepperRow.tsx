import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { CARD_PADDING, CARD_RADIUS } from '@/theme/metrics';
import { usePalette } from '@/theme/themes';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface StepperRowProps {
  readonly title: string;
  readonly decreaseLabel: string;
  readonly increaseLabel: string;
  readonly value: number;
  readonly min: number;
  readonly max: number;
  readonly onChange: (value: number) => void;
  readonly style?: StyleProp<ViewStyle>;
}

export function StepperRow({
  title,
  decreaseLabel,
  increaseLabel,
  value,
  min,
  max,
  onChange,
  style,
}: StepperRowProps): ReactNode {
  const borderColor = usePalette().outlineVariant;
  return (
    <View style={[styles.row, style]}>
      <AppText variant="rowTitle">{title}</AppText>
      <View style={[styles.stepper, { borderColor }]}>
        <IconButton
          icon="remove"
          label={decreaseLabel}
          disabled={value <= min}
          onPress={() => onChange(value - 1)}
          style={styles.button}
        />
        <AppText variant="heading" align="center" aria-live="polite" style={styles.value}>
          {value}
        </AppText>
        <IconButton
          icon="add"
          label={increaseLabel}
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
