import { useCallback, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { EventIcon } from '@/components/events/EventIcon';
import { RequireFile } from '@/components/file/RequireFile';
import { RequirePerson } from '@/components/file/RequirePerson';
import { PersonAvatar } from '@/components/people/PersonAvatar';
import { Screen } from '@/components/Screen';
import { TaskResult } from '@/components/TaskResult';
import { associationIndex } from '@/domain/analysis/evidence/associationIndex';
import { readEventEvidence } from '@/domain/analysis/evidence/readEventEvidence';
import { readPersonEvidence } from '@/domain/analysis/evidence/readPersonEvidence';
import { getEventId } from '@/domain/model/events';
import type { FamilyTree } from '@/domain/model/FamilyTree';
import type { GedEvent, Person } from '@/domain/model/records';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useChunkedTask } from '@/hooks/useChunkedTask';
import { useTreeIndex } from '@/hooks/useTreeIndex';
import { formatEventPeople, formatEventType } from '@/i18n/format/formatEvent';
import { formatLifeSpan } from '@/i18n/format/formatLifeSpan';
import { formatPersonName } from '@/i18n/format/formatText';
import type { RootScreenProps } from '@/navigation/routes';

import { buildEventRows, buildPersonRows } from './buildEvidenceRows';
import { EvidenceList } from './EvidenceList';
import { VersionComparison } from './VersionComparison';

const HEADER_ICON_SIZE = 56;

export function EvidenceScreen({ route }: RootScreenProps<'Evidence'>): ReactNode {
  const { t } = useTranslation('sources');
  const { xref, eventId, sourceKey } = route.params;
  return (
    <Screen title={t('evidence.title')}>
      <RequireFile>
        {({ tree }) => {
          const owner = tree.peopleByXref.get(xref) ?? tree.familiesByXref.get(xref);
          const event = owner?.events.find((candidate) => getEventId(candidate) === eventId);
          if (event) return <EventEvidenceList tree={tree} event={event} />;
          return (
            <RequirePerson xref={xref}>
              {(person) => <PersonEvidenceList tree={tree} person={person} sourceKey={sourceKey} />}
            </RequirePerson>
          );
        }}
      </RequireFile>
    </Screen>
  );
}

interface EventEvidenceListProps {
  readonly tree: FamilyTree;
  readonly event: GedEvent;
}

function EventEvidenceList({ tree, event }: EventEvidenceListProps): ReactNode {
  const state = useTreeIndex(associationIndex, tree);
  const associations = state.status === 'done' ? state.result : null;
  const evidence = useMemo(() => readEventEvidence(tree, event), [tree, event]);
  const rows = useMemo(() => buildEventRows(evidence, associations), [evidence, associations]);
  return (
    <EvidenceList
      tree={tree}
      icon={<EventIcon event={event} size={HEADER_ICON_SIZE} />}
      title={formatEventType(event)}
      subtitle={formatEventPeople(event)}
      rows={rows}
    >
      {evidence.hasConflict && <VersionComparison versions={evidence.versions} />}
    </EvidenceList>
  );
}

interface PersonEvidenceListProps {
  readonly tree: FamilyTree;
  readonly person: Person;
  readonly sourceKey: string | undefined;
}

function PersonEvidenceList({ tree, person, sourceKey }: PersonEvidenceListProps): ReactNode {
  const { t } = useTranslation('sources');
  const navigation = useAppNavigation();
  const state = useChunkedTask(useCallback(() => readPersonEvidence(tree, person), [tree, person]));
  const evidence = state.status === 'done' ? state.result : null;
  const rows = useMemo(
    () => (evidence ? buildPersonRows(person, evidence, sourceKey) : []),
    [person, evidence, sourceKey],
  );
  const name = formatPersonName(person);
  return (
    <TaskResult state={state} progressLabel={t('reading')}>
      {() =>
        rows.length > 0 ? (
          <EvidenceList
            tree={tree}
            icon={<PersonAvatar person={person} size={HEADER_ICON_SIZE} />}
            title={name}
            subtitle={formatLifeSpan(person)}
            rows={rows}
          />
        ) : (
          <EmptyState
            icon="book-outline"
            title={t('evidence.empty.title')}
            message={t('evidence.empty.message', { name })}
            action={{
              label: t('evidence.empty.action'),
              onPress: () => navigation.push('Sources'),
            }}
          />
        )
      }
    </TaskResult>
  );
}
