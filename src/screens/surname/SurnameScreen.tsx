import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipRow } from '@/components/ChipRow';
import { EmptyState } from '@/components/EmptyState';
import { RequireFile } from '@/components/file/RequireFile';
import { FilterChip } from '@/components/FilterChip';
import { BookmarkedChip } from '@/components/people/BookmarkedChip';
import { PeopleList } from '@/components/people/PeopleList';
import { EmptyScopeState } from '@/components/scope/EmptyScopeState';
import { ScopeChip } from '@/components/scope/ScopeChip';
import { Screen } from '@/components/Screen';
import { TaskResult } from '@/components/TaskResult';
import type { PersonScope } from '@/domain/analysis/scope/PersonScope';
import type { ScopeMembers } from '@/domain/analysis/scope/ScopeMembers';
import { filterSurname, type SurnamePeople } from '@/domain/analysis/surnames/filterSurname';
import type { FamilyTree } from '@/domain/model/FamilyTree';
import { useOpenPerson } from '@/hooks/useAppNavigation';
import { EMPTY_SEARCH, usePeopleFilter } from '@/hooks/usePeopleFilter';
import { usePersonScope, useScopedTask } from '@/hooks/usePersonScope';
import type { RootScreenProps, RootStackParamList } from '@/navigation/routes';

export function SurnameScreen({ route: { params } }: RootScreenProps<'Surname'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={params.surname || t('noSurname')}>
      <RequireFile>{({ tree }) => <FilteredSurname tree={tree} {...params} />}</RequireFile>
    </Screen>
  );
}

type FilteredSurnameProps = RootStackParamList['Surname'] & { readonly tree: FamilyTree };

function FilteredSurname({
  tree,
  surname,
  scope: initialScope,
  search: initialSearch = EMPTY_SEARCH,
}: FilteredSurnameProps): ReactNode {
  const { t } = useTranslation(['people', 'common']);
  const openPerson = useOpenPerson();
  const { scope, setScope, membersIndex } = usePersonScope(tree, initialScope);
  const [search, setSearch] = useState(initialSearch);
  const filter = usePeopleFilter(search);
  const createTask = useCallback(
    (members: ScopeMembers) => filterSurname(tree, surname, { ...filter, members }),
    [tree, surname, filter],
  );
  const task = useScopedTask(tree, membersIndex, createTask);

  function clearFilters(newScope: PersonScope): void {
    setScope(newScope);
    setSearch(EMPTY_SEARCH);
  }

  function renderPeople({ people, totalCount }: SurnamePeople): ReactNode {
    if (totalCount === 0) {
      return (
        <EmptyState
          icon="people-outline"
          title={t('surnameNotFound.title')}
          message={t('surnameNotFound.message')}
        />
      );
    }
    if (people.length === 0) return <EmptyScopeState onChange={clearFilters} />;
    const title =
      people.length < totalCount
        ? t('matchCount', { matchCount: people.length, totalCount })
        : t('common:personCount', { count: totalCount });
    return <PeopleList people={people} title={title} onSelect={openPerson} />;
  }

  return (
    <>
      <ChipRow>
        <ScopeChip tree={tree} scope={scope} onChange={setScope} />
        {initialSearch.query.trim() !== '' && (
          <FilterChip
            label={t('queryChip', { query: initialSearch.query.trim() })}
            icon="search-outline"
            isSelected={search.query !== ''}
            onPress={() => setSearch({ ...search, query: search.query ? '' : initialSearch.query })}
          />
        )}
        {initialSearch.isBookmarkedOnly && (
          <BookmarkedChip
            isSelected={search.isBookmarkedOnly}
            onChange={(isBookmarkedOnly) => setSearch({ ...search, isBookmarkedOnly })}
          />
        )}
      </ChipRow>
      <TaskResult state={task} progressLabel={t('preparing')}>
        {renderPeople}
      </TaskResult>
    </>
  );
}
