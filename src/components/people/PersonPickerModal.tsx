import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { searchPeople } from '@/domain/analysis/search/searchPeople';
import type { FamilyTree } from '@/domain/model/FamilyTree';
import type { Person } from '@/domain/model/records';
import type { ChunkedTask } from '@/domain/task/ChunkedTask';
import { splitFoldedWords } from '@/domain/text/foldText';
import { useDebouncedQuery } from '@/hooks/useDebouncedQuery';
import { useSearchTask } from '@/hooks/useSearchTask';

import { EmptyState } from '../EmptyState';
import { FullScreenModal } from '../FullScreenModal';
import { PeopleList } from './PeopleList';
import { SearchField } from '../SearchField';
import { SuggestedPeople } from './SuggestedPeople';
import { TaskResult } from '../TaskResult';
import { usePickerSuggestions } from './usePickerSuggestions';

interface PersonSearchProps {
  readonly tree: FamilyTree;
  readonly onSelect: (person: Person) => void;
  readonly initialQuery?: string;
  /** See `PeopleList`. */
  readonly formatReason?: (person: Person) => string;
}

interface PersonPickerModalProps extends PersonSearchProps {
  readonly title: string;
  readonly onDismiss: () => void;
}

/** A full-screen name search, which starts with suggestions. The caller unmounts it in `onSelect` and `onDismiss`. */
export function PersonPickerModal({
  title,
  onDismiss,
  ...searchProps
}: PersonPickerModalProps): ReactNode {
  return (
    <FullScreenModal title={title} onDismiss={onDismiss}>
      <PersonSearch {...searchProps} />
    </FullScreenModal>
  );
}

function PersonSearch({
  tree,
  onSelect,
  initialQuery = '',
  formatReason,
}: PersonSearchProps): ReactNode {
  const { t } = useTranslation('people');
  const { query, debouncedQuery, setQuery } = useDebouncedQuery(initialQuery);
  const isDebouncing = debouncedQuery !== query;
  const createTask = useCallback(() => findNameMatches(tree, query), [tree, query]);
  const searchTask = useSearchTask(createTask, isDebouncing);
  const suggestions = usePickerSuggestions(tree);
  const suggestionProps = suggestions.length > 0 && {
    header: suggestions.map((suggestion) => (
      <SuggestedPeople key={suggestion.kind} {...suggestion} onSelect={onSelect} />
    )),
    title: t('picker.everyone'),
  };

  return (
    <View style={styles.content}>
      <SearchField
        autoFocus
        placeholder={t('searchPlaceholder')}
        value={query}
        onChangeText={setQuery}
      />
      <TaskResult state={searchTask} progressLabel={t('preparing')}>
        {({ people, words }) =>
          people.length > 0 ? (
            <PeopleList
              people={people}
              words={words}
              formatReason={formatReason}
              onSelect={onSelect}
              {...(words.length === 0 && suggestionProps)}
            />
          ) : (
            <EmptyState
              icon="search-outline"
              title={t('noMatches.title')}
              message={t('noMatches.message')}
            />
          )
        }
      </TaskResult>
    </View>
  );
}

interface NameMatches {
  readonly people: readonly Person[];
  readonly words: readonly string[];
}

function* findNameMatches(tree: FamilyTree, query: string): ChunkedTask<NameMatches> {
  const words = splitFoldedWords(query);
  return { people: yield* searchPeople(tree, words), words };
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: 8 },
});
