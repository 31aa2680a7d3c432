import { memo, useCallback, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { RequireFile } from '@/components/file/RequireFile';
import { Screen } from '@/components/Screen';
import { SearchField } from '@/components/SearchField';
import { TaskResult } from '@/components/TaskResult';
import { placeIndex, type PlaceIndex } from '@/domain/analysis/places/placeIndex';
import type { FamilyTree } from '@/domain/model/FamilyTree';
import { filterByWords } from '@/domain/text/filterByWords';
import { splitFoldedWords } from '@/domain/text/foldText';
import { useOpenTab } from '@/hooks/useAppNavigation';
import { useDebouncedQuery } from '@/hooks/useDebouncedQuery';
import { useSearchTask } from '@/hooks/useSearchTask';
import { useTreeIndex } from '@/hooks/useTreeIndex';

import { PlaceHierarchy, PlaceList } from './PlaceLists';

export function PlacesScreen(): ReactNode {
  const { t } = useTranslation('places');
  return (
    <Screen title={t('title')}>
      <RequireFile>{({ tree }) => <PlaceBrowser tree={tree} />}</RequireFile>
    </Screen>
  );
}

function PlaceBrowser({ tree }: { readonly tree: FamilyTree }): ReactNode {
  const { t } = useTranslation('places');
  const openTab = useOpenTab();
  const state = useTreeIndex(placeIndex, tree);
  const { query, debouncedQuery, setQuery } = useDebouncedQuery();
  const clearQuery = useCallback(() => setQuery(''), [setQuery]);
  return (
    <TaskResult state={state} progressLabel={t('preparing')}>
      {(index) =>
        index.places.length > 0 ? (
          <View style={styles.content}>
            <SearchField
              placeholder={t('searchPlaceholder')}
              value={query}
              onChangeText={setQuery}
            />
            <PlaceResults index={index} query={debouncedQuery} onClearQuery={clearQuery} />
          </View>
        ) : (
          <EmptyState
            icon="location-outline"
            title={t('empty.title')}
            message={t('empty.message')}
            action={{ label: t('empty.action'), onPress: () => openTab('People') }}
          />
        )
      }
    </TaskResult>
  );
}

interface PlaceResultsProps {
  readonly index: PlaceIndex;
  readonly query: string;
  readonly onClearQuery: () => void;
}

const PlaceResults = memo(function PlaceResults({
  index,
  query,
  onClearQuery,
}: PlaceResultsProps): ReactNode {
  const { t } = useTranslation('places');
  const words = useMemo(() => splitFoldedWords(query), [query]);
  const searchTask = useSearchTask(
    useCallback(() => filterByWords(index.places, index.keys, words), [index, words]),
  );

  function renderPlaces(places: PlaceIndex['places']): ReactNode {
    const isUnfiltered = places === index.places;
    if (isUnfiltered) return <PlaceHierarchy index={index} />;
    if (places.length > 0) return <PlaceList places={places} words={words} />;
    return (
      <EmptyState
        icon="search-outline"
        title={t('noMatches.title')}
        message={t('noMatches.message')}
        action={{ label: t('noMatches.action'), onPress: onClearQuery }}
      />
    );
  }

  return (
    <TaskResult state={searchTask} progressLabel={t('preparing')}>
      {renderPlaces}
    </TaskResult>
  );
});

const styles = StyleSheet.create({
  content: { flex: 1, gap: 8 },
});
