import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getEventDate, getEventId } from '@/domain/model/events';
import type { GedEvent, Person } from '@/domain/model/records';
import { getRecordSubjects } from '@/domain/model/relatives';
import { useAppNavigation, useOpenPerson } from '@/hooks/useAppNavigation';
import { formatDate } from '@/i18n/format/formatDate';
import { formatEventType } from '@/i18n/format/formatEvent';
import { joinDetails } from '@/i18n/format/formatText';

import { AppButton } from '../AppButton';
import { AppDialog } from '../AppDialog';
import { RowGroup } from '../Card';
import { PersonRow } from '../people/PersonRow';

interface EventPersonChooser {
  /** A stable callback that opens the event's person, or asks which partner to open. */
  readonly openEventPerson: (event: GedEvent) => void;
  /** The caller renders this once. */
  readonly chooserDialog: ReactNode;
}

export function useEventPersonChooser(): EventPersonChooser {
  const { t } = useTranslation(['common', 'events', 'sources']);
  const navigation = useAppNavigation();
  const openPerson = useOpenPerson();
  const [familyEvent, setFamilyEvent] = useState<GedEvent | null>(null);

  const openEventPerson = useCallback(
    (event: GedEvent) => {
      const [person, partner] = getRecordSubjects(event.owner);
      if (person && !partner) openPerson(person);
      else setFamilyEvent(event);
    },
    [openPerson],
  );

  function closeDialog(): void {
    setFamilyEvent(null);
  }

  function selectPerson(person: Person): void {
    closeDialog();
    openPerson(person);
  }

  function openEvidence(event: GedEvent): void {
    closeDialog();
    navigation.push('Evidence', { xref: event.owner.xref, eventId: getEventId(event) });
  }

  const people = familyEvent ? getRecordSubjects(familyEvent.owner) : [];
  const chooserDialog = familyEvent && (
    <AppDialog
      title={formatEventType(familyEvent)}
      message={
        people.length > 0
          ? joinDetails([formatDate(getEventDate(familyEvent)), familyEvent.place]) || undefined
          : t('events:noFamilyMembers')
      }
      actions={<AppButton mode="text" label={t('actions.close')} onPress={closeDialog} />}
      onDismiss={closeDialog}
    >
      {people.length > 0 ? (
        <RowGroup>
          {people.map((person) => (
            <PersonRow key={person.xref} person={person} onPress={() => selectPerson(person)} />
          ))}
        </RowGroup>
      ) : (
        <AppButton
          mode="outlined"
          label={t('sources:evidence.open')}
          onPress={() => openEvidence(familyEvent)}
        />
      )}
    </AppDialog>
  );
  return { openEventPerson, chooserDialog };
}
