import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';
import type { Person } from '@/domain/model/records';

import { useUserNoteText } from './useUserNoteText';

interface UserNoteButtonProps {
  readonly person: Person;
  readonly onPress: () => void;
}

/** Shows in the app bar whether `person` has a note, which is far down the screen. */
export function UserNoteButton({ person, onPress }: UserNoteButtonProps): ReactNode {
  const { t } = useTranslation('person');
  const hasNote = useUserNoteText(person) !== '';
  return (
    <IconButton
      icon={hasNote ? 'create' : 'create-outline'}
      label={t(hasNote ? 'actions.goToNote' : 'actions.addNote')}
      onPress={onPress}
    />
  );
}
