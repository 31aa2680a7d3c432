import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { CardSegment } from '@/components/Card';
import { RequireFile } from '@/components/file/RequireFile';
import { Screen } from '@/components/Screen';
import { VirtualList } from '@/components/VirtualList';
import {
  fileProblemIndex,
  type FileProblemKind,
} from '@/domain/analysis/fileProblems/fileProblemIndex';
import { useTreeIndex } from '@/hooks/useTreeIndex';
import type { OpenFile } from '@/stores/OpenFile';
import { CARD_PADDING } from '@/theme/metrics';

import { buildProblemRows, type ProblemRow } from './buildProblemRows';
import { FileSummary } from './FileSummary';
import { OriginSection } from './OriginSection';
import { OtherVersionsSection } from './OtherVersionsSection';
import { ProblemCheckStatus } from './ProblemCheckStatus';
import { ProblemGroupHeader } from './ProblemGroupHeader';
import { ProblemSubjectRow } from './ProblemSubjectRow';

export function FileDetailsScreen(): ReactNode {
  const { t } = useTranslation('fileDetails');
  return (
    <Screen title={t('title')}>
      <RequireFile>{(openFile) => <FileDetails openFile={openFile} />}</RequireFile>
    </Screen>
  );
}

function FileDetails({ openFile }: { readonly openFile: OpenFile }): ReactNode {
  const { t } = useTranslation('fileDetails');
  const checkTask = useTreeIndex(fileProblemIndex, openFile.tree);
  const [expandedKinds, setExpandedKinds] = useState<readonly FileProblemKind[]>([]);
  const rows = checkTask.status === 'done' ? buildProblemRows(checkTask.result, expandedKinds) : [];

  function renderRowContent(row: ProblemRow): ReactNode {
    if (row.type === 'problem') return <ProblemSubjectRow problem={row.problem} />;
    if (row.type === 'unlisted') {
      return (
        <AppText variant="caption" style={styles.unlisted}>
          {t('problems.unlisted', { count: row.count })}
        </AppText>
      );
    }
    const isExpanded = expandedKinds.includes(row.group.kind);
    const otherKinds = expandedKinds.filter((kind) => kind !== row.group.kind);
    return (
      <ProblemGroupHeader
        group={row.group}
        isExpanded={isExpanded}
        onPress={() => setExpandedKinds(isExpanded ? otherKinds : [...otherKinds, row.group.kind])}
      />
    );
  }

  return (
    <VirtualList
      data={rows}
      getItemType={(row) => row.type}
      ListHeaderComponent={
        <View style={styles.header}>
          <FileSummary openFile={openFile} />
          <OriginSection tree={openFile.tree} />
          <OtherVersionsSection />
          <ProblemCheckStatus check={checkTask} />
        </View>
      }
      renderItem={({ item: row, index }) => (
        <CardSegment
          isFirst={row.type === 'group'}
          isLast={(rows[index + 1]?.type ?? 'group') === 'group'}
          style={row.type === 'group' && styles.group}
        >
          {renderRowContent(row)}
        </CardSegment>
      )}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: 20, paddingTop: 4 },
  group: { marginTop: 8 },
  unlisted: { padding: CARD_PADDING },
});
