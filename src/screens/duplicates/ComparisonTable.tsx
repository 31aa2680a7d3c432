import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { useOpenPerson } from '@/hooks/useAppNavigation';
import { formatPersonName } from '@/i18n/format/formatText';
import { MIN_TOUCH_TARGET_SIZE } from '@/theme/metrics';

import { formatFactComparisons, type FactComparison, type PersonPair } from './formatPair';

const LABEL_WIDTH = 64;
/** Below this window width, in units of the font scale, each label stands above its values. */
const MIN_WIDTH_FOR_LABEL_COLUMN = 350;

interface ComparisonTableProps {
  readonly pair: PersonPair;
}

/** Shows two people side by side. Their names open them, and differing facts are marked. */
export function ComparisonTable({ pair }: ComparisonTableProps): ReactNode {
  const openPerson = useOpenPerson();
  const { width, fontScale } = useWindowDimensions();
  const hasLabelColumn = width / fontScale >= MIN_WIDTH_FOR_LABEL_COLUMN;
  const labelStyle: ViewStyle = { width: hasLabelColumn ? LABEL_WIDTH * fontScale : '100%' };
  return (
    <View>
      <View style={styles.row}>
        <View style={labelStyle} />
        {[pair.first, pair.second].map((person, index) => (
          <Touchable
            key={index}
            onPress={() => openPerson(person)}
            style={[styles.cell, styles.name]}
          >
            <AppText variant="rowTitle" numberOfLines={6} style={styles.nameText}>
              {formatPersonName(person)}
            </AppText>
            <Icon name="chevron-forward" size={14} color="caption" />
          </Touchable>
        ))}
      </View>
      {formatFactComparisons(pair).map((fact, index) => (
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
  const { t } = useTranslation('duplicates');
  const isDifferent = firstValue !== secondValue;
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
        {isDifferent && firstValue !== '' && secondValue !== '' && (
          <AppText variant="caption" color="primary">
            {t('facts.differenceMark')}
          </AppText>
        )}
      </View>
      {[firstValue, secondValue].map((value, index) => (
        <FactValue key={index} value={value || t('facts.missing')} isDifferent={isDifferent} />
      ))}
    </View>
  );
}

interface FactValueProps {
  readonly value: string;
  readonly isDifferent: boolean;
}

function FactValue({ value, isDifferent }: FactValueProps): ReactNode {
  return (
    <View style={styles.cell}>
      {value.split('\n').map((line, index) => (
        <AppText
          key={index}
          color={isDifferent ? 'primary' : undefined}
          numberOfLines={4}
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
  label: { flexDirection: 'row', gap: 4 },
  cell: { flex: 1, gap: 4 },
  name: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: MIN_TOUCH_TARGET_SIZE,
    paddingVertical: 8,
    borderRadius: 8,
  },
  nameText: { flexShrink: 1, fontSize: 15, lineHeight: 20 },
  value: { lineHeight: 18 },
});
