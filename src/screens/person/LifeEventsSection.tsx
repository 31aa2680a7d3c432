import { useCallback, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { EventRow } from '@/components/events/EventRow';
import { CitationCount } from '@/components/evidence/CitationCount';
import { Section } from '@/components/Section';
import { useExpandableList } from '@/components/useExpandableList';
import { readEventSummaries } from '@/domain/analysis/person/readEventSummaries';
import { getEventId } from '@/domain/model/events';
import type { FamilyTree } from '@/domain/model/FamilyTree';
import { getLifeEvents } from '@/domain/model/lifeEvents';
import type { GedEvent, Person } from '@/domain/model/records';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useChunkedTask } from '@/hooks/useChunkedTask';

import { formatLifeEventRow, type LifeEventRow } from './formatLifeEventRow';
import { PlaceChips } from './PlaceChips';

const INITIAL_EVENT_COUNT = 30;

interface LifeEventsSectionProps {
  readonly tree: FamilyTree;
  readonly person: Person;
  /** Undefined until the person's records are read. */
  readonly citationCounts: ReadonlyMap<GedEvent, number> | undefined;
}

export function LifeEventsSection({
  tree,
  person,
  citationCounts,
}: LifeEventsSectionProps): ReactNode {
  const { t } = useTranslation('person');
  const navigation = useAppNavigation();
  const lifeEvents = useMemo(() => getLifeEvents(person), [person]);
  const { visibleItems, showMoreButton } = useExpandableList(lifeEvents, INITIAL_EVENT_COUNT);
  const state = useChunkedTask(
    useCallback(() => readEventSummaries(tree, lifeEvents), [tree, lifeEvents]),
  );
  const summaries = state.status === 'done' ? state.result : null;

  function countCitations(versions: readonly GedEvent[]): number {
    return versions.reduce((count, version) => count + (citationCounts?.get(version) ?? 0), 0);
  }

  if (lifeEvents.length === 0) {
    return (
      <Section title={t('sections.lifeEvents')}>
        <Card>
          <AppText>{t('noEvents')}</AppText>
        </Card>
      </Section>
    );
  }
  return (
    <Section title={t('sections.lifeEvents')}>
      <Card style={styles.card}>
        {visibleItems.map((lifeEvent, index) => {
          const { event, otherVersions } = lifeEvent;
          const row = formatLifeEventRow(person, lifeEvent, summaries?.get(event));
          return (
            <EventRow
              key={getEventId(event)}
              event={event}
              title={row.title}
              subtitle={row.subtitle}
              dateCaption={row.ageCaption}
              trailing={<CitationCount count={countCitations([event, ...otherVersions])} />}
              isFirst={index === 0}
              isLast={index === lifeEvents.length - 1}
              onPress={() =>
                navigation.push('Evidence', { xref: person.xref, eventId: getEventId(event) })
              }
            >
              <RowFooter remarks={row.remarks} excerpt={row.excerpt} />
            </EventRow>
          );
        })}
        {showMoreButton}
      </Card>
      <PlaceChips events={visibleItems.map(({ event }) => event)} />
    </Section>
  );
}

function RowFooter({ remarks, excerpt }: Pick<LifeEventRow, 'remarks' | 'excerpt'>): ReactNode {
  return (
    <>
      {remarks.map((remark) => (
        <AppText
          key={remark}
          variant="caption"
          color="primary"
          numberOfLines={4}
          style={styles.footerLine}
        >
          {remark}
        </AppText>
      ))}
      {excerpt !== null && (
        <AppText variant="quote" color="onSurfaceVariant" style={styles.footerLine}>
          {excerpt}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, paddingVertical: 4 },
  footerLine: { marginTop: 2 },
});
