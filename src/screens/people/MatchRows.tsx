import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { HighlightedText } from '@/components/HighlightedText';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { BookmarkablePersonRow } from '@/components/people/BookmarkablePersonRow';
import { PersonRow } from '@/components/people/PersonRow';
import type { PersonScope } from '@/domain/analysis/scope/PersonScope';
import type { MatchGroups } from '@/domain/analysis/search/filterPeople';
import type { PlaceMatch } from '@/domain/analysis/search/findPlaceMatches';
import type { Person } from '@/domain/model/records';
import { useAppNavigation, useOpenPerson } from '@/hooks/useAppNavigation';
import { formatPersonName, joinDetails } from '@/i18n/format/formatText';

import { formatMatchReasons, listMatchedWords } from './formatMatchReasons';

interface PersonMatchRowProps extends Pick<MatchGroups, 'explainMatch'> {
  readonly person: Person;
  readonly words: readonly string[];
  readonly isNameMatch: boolean;
}

export function PersonMatchRow({
  person,
  words,
  explainMatch,
  isNameMatch,
}: PersonMatchRowProps): ReactNode {
  const openPerson = useOpenPerson();
  const reasons = useMemo(() => explainMatch(person), [explainMatch, person]);
  const reasonText = formatMatchReasons(reasons);
  const Row = isNameMatch ? BookmarkablePersonRow : PersonRow;
  return (
    <Row
      person={person}
      title={<HighlightedText text={formatPersonName(person)} words={words} />}
      detail={reasonText && <HighlightedText text={reasonText} words={listMatchedWords(reasons)} />}
      onPress={() => openPerson(person)}
    />
  );
}

interface PlaceMatchRowProps {
  readonly match: PlaceMatch;
  readonly words: readonly string[];
  readonly scope: PersonScope;
}

export function PlaceMatchRow({ match, words, scope }: PlaceMatchRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { name, fullName, parent } = match.place;
  return (
    <ListRow
      leading={<IconTile icon="location-outline" />}
      title={<HighlightedText text={name} words={words} />}
      subtitle={joinDetails([parent?.fullName, t('eventCount', { count: match.eventCount })])}
      onPress={() => navigation.push('Place', { name: fullName, scope })}
    />
  );
}
