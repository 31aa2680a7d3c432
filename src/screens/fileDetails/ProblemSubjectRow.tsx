import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuRow } from '@/components/MenuRow';
import { PersonRow } from '@/components/people/PersonRow';
import type { FileProblem } from '@/domain/analysis/fileProblems/fileProblemIndex';
import { getEventDate } from '@/domain/model/events';
import type { Family } from '@/domain/model/records';
import { useAppNavigation, useOpenPerson } from '@/hooks/useAppNavigation';
import { formatDate } from '@/i18n/format/formatDate';
import { formatEventLabel, formatEventType } from '@/i18n/format/formatEvent';
import { formatShortPlace, joinDetails } from '@/i18n/format/formatText';

/** Opens the details of a person, or the raw record of a family that has no member. */
export function ProblemSubjectRow({ problem }: { readonly problem: FileProblem }): ReactNode {
  const { t } = useTranslation('fileDetails');
  const navigation = useAppNavigation();
  const openPerson = useOpenPerson();
  const { subject, event, count } = problem;
  const subtitle = event?.dateText
    ? t('problems.eventDate', { event: formatEventType(event), date: event.dateText })
    : undefined;
  const occurrences = count > 1 && t('problems.occurrences', { count });
  if (subject.kind === 'family') {
    return (
      <MenuRow
        icon="document-text-outline"
        title={t('problems.family', { id: subject.xref.replaceAll('@', '') })}
        subtitle={joinDetails([subtitle ?? formatFirstEvent(subject), occurrences || null])}
        onPress={() => navigation.push('RawRecord', { xref: subject.xref })}
      />
    );
  }
  return (
    <PersonRow
      person={subject}
      subtitle={subtitle}
      detail={occurrences}
      onPress={() => openPerson(subject)}
    />
  );
}

function formatFirstEvent({ events: [event] }: Family): string | null {
  if (!event) return null;
  const date = formatDate(getEventDate(event));
  return joinDetails([formatEventLabel(event), date, formatShortPlace(event.place)]);
}
