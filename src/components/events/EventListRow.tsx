import { memo, type ReactNode } from 'react';

import { getEventCategory, getEventDate } from '@/domain/model/events';
import type { GedEvent } from '@/domain/model/records';
import { formatYearCaption } from '@/i18n/format/formatDate';
import { formatEventPeople, formatEventTypeWithRank } from '@/i18n/format/formatEvent';
import { DETAIL_SEPARATOR, joinDetails } from '@/i18n/format/formatText';

import { AppText } from '../AppText';
import { CardSegment } from '../Card';
import { EventRow } from './EventRow';

interface EventListRowProps {
  readonly event: GedEvent;
  /** Follows the event's type. Defaults to its value and place. */
  readonly subtitle?: string;
  readonly isFirst: boolean;
  readonly isLast: boolean;
  readonly onPress: (event: GedEvent) => void;
}

/** A row of a virtualised list that holds the events of many people. */
export const EventListRow = memo(function EventListRow({
  event,
  subtitle = joinDetails([event.value, event.place]),
  isFirst,
  isLast,
  onPress,
}: EventListRowProps): ReactNode {
  return (
    <CardSegment isFirst={isFirst} isLast={isLast} hasDivider={false}>
      <EventRow
        event={event}
        title={formatEventPeople(event)}
        subtitle={<EventCaption event={event} details={subtitle} />}
        dateCaption={formatYearCaption(getEventDate(event))}
        isFirst={isFirst}
        isLast={isLast}
        onPress={() => onPress(event)}
      />
    </CardSegment>
  );
});

function EventCaption({
  event,
  details,
}: {
  readonly event: GedEvent;
  readonly details: string;
}): ReactNode {
  return (
    <>
      <AppText variant="caption" color={getEventCategory(event)}>
        {formatEventTypeWithRank(event)}
      </AppText>
      {details !== '' && DETAIL_SEPARATOR}
      <AppText variant="caption">{details}</AppText>
    </>
  );
}
