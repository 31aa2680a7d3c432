import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppButton } from '@/components/AppButton';
import { PagedList } from '@/components/PagedList';
import type { DescendantOutline, OutlineRow } from '@/domain/analysis/lineage/DescendantOutline';
import {
  createInitialExpansion,
  createUniformExpansion,
  isRowExpanded,
  listVisibleRows,
  toggleRow,
} from '@/domain/analysis/lineage/outlineExpansion';
import { useHomePerson } from '@/hooks/useHomePerson';
import { SCREEN_MARGIN } from '@/theme/metrics';

import { GenerationCounts } from './GenerationCounts';
import { OutlineRowView } from './OutlineRowView';

export function OutlineList({ outline }: { readonly outline: DescendantOutline }): ReactNode {
  const { t } = useTranslation('lineage');
  const homePerson = useHomePerson();
  const [expansion, setExpansion] = useState(() => createInitialExpansion(outline, homePerson));
  const rows = useMemo(() => listVisibleRows(outline, expansion), [outline, expansion]);
  const onToggle = useCallback(
    (row: OutlineRow) => setExpansion((state) => toggleRow(state, row)),
    [],
  );

  const isAllVisible = rows.length === outline.rows.length;
  const hasNestedRows = outline.rows.some((row) => row.childRows.length > 0);
  const header = (
    <View style={[styles.header, !hasNestedRows && styles.headerWithoutButton]}>
      <GenerationCounts outline={outline} />
      {hasNestedRows && (
        <AppButton
          mode="text"
          label={t(isAllVisible ? 'descendants.collapseAll' : 'descendants.expandAll')}
          onPress={() => setExpansion(createUniformExpansion(!isAllVisible))}
          style={styles.button}
        />
      )}
    </View>
  );
  return (
    <PagedList
      data={rows}
      resetKey={outline}
      header={header}
      renderItem={({ item: row }) => (
        <OutlineRowView row={row} isExpanded={isRowExpanded(expansion, row)} onToggle={onToggle} />
      )}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: 0 },
  header: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 14 },
  headerWithoutButton: { paddingBottom: 8 },
  // The label ends at the card's edge.
  button: { alignSelf: 'flex-end', marginRight: -12, marginBottom: -6 },
});
