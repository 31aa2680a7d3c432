import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import {
  findRelationships,
  getClosestRelationship,
} from '@/domain/analysis/relationship/findRelationships';
import type { Person } from '@/domain/model/records';
import { formatYourRelationship } from '@/i18n/format/formatHomeRelationship';

import { useAppNavigation } from './useAppNavigation';
import { useChunkedTask } from './useChunkedTask';
import { useHomePerson } from './useHomePerson';

interface HomeRelationship {
  /** For example "Your grandmother". */
  readonly label: string;
  readonly isRelated: boolean;
  /** Opens the relationship calculator with both people. */
  readonly openPath: () => void;
}

/** Returns what `person` is to the home person; null without one, or if they are unrelated. */
export function useHomeRelationship(person: Person | null): HomeRelationship | null {
  const relationship = useHomeRelationshipResult(person);
  return relationship?.isRelated ? relationship : null;
}

/** Like `useHomeRelationship`, but also describes an unrelated person. Null during the search. */
export function useHomeRelationshipResult(person: Person | null): HomeRelationship | null {
  const { t } = useTranslation('homePerson');
  const navigation = useAppNavigation();
  const homePerson = useHomePerson();
  const searchTask = useChunkedTask(
    useCallback(() => findRelationships(homePerson, person), [homePerson, person]),
  );
  if (!homePerson || !person || searchTask.status !== 'done') return null;

  const relationship = getClosestRelationship(searchTask.result);
  const secondXref = person === homePerson ? undefined : person.xref;
  return {
    label: relationship ? formatYourRelationship(relationship) : t('unrelated'),
    isRelated: relationship !== null,
    openPath: () => navigation.push('Relationship', { firstXref: homePerson.xref, secondXref }),
  };
}
