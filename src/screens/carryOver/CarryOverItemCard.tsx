import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppButton } from '@/components/AppButton';
import { RowGroup } from '@/components/Card';
import { AnnotatedPersonRow } from '@/components/people/AnnotatedPersonRow';
import { useOpenPerson } from '@/hooks/useAppNavigation';
import { formatPersonName } from '@/i18n/format/formatText';
import { needsDecision, type CarryOverItem } from '@/stores/carryOver/planCarryOver';

interface CarryOverItemCardProps {
  readonly item: CarryOverItem;
  readonly onDecide: () => void;
}

export function CarryOverItemCard({ item, onDecide }: CarryOverItemCardProps): ReactNode {
  const { t } = useTranslation('carryOver');
  const openPerson = useOpenPerson();
  const { source, target } = item;
  const decision = target ? 'append' : 'assign';
  return (
    <RowGroup>
      <AnnotatedPersonRow
        person={source}
        showsRelatives={!target}
        onPress={target ? () => openPerson(target) : undefined}
      />
      {needsDecision(item) && (
        <AppButton
          mode="text"
          icon={target ? 'add-outline' : 'person-add-outline'}
          label={t(`${decision}.action`)}
          accessibilityLabel={t(`${decision}.label`, {
            name: formatPersonName(source.fingerprint),
          })}
          onPress={onDecide}
        />
      )}
    </RowGroup>
  );
}
