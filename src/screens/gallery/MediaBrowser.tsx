import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipRow } from '@/components/ChipRow';
import { EmptyState } from '@/components/EmptyState';
import { FilterChip } from '@/components/FilterChip';
import { ScopeChip } from '@/components/scope/ScopeChip';
import { SearchField } from '@/components/SearchField';
import { TaskResult } from '@/components/TaskResult';
import type { MediaItem } from '@/domain/analysis/photos/mediaIndex';
import type { MediaKind } from '@/domain/analysis/photos/readMediaLink';
import { searchMedia } from '@/domain/analysis/photos/searchMedia';
import { EVERYONE } from '@/domain/analysis/scope/PersonScope';
import type { ScopeMembers } from '@/domain/analysis/scope/ScopeMembers';
import type { FamilyTree } from '@/domain/model/FamilyTree';
import { splitFoldedWords } from '@/domain/text/foldText';
import { useDebouncedQuery } from '@/hooks/useDebouncedQuery';
import { useStoredMedia } from '@/hooks/useMedia';
import { usePersonScope, useScopedTask } from '@/hooks/usePersonScope';

import { MediaGrid } from './MediaGrid';
import { MediaStatus } from './MediaStatus';

const MEDIA_KINDS: readonly MediaKind[] = ['photo', 'document'];
const NO_ITEMS: readonly MediaItem[] = [];

interface MediaBrowserProps {
  readonly tree: FamilyTree;
  readonly isSearching: boolean;
}

/** The grid of stored media below its search field and filters. */
export function MediaBrowser({ tree, isSearching }: MediaBrowserProps): ReactNode {
  const { t } = useTranslation('photos');
  const [kind, setKind] = useState<MediaKind | null>(null);
  const { query, debouncedQuery, setQuery } = useDebouncedQuery();
  const activeQuery = isSearching ? debouncedQuery : '';
  const words = useMemo(() => splitFoldedWords(activeQuery), [activeQuery]);
  const { scope, setScope, membersIndex } = usePersonScope(tree);
  const task = useScopedTask(
    tree,
    membersIndex,
    useCallback(
      (members: ScopeMembers) => searchMedia(tree, { kind, words, members }),
      [tree, kind, words],
    ),
  );
  const items = useStoredMedia(task.status === 'done' ? task.result : NO_ITEMS);

  function clearFilters(): void {
    setKind(null);
    setQuery('');
    setScope(EVERYONE);
  }

  const noMatchState = (
    <EmptyState
      icon="search-outline"
      title={t('noMatch.title')}
      message={t('noMatch.message')}
      action={{ label: t('noMatch.action'), onPress: clearFilters }}
    />
  );
  return (
    <>
      {isSearching && (
        <SearchField
          autoFocus
          placeholder={t('search.placeholder')}
          value={query}
          onChangeText={setQuery}
        />
      )}
      <ChipRow>
        <ScopeChip tree={tree} scope={scope} onChange={setScope} />
        {MEDIA_KINDS.map((chipKind) => (
          <FilterChip
            key={chipKind}
            label={t(`kinds.${chipKind}`)}
            isSelected={chipKind === kind}
            onPress={() => setKind(chipKind === kind ? null : chipKind)}
          />
        ))}
      </ChipRow>
      <TaskResult state={task} progressLabel={t('reading')}>
        {(matches) => (
          <MediaGrid
            tree={tree}
            items={items}
            resetKey={matches}
            header={!isSearching && <MediaStatus />}
            emptyState={noMatchState}
          />
        )}
      </TaskResult>
    </>
  );
}
