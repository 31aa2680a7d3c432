import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { FamilyTree } from '@/domain/model/FamilyTree';
import type { Person } from '@/domain/model/records';
import { useSetHomePerson } from '@/hooks/useHomePerson';

import { PersonPickerModal } from './PersonPickerModal';

interface HomePersonPickerProps {
  readonly tree: FamilyTree;
  readonly onSelect: () => void;
  readonly onDismiss: () => void;
}

/** Asks who the user is, and stores the answer. It is shown for as long as it is mounted. */
export function HomePersonPicker({ tree, onSelect, onDismiss }: HomePersonPickerProps): ReactNode {
  const { t } = useTranslation('homePerson');
  const setHomePerson = useSetHomePerson();

  function selectPerson(person: Person): void {
    setHomePerson(person);
    onSelect();
  }

  return (
    <PersonPickerModal
      tree={tree}
      title={t('suggestion.pickerTitle')}
      onSelect={selectPerson}
      onDismiss={onDismiss}
    />
  );
}
