import { memo, useCallback, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { RetryBanner } from '@/components/RetryBanner';
import { useExpandableList } from '@/components/useExpandableList';
import { associationIndex } from '@/domain/analysis/evidence/associationIndex';
import { findSharedEvents } from '@/domain/analysis/evidence/listAssociations';
import { buildLifeTimeline } from '@/domain/analysis/person/buildLifeTimeline';
import { listRelativeEvents } from '@/domain/analysis/person/listRelativeEvents';
import { readEventSummaries } from '@/domain/analysis/person/readEventSummaries';
import { getEventId } from '@/domain/model/events';
import type { FamilyTree } from '@/domain/model/FamilyTree';
import { getLifeEvents } from '@/domain/model/lifeEvents';
import type { Person } from '@/domain/model/records';
import { useChunkedTask } from '@/hooks/useChunkedTask';
import { useTodayKey } from '@/hooks/useTodayKey';
import { useTreeIndex } from '@/hooks/useTreeIndex';

import { LifeEventRow } from './LifeEventRow';
import { LifeMap } from './LifeMap';
import { PlaceChips } from './PlaceChips';
import { RelativeEventRows } from './RelativeEventRows';

const INITIAL_EVENT_COUNT = 30;

interface LifeEventsSectionProps {
  readonly tree: FamilyTree;
  readonly person: Person;
}

export const LifeEventsSection = memo(function LifeEventsSection({
  tree,
  person,
}: LifeEventsSectionProps): ReactNode {
  const { t } = useTranslation('person');
  const todayKey = useTodayKey();
  const relativeEvents = useMemo(() => listRelativeEvents(person, todayKey), [person, todayKey]);
  const indexState = useTreeIndex(associationIndex, tree);
  const associations = indexState.status === 'done' ? indexState.result : null;
  const { items, rolesByEvent } = useMemo(() => {
    const sharedEvents = associations && findSharedEvents(associations, person);
    const lifeEvents = getLifeEvents(person, [...(sharedEvents?.keys() ?? [])]);
    return {
      items: buildLifeTimeline(person, lifeEvents, relativeEvents),
      rolesByEvent: sharedEvents,
    };
  }, [associations, person, relativeEvents]);
  const { visibleItems, showMoreButton } = useExpandableList(items, INITIAL_EVENT_COUNT);
  const state = useChunkedTask(
    useCallback(() => readEventSummaries(tree, getLifeEvents(person)), [tree, person]),
  );
  const summaries = state.status === 'done' ? state.result : null;
  const hasPlaces = items.some((item) => item.kind === 'lifeEvent' && item.lifeEvent.event.place);

  if (items.length === 0) {
    return (
      <Card>
        <AppText>{t('noEvents')}</AppText>
      </Card>
    );
  }
  return (
    <View style={styles.section}>
      <Card style={styles.card}>
        {hasPlaces && <LifeMap tree={tree} person={person} />}
        {visibleItems.map((item, index) => {
          const position = { isFirst: index === 0, isLast: index === items.length - 1 };
          if (item.kind === 'relativeEvents') {
            const events = item.relativeEvents;
            return <RelativeEventRows key={index} subject={person} events={events} {...position} />;
          }
          const { event } = item.lifeEvent;
          return (
            <LifeEventRow
              key={getEventId(event)}
              person={person}
              lifeEvent={item.lifeEvent}
              summary={summaries?.get(event)}
              roles={rolesByEvent?.get(event)}
              {...position}
            />
          );
        })}
        {showMoreButton}
      </Card>
      {state.status === 'failed' && (
        <RetryBanner message={t('recordsFailed')} onRetry={state.retry} />
      )}
      <PlaceChips
        events={visibleItems.flatMap((item) =>
          item.kind === 'lifeEvent' ? item.lifeEvent.event : [],
        )}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  section: { gap: 8 },
  card: { padding: 0, paddingVertical: 4 },
});
