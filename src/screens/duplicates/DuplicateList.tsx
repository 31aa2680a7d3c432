import { memo, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { RowGroup } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { VirtualList } from '@/components/VirtualList';
import type { DuplicatePair, DuplicateResult } from '@/domain/analysis/duplicates/DuplicatePair';
import { formatNumber } from '@/i18n/format/formatText';
import type { OpenFile } from '@/stores/OpenFile';

import { DuplicateCard } from './DuplicateCard';
import { usePairActions } from './usePairActions';

const UNLIKELY_HEADER = 'unlikelyHeader';

type Row = DuplicatePair | typeof UNLIKELY_HEADER;

interface DuplicateListProps {
  readonly openFile: OpenFile;
  readonly result: DuplicateResult;
}

/** Lists the possible duplicates, then the collapsed group of unlikely pairs. */
export const DuplicateList = memo(function DuplicateList({
  openFile,
  result,
}: DuplicateListProps): ReactNode {
  const { t } = useTranslation('duplicates');
  const { dismissPair } = usePairActions(openFile);
  const [isUnlikelyExpanded, setIsUnlikelyExpanded] = useState(false);
  const rows = useMemo(
    () => buildRows(result.pairs, isUnlikelyExpanded),
    [result, isUnlikelyExpanded],
  );

  const unlikelyHeader = (
    <RowGroup style={styles.unlikelyHeader}>
      <ListRow
        title={t('unlikely.title')}
        subtitle={t('unlikely.subtitle')}
        trailing={<Badge label={formatNumber(result.unlikelyCount)} />}
        isExpanded={isUnlikelyExpanded}
        onPress={() => setIsUnlikelyExpanded(!isUnlikelyExpanded)}
      />
    </RowGroup>
  );

  return (
    <VirtualList<Row>
      data={rows}
      keyExtractor={(row) => (row === UNLIKELY_HEADER ? row : row.first.xref + row.second.xref)}
      getItemType={(row) => (row === UNLIKELY_HEADER ? row : 'pair')}
      renderItem={({ item }) =>
        item === UNLIKELY_HEADER ? (
          unlikelyHeader
        ) : (
          <DuplicateCard pair={item} onDismiss={dismissPair} />
        )
      }
      ListFooterComponent={
        <AppText variant="caption" align="center" style={styles.hint}>
          {t('mergeHint')}
        </AppText>
      }
    />
  );
});

function buildRows(pairs: readonly DuplicatePair[], isUnlikelyExpanded: boolean): readonly Row[] {
  const unlikelyIndex = pairs.findIndex((pair) => pair.contradiction !== null);
  if (unlikelyIndex === -1) return pairs;
  const unlikelyPairs = isUnlikelyExpanded ? pairs.slice(unlikelyIndex) : [];
  return [...pairs.slice(0, unlikelyIndex), UNLIKELY_HEADER, ...unlikelyPairs];
}

const styles = StyleSheet.create({
  unlikelyHeader: { marginBottom: 12 },
  hint: { paddingHorizontal: 20, paddingTop: 8 },
});
