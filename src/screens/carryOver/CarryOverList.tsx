import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { PagedList } from '@/components/PagedList';
import { Section } from '@/components/Section';
import type { Person } from '@/domain/model/records';
import { useDoubleTapGuard } from '@/hooks/useDoubleTapGuard';
import { formatNumber } from '@/i18n/format/formatText';
import type { PersonRecords } from '@/stores/annotations/annotationIndex';
import { selectItems, type CarryOverItem } from '@/stores/carryOver/planCarryOver';
import type { OpenFile } from '@/stores/OpenFile';

import { AssignmentPicker } from './AssignmentPicker';
import { CarryOverItemCard } from './CarryOverItemCard';
import { CarryOverSummary } from './CarryOverSummary';
import { LinkRemovalDialog } from './LinkRemovalDialog';
import { useCarryOverActions } from './useCarryOverActions';

const STATUS_ORDER = ['unmatched', 'matched', 'linked', 'skipped', 'unrelated'] as const;

interface Row {
  readonly item: CarryOverItem;
  /** The size of the item's group on its first row, and null on the others. */
  readonly groupSize: number | null;
}

interface CarryOverListProps {
  readonly records: PersonRecords;
  readonly items: readonly CarryOverItem[];
  readonly openFile: OpenFile;
}

export function CarryOverList({ records, items, openFile }: CarryOverListProps): ReactNode {
  const { t } = useTranslation('carryOver');
  const { linkMatchedPeople, setLink } = useCarryOverActions(openFile);
  const acceptTap = useDoubleTapGuard();
  const [itemToAssign, setItemToAssign] = useState<CarryOverItem | null>(null);
  const [itemToUnlink, setItemToUnlink] = useState<CarryOverItem | null>(null);
  const rows = useMemo(() => createRows(items), [items]);

  function applyChoice(item: CarryOverItem, target: Person | null): void {
    setItemToAssign(null);
    setItemToUnlink(null);
    void setLink(item, target);
  }

  function skipItem(item: CarryOverItem): void {
    if (acceptTap()) void setLink(item, null);
  }

  return (
    <>
      <PagedList
        data={rows}
        resetKey={openFile}
        header={
          <CarryOverSummary
            records={records}
            items={items}
            onAccept={() => linkMatchedPeople(items)}
          />
        }
        renderItem={({ item: { item, groupSize } }) => (
          <View style={[styles.row, groupSize !== null && styles.firstRow]}>
            {groupSize !== null && (
              <Section title={t(`groups.${item.status}.title`)} detail={formatNumber(groupSize)}>
                <AppText variant="caption">{t(`groups.${item.status}.description`)}</AppText>
              </Section>
            )}
            <CarryOverItemCard
              item={item}
              onChoose={() => setItemToAssign(item)}
              onSkip={() => skipItem(item)}
              onUnlink={() => setItemToUnlink(item)}
            />
          </View>
        )}
      />
      {itemToAssign && (
        <AssignmentPicker
          source={itemToAssign.fingerprint}
          tree={openFile.tree}
          onAssign={(target) => applyChoice(itemToAssign, target)}
          onDismiss={() => setItemToAssign(null)}
        />
      )}
      {itemToUnlink && (
        <LinkRemovalDialog
          item={itemToUnlink}
          onConfirm={() => applyChoice(itemToUnlink, null)}
          onDismiss={() => setItemToUnlink(null)}
        />
      )}
    </>
  );
}

function createRows(items: readonly CarryOverItem[]): Row[] {
  return STATUS_ORDER.flatMap((status) => {
    // A manual link is the most likely one to need a change.
    const group = selectItems(items, status).sort(
      (first, second) =>
        Number(second.person.hasManualLink ?? false) - Number(first.person.hasManualLink ?? false),
    );
    return group.map((item, index) => ({ item, groupSize: index === 0 ? group.length : null }));
  });
}

const styles = StyleSheet.create({
  row: { gap: 10, paddingTop: 8 },
  firstRow: { paddingTop: 24 },
});
