import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { SearchField } from '@/components/SearchField';
import { ShareTextDialog } from '@/components/ShareTextDialog';
import { TaskResult } from '@/components/TaskResult';
import { splitFoldedWords } from '@/domain/text/foldText';
import { useAnnotatedFiles } from '@/hooks/useAnnotatedFiles';
import { useOpenTab } from '@/hooks/useAppNavigation';
import { useDebouncedQuery } from '@/hooks/useDebouncedQuery';
import { useSearchTask } from '@/hooks/useSearchTask';

import { formatToDoList } from './formatToDoList';
import { NoteList } from './NoteList';
import { hasNoteOrBookmark, searchAnnotatedFiles } from './searchAnnotatedFiles';

export function MyNotesScreen(): ReactNode {
  const { t } = useTranslation('myNotes');
  const openTab = useOpenTab();
  const files = useAnnotatedFiles();
  const { query, debouncedQuery, setQuery } = useDebouncedQuery();
  const [toDoList, setToDoList] = useState<string | null>(null);
  const words = useMemo(() => splitFoldedWords(debouncedQuery), [debouncedQuery]);
  const searchTask = useSearchTask(
    useCallback(() => searchAnnotatedFiles(files, words), [files, words]),
  );
  const listedFiles = searchTask.status === 'done' ? searchTask.result : [];

  if (!files.some((file) => file.people.some(hasNoteOrBookmark))) {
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
          disabled={listedFiles.length === 0}
          onPress={() => setToDoList(formatToDoList(listedFiles))}
        />
      }
    >
      <SearchField placeholder={t('searchPlaceholder')} value={query} onChangeText={setQuery} />
      <TaskResult state={searchTask} progressLabel={t('searching')}>
        {(matchingFiles) =>
          matchingFiles.length > 0 ? (
            <NoteList files={matchingFiles} words={words} />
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
