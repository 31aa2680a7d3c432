import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CardSegment } from '@/components/Card';
import { PagedList } from '@/components/PagedList';
import { AnnotatedPersonRow } from '@/components/people/AnnotatedPersonRow';
import { useOpenPerson } from '@/hooks/useAppNavigation';
import { getSexContext } from '@/i18n/getSexContext';
import { getFileKey } from '@/storage/recordIds';
import { getLinkedXref } from '@/stores/annotations/annotatedPerson';
import type { AnnotatedTree } from '@/stores/annotations/groupByTree';
import { useOpenFileStore } from '@/stores/StoresContext';

import { TreeHeader } from './TreeHeader';

interface NoteListProps {
  readonly trees: readonly AnnotatedTree[];
  /** The folded words to highlight. */
  readonly words: readonly string[];
}

/** The people of each tree under its files, starting with the tree of the open file. */
export function NoteList({ trees, words }: NoteListProps): ReactNode {
  const { t } = useTranslation('myNotes');
  const openPerson = useOpenPerson();
  const openFileKey = useOpenFileStore(({ openFile }) => getFileKey(openFile?.fileHash ?? ''));
  const peopleByXref = useOpenFileStore(({ openFile }) => openFile?.tree.peopleByXref);
  const rows = useMemo(
    () =>
      trees
        .map((tree) => ({ tree, isOpen: tree.fileKeys.includes(openFileKey) }))
        .sort((first, second) => Number(second.isOpen) - Number(first.isOpen))
        .flatMap((group) =>
          group.tree.people.map((person, index) => ({ ...group, person, index })),
        ),
    [trees, openFileKey],
  );
  return (
    <PagedList
      data={rows}
      resetKey={words}
      renderItem={({ item: { tree, isOpen, person, index } }) => {
        const xref = getLinkedXref(person, openFileKey);
        const context = getSexContext(person.fingerprint.sex);
        return (
          <View>
            {/* The key stops a recycled row from moving an open confirmation to another tree. */}
            {index === 0 && (
              <TreeHeader key={tree.fileKeys[0]} tree={tree} isFiltered={words.length > 0} />
            )}
            <CardSegment isFirst={index === 0} isLast={index === tree.people.length - 1}>
              <AnnotatedPersonRow
                person={person}
                linkedPerson={xref === null ? undefined : peopleByXref?.get(xref)}
                words={words}
                remark={isOpen && xref === null ? t('notInCurrentFile', { context }) : undefined}
                onPress={xref === null ? undefined : () => openPerson({ xref })}
              />
            </CardSegment>
          </View>
        );
      }}
    />
  );
}
