import { memo, useCallback, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { EventRow } from '@/components/events/EventRow';
import { CitationCount } from '@/components/evidence/CitationCount';
import { Section } from '@/components/Section';
import { useExpandableList } from '@/components/useExpandableList';
import { associationIndex } from '@/domain/analysis/evidence/associationIndex';
import { findSharedEvents } from '@/domain/analysis/evidence/listAssociations';
import { readEventSummaries } from '@/domain/analysis/person/readEventSummaries';
import { getEventId } from '@/domain/model/events';
import type { FamilyTree } from '@/domain/model/FamilyTree';
import { getLifeEvents } from '@/domain/model/lifeEvents';
import type { Person } from '@/domain/model/records';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useChunkedTask } from '@/hooks/useChunkedTask';
import { useTreeIndex } from '@/hooks/useTreeIndex';

import { formatLifeEventRow, formatSharedEventRow, type LifeEventRow } from './formatLifeEventRow';
import { PlaceChips } from './PlaceChips';

const INITIAL_EVENT_COUNT = 30;

interface LifeEventsSectionProps {
  readonly tree: FamilyTree;
  readonly person: Person;
}

export const LifeEventsSection = memo(function LifeEventsSection({
  tree,
  person,
}: LifeEventsSectionProps): ReactNode {
  const { t } = useTranslation(['person', 'common']);
  const navigation = useAppNavigation();
  const indexState = useTreeIndex(associationIndex, tree);
  const associations = indexState.status === 'done' ? indexState.result : null;
  const { lifeEvents, rolesByEvent } = useMemo(() => {
    const sharedEvents = associations && findSharedEvents(associations, person);
    return {
      lifeEvents: getLifeEvents(person, [...(sharedEvents?.keys() ?? [])]),
      rolesByEvent: sharedEvents,
    };
  }, [associations, person]);
  const { visibleItems, showMoreButton } = useExpandableList(lifeEvents, INITIAL_EVENT_COUNT);
  const state = useChunkedTask(
    useCallback(() => readEventSummaries(tree, getLifeEvents(person)), [tree, person]),
  );
  const summaries = state.status === 'done' ? state.result : null;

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
          const { event } = lifeEvent;
          const summary = summaries?.get(event);
          const roles = rolesByEvent?.get(event);
          const row = roles
            ? formatSharedEventRow(lifeEvent, roles)
            : formatLifeEventRow(person, lifeEvent, summary);
          return (
            <EventRow
              key={getEventId(event)}
              event={event}
              title={row.title}
              subtitle={row.subtitle}
              dateCaption={row.ageCaption}
              trailing={<CitationCount count={summary?.citationCount ?? 0} />}
              isFirst={index === 0}
              isLast={index === lifeEvents.length - 1}
              onPress={() =>
                navigation.push('Evidence', { xref: event.owner.xref, eventId: getEventId(event) })
              }
            >
              <RowFooter remarks={row.remarks} excerpt={row.excerpt} />
            </EventRow>
          );
        })}
        {showMoreButton}
      </Card>
      {state.status === 'failed' && (
        <Banner
          color="error"
          message={t('recordsFailed')}
          action={{ label: t('common:actions.retry'), onPress: state.retry }}
        />
      )}
      <PlaceChips events={visibleItems.map(({ event }) => event)} />
    </Section>
  );
});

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
