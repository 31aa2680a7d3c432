import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { ChoiceSheet } from '@/components/ChoiceSheet';
import { IconButton } from '@/components/IconButton';
import { HomePersonPicker } from '@/components/people/HomePersonPicker';
import type { PeopleOrder } from '@/domain/analysis/scope/sortPeople';
import type { FamilyTree } from '@/domain/model/FamilyTree';

const ORDERS = [
  { value: 'name', icon: 'text-outline' },
  { value: 'birth', icon: 'calendar-outline' },
  { value: 'closeness', icon: 'git-network-outline' },
] as const;

interface SortButtonProps {
  readonly tree: FamilyTree;
  readonly order: PeopleOrder;
  /** Whether there is a person to measure closeness from. Otherwise the user is asked who they are. */
  readonly hasRoot: boolean;
  readonly onChange: (order: PeopleOrder) => void;
}

export function SortButton({ tree, order, hasRoot, onChange }: SortButtonProps): ReactNode {
  const { t } = useTranslation('people');
  const [overlay, setOverlay] = useState<'sheet' | 'picker' | null>(null);

  function openSheet(): void {
    Keyboard.dismiss();
    setOverlay('sheet');
  }

  function applyOrder(newOrder: PeopleOrder): void {
    setOverlay(null);
    onChange(newOrder);
  }

  function selectOrder(newOrder: PeopleOrder): void {
    if (newOrder === 'closeness' && !hasRoot) setOverlay('picker');
    else applyOrder(newOrder);
  }

  const choices = ORDERS.map((choice) => ({
    ...choice,
    title: t(`sort.${choice.value}.title`),
    subtitle: t(`sort.${choice.value}.subtitle`),
  }));
  return (
    <>
      <IconButton icon="swap-vertical-outline" label={t('sort.button')} onPress={openSheet} />
      {overlay === 'sheet' && (
        <ChoiceSheet
          title={t('sort.sheetTitle')}
          choices={choices}
          value={order}
          onSelect={selectOrder}
          onDismiss={() => setOverlay(null)}
        />
      )}
      {overlay === 'picker' && (
        <HomePersonPicker
          tree={tree}
          onSelect={() => applyOrder('closeness')}
          onDismiss={() => setOverlay(null)}
        />
      )}
    </>
  );
}
