import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AnnotatedPersonRow } from '@/components/AnnotatedPersonRow';
import { AppButton } from '@/components/AppButton';
import { AppText } from '@/components/AppText';
import { CardSegment } from '@/components/Card';
import { PagedList } from '@/components/PagedList';
import { useOpenPerson } from '@/hooks/useAppNavigation';
import { formatAnnotationCounts } from '@/i18n/format/formatAnnotations';
import { joinDetails } from '@/i18n/format/formatText';
import { countAnnotations, type AnnotatedFile } from '@/stores/annotations/groupAnnotationsByFile';
import { useOpenFileStore, useRecentsStore } from '@/stores/StoresContext';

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
          {index === 0 && <FileHeader file={file} isOpen={isOpen} />}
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

interface FileHeaderProps {
  readonly file: AnnotatedFile;
  readonly isOpen: boolean;
}

function FileHeader({ file: { fileHash, fileName, people }, isOpen }: FileHeaderProps): ReactNode {
  const { t } = useTranslation('myNotes');
  const recentFile = useRecentsStore(({ records }) => records.get(fileHash));
  const reopenFile = useOpenFileStore((state) => state.reopenFile);
  const details = joinDetails([
    formatAnnotationCounts(countAnnotations(people)),
    isOpen ? t('file.current') : null,
    recentFile ? null : t('file.removed'),
  ]);
  return (
    <View style={styles.header}>
      <View style={styles.headerTexts}>
        <AppText variant="heading" role="heading" numberOfLines={2}>
          {fileName}
        </AppText>
        <AppText variant="caption">{details}</AppText>
      </View>
      {recentFile && !isOpen && (
        <AppButton
          mode="text"
          label={t('file.open')}
          accessibilityLabel={t('file.openLabel', { fileName })}
          onPress={() => void reopenFile(recentFile)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingTop: 20, paddingBottom: 10 },
  headerTexts: { flex: 1 },
});
