import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';

import type { FactComparison } from '@/i18n/format/formatFactComparisons';

import { AppText } from '../AppText';

const LABEL_WIDTH = 72;
/** Below this window width, in units of the font scale, each label stands above its values. */
const MIN_WIDTH_FOR_LABEL_COLUMN = 350;
/** Keeps the name of a month whole in half of a 320-point screen. */
const MAX_VALUE_FONT_SCALE = 1.5;

interface ComparisonTableProps {
  readonly firstHeading: ReactNode;
  readonly secondHeading: ReactNode;
  readonly facts: readonly FactComparison[];
}

/** Shows the facts of two people side by side, and marks those with two different values. */
export function ComparisonTable({
  firstHeading,
  secondHeading,
  facts,
}: ComparisonTableProps): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const hasLabelColumn = width / fontScale >= MIN_WIDTH_FOR_LABEL_COLUMN;
  const labelStyle: ViewStyle = { width: hasLabelColumn ? LABEL_WIDTH * fontScale : '100%' };
  return (
    <View>
      <View style={styles.row}>
        <View style={labelStyle} />
        <View style={styles.cell}>{firstHeading}</View>
        <View style={styles.cell}>{secondHeading}</View>
      </View>
      {facts.map((fact, index) => (
        <FactRow key={index} fact={fact} labelStyle={labelStyle} />
      ))}
    </View>
  );
}

interface FactRowProps {
  readonly fact: FactComparison;
  readonly labelStyle: ViewStyle;
}

function FactRow({
  fact: { label, firstValue, secondValue },
  labelStyle,
}: FactRowProps): ReactNode {
  const { t } = useTranslation('changes');
  const isDifferent = firstValue !== secondValue;
  const isConflict = isDifferent && firstValue !== '' && secondValue !== '';
  const accessibilityLabel = t(isDifferent ? 'facts.differentLabel' : 'facts.sameLabel', {
    label,
    first: firstValue || t('facts.missingLabel'),
    second: secondValue || t('facts.missingLabel'),
  });
  return (
    <View
      accessible
      role="group"
      aria-label={accessibilityLabel}
      style={[styles.row, styles.factRow]}
    >
      <View style={[styles.label, labelStyle]}>
        <AppText variant="caption">{label}</AppText>
        {isConflict && (
          <AppText variant="caption" color="primary">
            {t('facts.differenceMark')}
          </AppText>
        )}
      </View>
      {[firstValue, secondValue].map((value, index) => (
        <FactValue key={index} value={value || t('facts.missing')} isConflict={isConflict} />
      ))}
    </View>
  );
}

interface FactValueProps {
  readonly value: string;
  readonly isConflict: boolean;
}

function FactValue({ value, isConflict }: FactValueProps): ReactNode {
  return (
    <View style={styles.cell}>
      {value.split('\n').map((line, index) => (
        <AppText
          key={index}
          color={isConflict ? 'primary' : undefined}
          numberOfLines={4}
          maxFontSizeMultiplier={MAX_VALUE_FONT_SCALE}
          style={styles.value}
        >
          {line}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 12 },
  factRow: { paddingBottom: 8 },
  label: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 4 },
  cell: { flex: 1, gap: 4 },
  value: { lineHeight: 18 },
});
