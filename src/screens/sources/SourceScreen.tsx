import { useCallback, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card, CardSegment } from '@/components/Card';
import { CitationCount } from '@/components/evidence/CitationCount';
import { RequireRecord } from '@/components/file/RequireRecord';
import { IconButton } from '@/components/IconButton';
import { PagedList } from '@/components/PagedList';
import { PersonRow } from '@/components/people/PersonRow';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { TaskResult } from '@/components/TaskResult';
import { findCitingPeople, type CitingPerson } from '@/domain/analysis/evidence/findCitingPeople';
import { readRecord } from '@/domain/gedcom/readRecord';
import type { FamilyTree } from '@/domain/model/FamilyTree';
import type { RecordLocation } from '@/domain/model/RecordLocation';
import { useAppNavigation, useOpenPerson } from '@/hooks/useAppNavigation';
import { useChunkedTask } from '@/hooks/useChunkedTask';
import { formatCitedSubjects } from '@/i18n/format/formatEvidence';
import { formatLifeSpan } from '@/i18n/format/formatLifeSpan';
import { joinDetails } from '@/i18n/format/formatText';
import type { RootScreenProps } from '@/navigation/routes';

import { SourceDetails } from './SourceDetails';

const NO_PEOPLE: readonly CitingPerson[] = [];

export function SourceScreen({ route }: RootScreenProps<'Source'>): ReactNode {
  const { t } = useTranslation('sources');
  const navigation = useAppNavigation();
  const { xref } = route.params;
  const rawRecordButton = (
    <IconButton
      icon="code-slash-outline"
      label={t('rawRecord.title')}
      onPress={() => navigation.push('RawRecord', { xref })}
    />
  );
  return (
    <Screen title={t('source.title')} actions={rawRecordButton}>
      <RequireRecord xref={xref}>
        {(location, tree) => <SourceContent tree={tree} xref={xref} location={location} />}
      </RequireRecord>
    </Screen>
  );
}

interface SourceContentProps {
  readonly tree: FamilyTree;
  readonly xref: string;
  readonly location: RecordLocation;
}

function SourceContent({ tree, xref, location }: SourceContentProps): ReactNode {
  const { t } = useTranslation(['sources', 'common']);
  const openPerson = useOpenPerson();
  const record = useMemo(() => readRecord(tree, location), [tree, location]);
  const searchTask = useChunkedTask(useCallback(() => findCitingPeople(tree, xref), [tree, xref]));
  const citingPeople = searchTask.status === 'done' ? searchTask.result : NO_PEOPLE;
  const count = citingPeople.length;

  const header = (
    <View style={styles.header}>
      <SourceDetails tree={tree} record={record} />
      <Section
        title={t('source.citedBy')}
        detail={count > 0 ? t('common:personCount', { count }) : undefined}
      >
        <TaskResult state={searchTask} progressLabel={t('source.searching')}>
          {() =>
            count === 0 && (
              <Card>
                <AppText>{t('source.uncited')}</AppText>
              </Card>
            )
          }
        </TaskResult>
      </Section>
    </View>
  );

  return (
    <PagedList
      data={citingPeople}
      resetKey={xref}
      header={header}
      renderItem={({ item: { person, uses }, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === count - 1}>
          <PersonRow
            person={person}
            subtitle={joinDetails([formatLifeSpan(person), formatCitedSubjects(uses)])}
            trailing={<CitationCount count={uses.length} />}
            onPress={() => openPerson(person)}
          />
        </CardSegment>
      )}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: 20, paddingBottom: 8 },
});
