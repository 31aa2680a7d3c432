import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NoFileState } from '@/components/file/RequireFile';
import { EmptyScopeState } from '@/components/scope/EmptyScopeState';
import { ScopeChip } from '@/components/scope/ScopeChip';
import { TabScreen } from '@/components/TabScreen';
import { TaskResult } from '@/components/TaskResult';
import { useDebouncedQuery } from '@/hooks/useDebouncedQuery';
import { usePersonScope } from '@/hooks/usePersonScope';
import { i18n } from '@/i18n/i18n';
import type { OpenFile } from '@/stores/OpenFile';
import { useOpenFileStore } from '@/stores/StoresContext';

import { NoPeopleState } from './NoPeopleState';
import { PeopleResults } from './PeopleResults';
import { BroaderSearchChip, SearchControls } from './SearchControls';
import { usePeopleSearch, type SearchOptions, type SearchResult } from './usePeopleSearch';

const INITIAL_FILTERS: Omit<SearchOptions, 'query'> = {
  view: 'all',
  isBroad: false,
  isBookmarkedOnly: false,
};

export function PeopleScreen(): ReactNode {
  const { t } = useTranslation();
  const openFile = useOpenFileStore((state) => state.openFile);
  if (openFile) return <PeopleBrowser key={openFile.openId} openFile={openFile} />;
  return (
    <TabScreen title={t('tabs.People')}>
      <NoFileState />
    </TabScreen>
  );
}

function PeopleBrowser({ openFile }: { readonly openFile: OpenFile }): ReactNode {
  const { t } = useTranslation(['people', 'common']);
  const { query, debouncedQuery, setQuery } = useDebouncedQuery();
  const [filters, setFilters] = useState(INITIAL_FILTERS);
  const options = useMemo(() => ({ ...filters, query }), [filters, query]);
  const isDebouncing = debouncedQuery !== query;
  const { tree } = openFile;
  const { scope, setScope, membersIndex } = usePersonScope(tree);
  const searchTask = usePeopleSearch(openFile, options, membersIndex, isDebouncing);
  const scopeChip = useMemo(
    () => <ScopeChip tree={tree} scope={scope} onChange={setScope} />,
    [tree, scope, setScope],
  );

  const changeOptions = useCallback(
    ({ query: newQuery, ...filterChanges }: Partial<SearchOptions>) => {
      if (newQuery !== undefined) setQuery(newQuery);
      setFilters((currentFilters) => ({ ...currentFilters, ...filterChanges }));
    },
    [setQuery],
  );

  return (
    <TabScreen
      title={t('common:tabs.People')}
      subtitle={formatResultCount(
        searchTask.status === 'done' ? searchTask.result : null,
        openFile.tree.people.length,
      )}
      actions={<BroaderSearchChip isBroad={options.isBroad} onChange={changeOptions} />}
    >
      <SearchControls options={options} scopeChip={scopeChip} onChange={changeOptions} />
      <TaskResult
        state={searchTask}
        progressLabel={t(options.isBroad ? 'broader.progress' : 'preparing')}
      >
        {(result) => {
          if (result.people.length > 0) return <PeopleResults result={result} />;
          if (scope.kind !== 'everyone') return <EmptyScopeState onChange={setScope} />;
          return <NoPeopleState filter={result.filter} onChange={changeOptions} />;
        }}
      </TaskResult>
    </TabScreen>
  );
}

function formatResultCount(result: SearchResult | null, totalCount: number): string {
  if (result?.surnameList) {
    return i18n.t('people:surnameCount', { count: result.surnameList.surnameCount });
  }
  if (result && result.people.length < totalCount) {
    return i18n.t('people:matchCount', { matchCount: result.people.length, totalCount });
  }
  return i18n.t('personCount', { count: totalCount });
}
