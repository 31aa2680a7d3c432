import type { ReactNode } from 'react';

import { PersonRow } from '@/components/people/PersonRow';
import type { Person } from '@/domain/model/records';
import { useOpenPerson } from '@/hooks/useAppNavigation';
import { formatLifeSpan } from '@/i18n/format/formatLifeSpan';
import { joinDetails } from '@/i18n/format/formatText';

/** The number of rows that a group of relatives shows before its "Show more" button. */
export const INITIAL_RELATIVE_COUNT = 20;

interface RelativeRowProps {
  readonly relative: Person;
  /** Such as "Father" or "Half-sister". */
  readonly roleLabel: string;
}

export function RelativeRow({ relative, roleLabel }: RelativeRowProps): ReactNode {
  const openPerson = useOpenPerson();
  return (
    <PersonRow
      person={relative}
      subtitle={joinDetails([roleLabel, formatLifeSpan(relative)])}
      onPress={() => openPerson(relative)}
    />
  );
}
