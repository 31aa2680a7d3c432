import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { CARD_RADIUS } from '@/theme/metrics';
import { usePalette } from '@/theme/themes';

import { Touchable } from './Touchable';

interface RadioCardProps {
  readonly isSelected: boolean;
  readonly onPress: () => void;
  readonly style: StyleProp<ViewStyle>;
  readonly children: ReactNode;
}

/** One option of a radio group, as a card that turns gold while it is selected. */
export function RadioCard({ isSelected, onPress, style, children }: RadioCardProps): ReactNode {
  const palette = usePalette();
  const colors = isSelected
    ? { backgroundColor: palette.primaryContainer, borderColor: palette.primary }
    : { backgroundColor: palette.surface, borderColor: palette.surfaceBorder };
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.card, colors, style]}
    >
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, borderWidth: 1, borderRadius: CARD_RADIUS },
});
