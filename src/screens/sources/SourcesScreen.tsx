import { useCallback, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CardSegment } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { CitationCount } from '@/components/evidence/CitationCount';
import { RequireFile } from '@/components/file/RequireFile';
import { HighlightedText } from '@/components/HighlightedText';
import { ListRow } from '@/components/ListRow';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { SearchField } from '@/components/SearchField';
import { Section } from '@/components/Section';
import { TaskResult } from '@/components/TaskResult';
import {
  searchSources,
  sourceIndex,
  type SourceEntry,
} from '@/domain/analysis/evidence/sourceIndex';
import type { FamilyTree } from '@/domain/model/FamilyTree';
import { splitFoldedWords } from '@/domain/text/foldText';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDebouncedQuery } from '@/hooks/useDebouncedQuery';
import { useSearchTask } from '@/hooks/useSearchTask';
import { useTreeIndex } from '@/hooks/useTreeIndex';
import { formatSourceTitle } from '@/i18n/format/formatEvidence';
import { formatNumber } from '@/i18n/format/formatText';

interface TreeProps {
  readonly tree: FamilyTree;
}

export function SourcesScreen(): ReactNode {
  const { t } = useTranslation('sources');
  return (
    <Screen title={t('list.title')}>
      <RequireFile>{({ tree }) => <SourcesContent tree={tree} />}</RequireFile>
    </Screen>
  );
}

function SourcesContent({ tree }: TreeProps): ReactNode {
  const { t } = useTranslation('sources');
  const navigation = useAppNavigation();
  return (
    <TaskResult state={useTreeIndex(sourceIndex, tree)} progressLabel={t('reading')}>
      {({ entries }) =>
        entries.length > 0 ? (
          <SourceSearch tree={tree} />
        ) : (
          <EmptyState
            icon="book-outline"
            title={t('list.empty.title')}
            message={t('list.empty.message')}
            action={{ label: t('list.empty.action'), onPress: () => navigation.push('GedcomHelp') }}
          />
        )
      }
    </TaskResult>
  );
}

function SourceSearch({ tree }: TreeProps): ReactNode {
  const { t } = useTranslation('sources');
  const { query, debouncedQuery, setQuery } = useDebouncedQuery();
  const words = useMemo(() => splitFoldedWords(debouncedQuery), [debouncedQuery]);
  const searchTask = useSearchTask(useCallback(() => searchSources(tree, words), [tree, words]));
  return (
    <View style={styles.search}>
      <SearchField
        placeholder={t('list.searchPlaceholder')}
        value={query}
        onChangeText={setQuery}
      />
      <TaskResult state={searchTask} progressLabel={t('reading')}>
        {(sources) =>
          sources.length > 0 ? (
            <SourceList sources={sources} words={words} />
          ) : (
            <EmptyState
              icon="search-outline"
              title={t('list.noMatches.title')}
              message={t('list.noMatches.message')}
              action={{ label: t('list.noMatches.action'), onPress: () => setQuery('') }}
            />
          )
        }
      </TaskResult>
    </View>
  );
}

interface SourceListProps {
  readonly sources: readonly SourceEntry[];
  readonly words: readonly string[];
}

function SourceList({ sources, words }: SourceListProps): ReactNode {
  const { t } = useTranslation('sources');
  const navigation = useAppNavigation();
  const header = (
    <View style={styles.header}>
      <Section
        title={t(words.length > 0 ? 'list.matches' : 'list.all')}
        detail={formatNumber(sources.length)}
      />
    </View>
  );
  return (
    <PagedList
      data={sources}
      header={header}
      renderItem={({ item: source, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === sources.length - 1}>
          <ListRow
            title={<HighlightedText text={formatSourceTitle(source)} words={words} />}
            subtitle={source.author && <HighlightedText text={source.author} words={words} />}
            trailing={<CitationCount count={source.uses.length} />}
            onPress={() => navigation.push('Source', { xref: source.xref })}
          />
        </CardSegment>
      )}
    />
  );
}

const styles = StyleSheet.create({
  search: { flex: 1, gap: 8 },
  header: { paddingTop: 12, paddingBottom: 8 },
});
