import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RowGroup } from '@/components/Card';
import { MenuRow } from '@/components/MenuRow';
import { PeopleList } from '@/components/people/PeopleList';
import type { PersonScope } from '@/domain/analysis/scope/PersonScope';
import { useAppNavigation, useOpenPerson } from '@/hooks/useAppNavigation';

import { MatchGroupList } from './MatchGroupList';
import { SurnameIndexList } from './SurnameIndexList';
import type { SearchOptions, SearchResult } from './usePeopleSearch';

interface PeopleResultsProps {
  readonly result: SearchResult;
  readonly scope: PersonScope;
  readonly onChange: (changes: Partial<SearchOptions>) => void;
}

/** Memoised, so that a keystroke renders no rows before its search has finished. */
export const PeopleResults = memo(function PeopleResults({
  result: { filter, words, people, groups, surnameList },
  scope,
  onChange,
}: PeopleResultsProps): ReactNode {
  const { t } = useTranslation('people');
  const navigation = useAppNavigation();
  const openPerson = useOpenPerson();
  const { query, isBroad, order = 'name' } = filter;
  const search = { query, isBroad, order, isBookmarkedOnly: filter.xrefs !== null };
  // Removing a star from the filtered list keeps the scroll position.
  const resetKey = JSON.stringify([search, scope]);

  if (surnameList) {
    return (
      <SurnameIndexList
        list={surnameList}
        words={words}
        onSelect={(surname) => navigation.push('Surname', { surname, scope, search })}
      />
    );
  }
  if (groups) {
    return <MatchGroupList groups={groups} words={words} scope={scope} resetKey={resetKey} />;
  }
  const broaderSearchRow = words.length > 0 && (
    <RowGroup style={styles.footer}>
      <MenuRow
        icon="telescope-outline"
        title={t('broader.row.title', { query: query.trim() })}
        subtitle={t('broader.row.subtitle')}
        onPress={() => onChange({ isBroad: true })}
      />
    </RowGroup>
  );
  return (
    <PeopleList
      people={people}
      words={words}
      title={order === 'name' ? undefined : t(`sort.${order}.subtitle`)}
      footer={broaderSearchRow}
      onSelect={openPerson}
      resetKey={resetKey}
    />
  );
});

const styles = StyleSheet.create({
  footer: { marginTop: 16 },
});
