import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { SearchField } from '@/components/SearchField';
import { ShareTextDialog } from '@/components/ShareTextDialog';
import { TaskResult } from '@/components/TaskResult';
import { splitFoldedWords } from '@/domain/text/foldText';
import { useAnnotationRecords } from '@/hooks/useAnnotationRecords';
import { useOpenTab } from '@/hooks/useAppNavigation';
import { useDebouncedQuery } from '@/hooks/useDebouncedQuery';
import { useLinkedFiles } from '@/hooks/useLinkedFiles';
import { useSearchTask } from '@/hooks/useSearchTask';
import { hasNoteOrBookmark } from '@/stores/annotations/annotatedPerson';
import { getAnnotationIndex } from '@/stores/annotations/annotationIndex';

import { formatToDoList } from './formatToDoList';
import { NoteList } from './NoteList';
import { searchTrees } from './searchTrees';

export function MyNotesScreen(): ReactNode {
  const { t } = useTranslation('myNotes');
  const openTab = useOpenTab();
  const describeFiles = useLinkedFiles();
  const records = useAnnotationRecords();
  const { query, debouncedQuery, setQuery } = useDebouncedQuery();
  const [toDoList, setToDoList] = useState<string | null>(null);
  const words = useMemo(() => splitFoldedWords(debouncedQuery), [debouncedQuery]);
  const searchTask = useSearchTask(
    useCallback(() => searchTrees(records, words), [records, words]),
  );
  const listedTrees = searchTask.status === 'done' ? searchTask.result : [];

  if (!getAnnotationIndex(records).annotatedPeople.some(hasNoteOrBookmark)) {
    return (
      <Screen title={t('title')}>
        <EmptyState
          icon="create-outline"
          title={t('empty.title')}
          message={t('empty.message')}
          action={{ label: t('empty.action'), onPress: () => openTab('People') }}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('title')}
      actions={
        <IconButton
          icon="share-outline"
          label={t('share.action')}
          disabled={listedTrees.length === 0}
          onPress={() => setToDoList(formatToDoList(listedTrees, describeFiles))}
        />
      }
    >
      <SearchField placeholder={t('searchPlaceholder')} value={query} onChangeText={setQuery} />
      <TaskResult state={searchTask} progressLabel={t('searching')}>
        {(matchingTrees) =>
          matchingTrees.length > 0 ? (
            <NoteList trees={matchingTrees} words={words} />
          ) : (
            <EmptyState
              icon="search-outline"
              title={t('noMatches.title')}
              message={t('noMatches.message')}
              action={{ label: t('noMatches.action'), onPress: () => setQuery('') }}
            />
          )
        }
      </TaskResult>
      {toDoList !== null && (
        <ShareTextDialog subject="toDoList" text={toDoList} onDismiss={() => setToDoList(null)} />
      )}
    </Screen>
  );
}
