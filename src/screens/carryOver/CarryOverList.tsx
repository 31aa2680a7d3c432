import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Section } from '@/components/Section';
import { VirtualList } from '@/components/VirtualList';
import type { Person } from '@/domain/model/records';
import { formatNumber } from '@/i18n/format/formatText';
import {
  hasMissingAnnotations,
  type CarryOverItem,
  type CarryOverPlan,
} from '@/stores/carryOver/planCarryOver';
import type { OpenFile } from '@/stores/OpenFile';

import { AssignmentPicker } from './AssignmentPicker';
import { CarryOverItemCard } from './CarryOverItemCard';
import { CarryOverSummary } from './CarryOverSummary';
import { useCarryOverActions } from './useCarryOverActions';

const GROUPS = ['unmatched', 'conflicting', 'ready', 'copied'] as const;

type Group = (typeof GROUPS)[number];

interface Row {
  readonly item: CarryOverItem;
  /** Set on the first row of each group. */
  readonly header: { readonly group: Group; readonly itemCount: number } | null;
}

interface CarryOverListProps {
  readonly plan: CarryOverPlan;
  readonly sourceFileName: string;
  readonly openFile: OpenFile;
}

export function CarryOverList({ plan, sourceFileName, openFile }: CarryOverListProps): ReactNode {
  const { t } = useTranslation('carryOver');
  const { isCopying, copyAutomaticPart, copyItem } = useCarryOverActions(openFile);
  const [itemToAssign, setItemToAssign] = useState<CarryOverItem | null>(null);
  const rows = useMemo(() => createRows(plan), [plan]);

  function assignTarget(item: CarryOverItem, target: Person): void {
    setItemToAssign(null);
    void copyItem(item, target);
  }

  return (
    <>
      <VirtualList
        data={rows}
        keyExtractor={({ item }) => item.source.xref}
        ListHeaderComponent={
          <CarryOverSummary
            plan={plan}
            fileName={sourceFileName}
            isCopying={isCopying}
            onCopy={() => void copyAutomaticPart(plan)}
          />
        }
        renderItem={({ item: { item, header } }) => (
          <View style={[styles.row, header && styles.firstRow]}>
            {header && (
              <Section
                title={t(`groups.${header.group}.title`)}
                detail={formatNumber(header.itemCount)}
              >
                <AppText variant="caption">{t(`groups.${header.group}.description`)}</AppText>
              </Section>
            )}
            <CarryOverItemCard
              item={item}
              onDecide={() =>
                item.target ? assignTarget(item, item.target) : setItemToAssign(item)
              }
            />
          </View>
        )}
      />
      {itemToAssign && (
        <AssignmentPicker
          source={itemToAssign.source}
          tree={openFile.tree}
          onAssign={(target) => assignTarget(itemToAssign, target)}
          onDismiss={() => setItemToAssign(null)}
        />
      )}
    </>
  );
}

function createRows(plan: CarryOverPlan): Row[] {
  return GROUPS.flatMap((group) => {
    const items = plan.items.filter((item) => getGroup(item) === group);
    const header = { group, itemCount: items.length };
    return items.map((item, index) => ({ item, header: index === 0 ? header : null }));
  });
}

/** Returns null for an unmatched home person when the open file already has its own. */
function getGroup(item: CarryOverItem): Group | null {
  if (!hasMissingAnnotations(item)) return item.target && 'copied';
  if (!item.target) return 'unmatched';
  return item.hasNoteConflict ? 'conflicting' : 'ready';
}

const styles = StyleSheet.create({
  row: { gap: 10, paddingTop: 8 },
  firstRow: { paddingTop: 24 },
});
