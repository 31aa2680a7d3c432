import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { NoFileState } from '@/components/file/RequireFile';
import { ProgressBar } from '@/components/ProgressBar';
import { ScopeChip } from '@/components/scope/ScopeChip';
import { TabScreen } from '@/components/TabScreen';
import { TaskResult } from '@/components/TaskResult';
import { findScopeRoot } from '@/domain/analysis/scope/PersonScope';
import type { FamilyTree } from '@/domain/model/FamilyTree';
import { useDebouncedQuery } from '@/hooks/useDebouncedQuery';
import { useHomePerson } from '@/hooks/useHomePerson';
import { EMPTY_SEARCH } from '@/hooks/usePeopleFilter';
import { usePersonScope } from '@/hooks/usePersonScope';
import { i18n } from '@/i18n/i18n';
import { useOpenFileStore } from '@/stores/StoresContext';
import { SCREEN_MARGIN } from '@/theme/metrics';

import { NoPeopleState } from './NoPeopleState';
import { PeopleResults } from './PeopleResults';
import { BroaderSearchChip, SearchControls } from './SearchControls';
import { SortButton } from './SortButton';
import { usePeopleSearch, type SearchOptions, type SearchResult } from './usePeopleSearch';

const INITIAL_FILTERS: Omit<SearchOptions, 'query'> = { ...EMPTY_SEARCH, view: 'all' };

export function PeopleScreen(): ReactNode {
  const { t } = useTranslation();
  const openFile = useOpenFileStore((state) => state.openFile);
  if (openFile) return <PeopleBrowser key={openFile.openId} tree={openFile.tree} />;
  return (
    <TabScreen title={t('tabs.People')}>
      <NoFileState />
    </TabScreen>
  );
}

function PeopleBrowser({ tree }: { readonly tree: FamilyTree }): ReactNode {
  const { t } = useTranslation(['people', 'common']);
  const { query, debouncedQuery, setQuery } = useDebouncedQuery();
  const [filters, setFilters] = useState(INITIAL_FILTERS);
  const { scope, setScope, membersIndex } = usePersonScope(tree);
  const hasRoot = findScopeRoot(tree, scope, useHomePerson()) !== null;
  const order = filters.order === 'closeness' && !hasRoot ? 'name' : filters.order;
  const options = useMemo(() => ({ ...filters, query, order }), [filters, query, order]);
  const isDebouncing = debouncedQuery !== query;
  const { task, remainingProgress } = usePeopleSearch(tree, options, membersIndex, isDebouncing);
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

  const progressLabel = t(options.isBroad ? 'broader.progress' : 'preparing');
  const result = task.status === 'done' ? task.result : null;
  const actions = (
    <>
      <BroaderSearchChip isBroad={options.isBroad} onChange={changeOptions} />
      <SortButton
        tree={tree}
        order={order}
        hasRoot={hasRoot}
        // The surname index is always alphabetical.
        onChange={(newOrder) => changeOptions({ order: newOrder, view: 'all' })}
      />
    </>
  );
  return (
    <TabScreen
      title={t('common:tabs.People')}
      subtitle={
        remainingProgress === null
          ? formatResultCount(result, tree.people.length)
          : t('broader.searching')
      }
      actions={actions}
    >
      <SearchControls options={options} scopeChip={scopeChip} onChange={changeOptions} />
      {remainingProgress !== null && (
        <View style={styles.progress}>
          <ProgressBar progress={remainingProgress} label={progressLabel} />
        </View>
      )}
      <TaskResult state={task} progressLabel={progressLabel}>
        {(found) =>
          found.people.length > 0 || found.groups?.places.length ? (
            <PeopleResults result={found} scope={scope} onChange={changeOptions} />
          ) : (
            <NoPeopleState
              filter={found.filter}
              onChange={changeOptions}
              onScopeChange={setScope}
            />
          )
        }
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

const styles = StyleSheet.create({
  progress: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: 4 },
});
