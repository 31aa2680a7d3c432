import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';

import { CardSegment } from '@/components/Card';
import { PagedList } from '@/components/PagedList';
import { AnnotatedPersonRow } from '@/components/people/AnnotatedPersonRow';
import { useOpenPerson } from '@/hooks/useAppNavigation';
import type { AnnotatedFile } from '@/stores/annotations/groupAnnotationsByFile';
import { useOpenFileStore } from '@/stores/StoresContext';

import { FileHeader } from './FileHeader';

interface NoteListProps {
  readonly files: readonly AnnotatedFile[];
  /** The folded words to highlight. */
  readonly words: readonly string[];
}

/** The people of each file under its name, starting with the open file. */
export function NoteList({ files, words }: NoteListProps): ReactNode {
  const openPerson = useOpenPerson();
  const openFileHash = useOpenFileStore((state) => state.openFile?.fileHash);
  const rows = useMemo(
    () =>
      files
        .map((file) => ({ file, isOpen: file.fileHash === openFileHash }))
        .sort((first, second) => Number(second.isOpen) - Number(first.isOpen))
        .flatMap((group) =>
          group.file.people.map((person, index) => ({ ...group, person, index })),
        ),
    [files, openFileHash],
  );
  return (
    <PagedList
      data={rows}
      resetKey={words}
      renderItem={({ item: { file, isOpen, person, index } }) => (
        <View>
          {/* The key stops a recycled row from moving an open confirmation to another file. */}
          {index === 0 && (
            <FileHeader
              key={file.fileHash}
              file={file}
              isOpen={isOpen}
              isFiltered={words.length > 0}
            />
          )}
          <CardSegment isFirst={index === 0} isLast={index === file.people.length - 1}>
            <AnnotatedPersonRow
              person={person}
              words={words}
              onPress={isOpen ? () => openPerson(person) : undefined}
            />
          </CardSegment>
        </View>
      )}
    />
  );
}
