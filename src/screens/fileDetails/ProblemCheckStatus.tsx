import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { Card, RowGroup } from '@/components/Card';
import { MenuRow } from '@/components/MenuRow';
import { ProgressBar } from '@/components/ProgressBar';
import { Section } from '@/components/Section';
import type { FileProblemGroup } from '@/domain/analysis/fileProblems/fileProblemIndex';
import type { TaskState } from '@/hooks/useChunkedTask';

interface ProblemCheckStatusProps {
  readonly check: TaskState<readonly FileProblemGroup[]>;
}

/** The title above the problem rows, and what stands in for them while there are none. */
export function ProblemCheckStatus({ check }: ProblemCheckStatusProps): ReactNode {
  const { t } = useTranslation(['fileDetails', 'common']);
  return (
    <Section title={t('problems.title')}>
      {check.status === 'running' && (
        <Card style={styles.progress}>
          <AppText>{t('problems.checking')}</AppText>
          <ProgressBar progress={check.progress} label={t('problems.checking')} />
        </Card>
      )}
      {check.status === 'failed' && (
        <Banner
          icon="alert-circle-outline"
          color="error"
          message={t('common:taskFailed.message')}
          action={{ label: t('common:actions.retry'), onPress: check.retry }}
        />
      )}
      {check.status === 'done' && check.result.length === 0 && (
        <RowGroup>
          <MenuRow
            accessible
            icon="checkmark-circle-outline"
            iconColor="birth"
            title={t('problems.noneTitle')}
            subtitle={t('problems.noneMessage')}
          />
        </RowGroup>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  progress: { gap: 12 },
});
