import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { EventRow } from '@/components/events/EventRow';
import { CitationCount } from '@/components/evidence/CitationCount';
import { Section } from '@/components/Section';
import { useExpandableList } from '@/components/useExpandableList';
import { getEventDate, getEventId } from '@/domain/model/events';
import { hasYear } from '@/domain/model/GedDate';
import { getLifeEvents } from '@/domain/model/lifeEvents';
import type { GedEvent, Person } from '@/domain/model/records';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { formatAge } from '@/i18n/format/formatAge';
import { formatDate, formatYear } from '@/i18n/format/formatDate';
import { formatDateAndPlace } from '@/i18n/format/formatDateAndPlace';

import { formatLifeEventTitle } from './formatLifeEventTitle';
import { PlaceChips } from './PlaceChips';

const INITIAL_EVENT_COUNT = 30;

interface LifeEventsSectionProps {
  readonly person: Person;
  /** Undefined until the person's records are read. */
  readonly citationCounts: ReadonlyMap<GedEvent, number> | undefined;
}

export function LifeEventsSection({ person, citationCounts }: LifeEventsSectionProps): ReactNode {
  const { t } = useTranslation('person');
  const navigation = useAppNavigation();
  const lifeEvents = useMemo(() => getLifeEvents(person), [person]);
  const { visibleItems, showMoreButton } = useExpandableList(lifeEvents, INITIAL_EVENT_COUNT);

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
        {visibleItems.map(({ event, age }, index) => (
          <EventRow
            key={getEventId(event)}
            event={event}
            title={formatLifeEventTitle(person, event)}
            subtitle={formatSubtitle(event)}
            dateCaption={age && formatAge(age)}
            trailing={<CitationCount count={citationCounts?.get(event) ?? 0} />}
            isFirst={index === 0}
            isLast={index === lifeEvents.length - 1}
            onPress={() =>
              navigation.push('Evidence', { xref: person.xref, eventId: getEventId(event) })
            }
          />
        ))}
        {showMoreButton}
      </Card>
      <PlaceChips events={visibleItems.map(({ event }) => event)} />
    </Section>
  );
}

/** Leaves out a date that would only repeat the year column. */
function formatSubtitle(event: GedEvent): string {
  const date = getEventDate(event);
  const isYearOnly = hasYear(date) && formatDate(date) === formatYear(date.year);
  return formatDateAndPlace(isYearOnly ? { ...event, dateText: null } : event);
}

const styles = StyleSheet.create({
  card: { padding: 0, paddingVertical: 4 },
});
