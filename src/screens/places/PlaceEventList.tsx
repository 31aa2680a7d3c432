import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { EventListRow } from '@/components/events/EventListRow';
import { useEventPersonChooser } from '@/components/events/useEventPersonChooser';
import { PagedList } from '@/components/PagedList';
import type { Place } from '@/domain/analysis/places/placeIndex';
import type { GedEvent } from '@/domain/model/records';
import { PART_SEPARATOR, splitPlaceParts } from '@/domain/text/placeNames';
import { formatLifeSpan } from '@/i18n/format/formatLifeSpan';
import { joinDetails } from '@/i18n/format/formatText';

interface PlaceEventListProps {
  readonly place: Place;
  /** Events at or within `place`. */
  readonly events: readonly GedEvent[];
}

export function PlaceEventList({ place, events }: PlaceEventListProps): ReactNode {
  const { openEventPerson, chooserDialog } = useEventPersonChooser();
  return (
    <>
      <PagedList
        data={events}
        contentContainerStyle={styles.content}
        renderItem={({ item: event, index }) => (
          <EventListRow
            event={event}
            subtitle={formatSubtitle(event, place)}
            isFirst={index === 0}
            isLast={index === events.length - 1}
            onPress={openEventPerson}
          />
        )}
      />
      {chooserDialog}
    </>
  );
}

/** The life span identifies the person of an undated burial. */
function formatSubtitle(event: GedEvent, place: Place): string {
  const innerParts = splitPlaceParts(event.place).slice(0, -(place.depth + 1));
  const lifeSpan = event.owner.kind === 'person' ? formatLifeSpan(event.owner) : null;
  return joinDetails([lifeSpan, event.value, innerParts.join(PART_SEPARATOR)]);
}

const styles = StyleSheet.create({
  content: { paddingTop: 6 },
});
