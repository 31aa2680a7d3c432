import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { PagedList } from '@/components/PagedList';
import { TaskResult } from '@/components/TaskResult';
import { traceLine, type AncestralLine, type LineRole } from '@/domain/analysis/lineage/traceLine';
import type { Person } from '@/domain/model/records';
import { useChunkedTask } from '@/hooks/useChunkedTask';
import { useParentSetIndexes } from '@/hooks/useParentSetIndexes';

import { formatLineSummary } from './formatLine';
import { LineEndCard, LineStepCard } from './LineCards';
import { formatListSubtitle, LIST_FRAME_STYLE } from '../listView';
import type { TreeView } from '../TreeView';

export function createLineView(role: LineRole): TreeView {
  return {
    formatSubtitle: formatListSubtitle,
    Content: ({ focusPerson }) => <LineContent startPerson={focusPerson} role={role} />,
    overlays: {},
  };
}

interface LineContentProps {
  readonly startPerson: Person;
  readonly role: LineRole;
}

function LineContent({ startPerson, role }: LineContentProps): ReactNode {
  const { t } = useTranslation('lineage');
  const parentSetIndexes = useParentSetIndexes();
  const task = useChunkedTask(
    useCallback(
      () => traceLine(startPerson, role, parentSetIndexes),
      [startPerson, role, parentSetIndexes],
    ),
  );
  return (
    <View style={LIST_FRAME_STYLE}>
      <TaskResult state={task} progressLabel={t('line.progress')}>
        {(line) => <LineList line={line} />}
      </TaskResult>
    </View>
  );
}

function LineList({ line }: { readonly line: AncestralLine }): ReactNode {
  return (
    <PagedList
      data={line.steps}
      header={<AppText style={styles.summary}>{formatLineSummary(line)}</AppText>}
      renderItem={({ item: step }) => (
        <>
          <LineStepCard step={step} />
          {step.person === line.earliestPerson && <LineEndCard line={line} />}
        </>
      )}
    />
  );
}

const styles = StyleSheet.create({
  summary: { paddingTop: 14, paddingBottom: 16 },
});
