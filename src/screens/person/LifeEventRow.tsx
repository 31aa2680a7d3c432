import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { EventRow } from '@/components/events/EventRow';
import { CitationCount } from '@/components/evidence/CitationCount';
import type { Role } from '@/domain/analysis/evidence/readAssociations';
import type { EventSummary } from '@/domain/analysis/person/readEventSummaries';
import { getEventId } from '@/domain/model/events';
import type { LifeEvent } from '@/domain/model/lifeEvents';
import type { Person } from '@/domain/model/records';
import { useAppNavigation } from '@/hooks/useAppNavigation';

import { formatLifeEventRow, formatSharedEventRow } from './formatLifeEventRow';

interface LifeEventRowProps {
  readonly person: Person;
  readonly lifeEvent: LifeEvent;
  /** Undefined until the records are read. */
  readonly summary: EventSummary | undefined;
  /** Defined for the event of someone else in which `person` took part. */
  readonly roles: readonly Role[] | undefined;
  readonly isFirst: boolean;
  readonly isLast: boolean;
}

/** Opens the evidence for the event. */
export const LifeEventRow = memo(function LifeEventRow({
  person,
  lifeEvent,
  summary,
  roles,
  ...position
}: LifeEventRowProps): ReactNode {
  const navigation = useAppNavigation();
  const { event } = lifeEvent;
  const { title, subtitle, ageCaption, remarks, excerpt } = roles
    ? formatSharedEventRow(person, lifeEvent, roles)
    : formatLifeEventRow(person, lifeEvent, summary);
  return (
    <EventRow
      event={event}
      title={title}
      subtitle={subtitle}
      dateCaption={ageCaption}
      trailing={<CitationCount count={summary?.citationCount ?? 0} />}
      onPress={() =>
        navigation.push('Evidence', { xref: event.owner.xref, eventId: getEventId(event) })
      }
      {...position}
    >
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
    </EventRow>
  );
});

const styles = StyleSheet.create({
  footerLine: { marginTop: 2 },
});
