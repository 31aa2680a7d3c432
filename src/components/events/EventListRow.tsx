import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getEventCategory, getEventDate } from '@/domain/model/events';
import type { GedEvent } from '@/domain/model/records';
import { formatYearCaption } from '@/i18n/format/formatDate';
import { formatEventPeople, formatEventTypeWithRank } from '@/i18n/format/formatEvent';
import { joinDetails } from '@/i18n/format/formatText';
import { applyOpacity, TEXT_TINT_OPACITY } from '@/theme/colors';
import { MAX_CONTROL_FONT_SCALE } from '@/theme/metrics';
import { usePalette } from '@/theme/themes';

import { AppText } from '../AppText';
import { CardSegment } from '../Card';
import { EventRow } from './EventRow';

interface EventListRowProps {
  readonly event: GedEvent;
  /** Defaults to the event's value and place. */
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
        subtitle={subtitle}
        dateCaption={formatYearCaption(getEventDate(event))}
        trailing={<EventTypeChip event={event} />}
        isFirst={isFirst}
        isLast={isLast}
        onPress={() => onPress(event)}
      />
    </CardSegment>
  );
});

function EventTypeChip({ event }: Pick<EventListRowProps, 'event'>): ReactNode {
  const category = getEventCategory(event);
  const backgroundColor = applyOpacity(usePalette()[category], TEXT_TINT_OPACITY);
  return (
    <View style={[styles.chip, { backgroundColor }]}>
      <AppText
        variant="smallLabel"
        color={category}
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
      >
        {formatEventTypeWithRank(event)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: { maxWidth: '100%', borderRadius: 8, paddingHorizontal: 8, paddingVertical: 3 },
});
