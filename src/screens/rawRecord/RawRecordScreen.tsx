import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CardSegment } from '@/components/Card';
import { RequireRecord } from '@/components/file/RequireRecord';
import { IconButton } from '@/components/IconButton';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { readRawLines } from '@/domain/gedcom/readRawLines';
import { findRecordLocation, readRecordText } from '@/domain/gedcom/readRecord';
import type { FamilyTree } from '@/domain/model/FamilyTree';
import type { RecordLocation } from '@/domain/model/RecordLocation';
import { useCopyText } from '@/hooks/useCopyText';
import type { RootScreenProps } from '@/navigation/routes';
import { useOpenFileStore } from '@/stores/StoresContext';

import { RawLineRow } from './RawLineRow';

interface RecordProps {
  readonly tree: FamilyTree;
  readonly location: RecordLocation;
}

export function RawRecordScreen({ route }: RootScreenProps<'RawRecord'>): ReactNode {
  const { t } = useTranslation('sources');
  const { xref } = route.params;
  return (
    <Screen title={t('rawRecord.title')} actions={<CopyRecordButton xref={xref} />}>
      <RequireRecord xref={xref}>
        {(location, tree) => <RawLineList tree={tree} location={location} />}
      </RequireRecord>
    </Screen>
  );
}

function CopyRecordButton({ xref }: { readonly xref: string }): ReactNode {
  const { t } = useTranslation('sources');
  const copyText = useCopyText();
  const tree = useOpenFileStore((state) => state.openFile?.tree);
  const location = tree && findRecordLocation(tree, xref);
  const messages = {
    successMessage: t('rawRecord.copied'),
    failureMessage: t('rawRecord.copyFailed'),
  };

  if (!tree || !location) return null;
  return (
    <IconButton
      icon="copy-outline"
      label={t('rawRecord.copy')}
      onPress={() => copyText(readRecordText(tree, location), messages)}
    />
  );
}

function RawLineList({ tree, location }: RecordProps): ReactNode {
  const lines = useMemo(() => readRawLines(tree, location), [tree, location]);
  return (
    <PagedList
      data={lines}
      renderItem={({ item, index }) => {
        const isFirst = index === 0;
        const isLast = index === lines.length - 1;
        return (
          <CardSegment
            isFirst={isFirst}
            isLast={isLast}
            hasDivider={false}
            style={[isFirst && styles.firstLine, isLast && styles.lastLine]}
          >
            <RawLineRow tree={tree} line={item} />
          </CardSegment>
        );
      }}
    />
  );
}

const styles = StyleSheet.create({
  firstLine: { paddingTop: 8 },
  lastLine: { paddingBottom: 8 },
});
