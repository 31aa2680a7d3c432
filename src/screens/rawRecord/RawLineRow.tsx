import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { getSourceLabel } from '@/domain/analysis/evidence/readSource';
import { parseRawLine } from '@/domain/gedcom/readRawLines';
import { readRecord } from '@/domain/gedcom/readRecord';
import type { FamilyTree } from '@/domain/model/FamilyTree';
import { getPartners } from '@/domain/model/relatives';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { formatPersonName, joinDetails } from '@/i18n/format/formatText';
import { CARD_PADDING, MIN_TOUCH_TARGET_SIZE } from '@/theme/metrics';

const INDENT_WIDTH = 12;
const MAX_INDENT_LEVEL = 6;

interface RawLineRowProps {
  readonly tree: FamilyTree;
  readonly line: string;
}

/** One line of a record. A line that points to another record opens it. */
export function RawLineRow({ tree, line }: RawLineRowProps): ReactNode {
  const navigation = useAppNavigation();
  const { level, prefix, value, targetXref } = parseRawLine(tree, line);
  const paddingLeft =
    CARD_PADDING + Math.min(level ?? MAX_INDENT_LEVEL, MAX_INDENT_LEVEL) * INDENT_WIDTH;
  const text = (
    <AppText color="onSurface" selectable={targetXref === null} style={styles.code}>
      <AppText color="primary" style={styles.code}>
        {prefix}
      </AppText>
      {value}
    </AppText>
  );

  if (targetXref === null) return <View style={[styles.row, { paddingLeft }]}>{text}</View>;
  const targetLabel = formatRecordLabel(tree, targetXref);
  return (
    <Touchable
      onPress={() => navigation.push('RawRecord', { xref: targetXref })}
      style={[styles.row, styles.pointerRow, { paddingLeft }]}
    >
      <View style={styles.texts}>
        {text}
        {targetLabel !== '' && (
          <AppText variant="caption" numberOfLines={1}>
            {targetLabel}
          </AppText>
        )}
      </View>
      <Icon name="chevron-forward" color="caption" size={16} />
    </Touchable>
  );
}

function formatRecordLabel(tree: FamilyTree, xref: string): string {
  const record = tree.supportingRecordsByXref.get(xref);
  if (record?.tag === 'SOUR') return getSourceLabel(readRecord(tree, record)).title ?? '';
  const person = tree.peopleByXref.get(xref);
  if (person) return formatPersonName(person);
  const family = tree.familiesByXref.get(xref);
  return family ? joinDetails(getPartners(family).map(formatPersonName)) : '';
}

const styles = StyleSheet.create({
  row: { paddingRight: CARD_PADDING, paddingVertical: 4 },
  pointerRow: { flexDirection: 'row', alignItems: 'center', minHeight: MIN_TOUCH_TARGET_SIZE },
  texts: { flex: 1 },
  code: { fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }), fontSize: 13 },
});
