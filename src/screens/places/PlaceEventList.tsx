import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EventListRow } from '@/components/events/EventListRow';
import { useEventPersonChooser } from '@/components/events/useEventPersonChooser';
import { ListHeading } from '@/components/ListHeading';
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
  const { t } = useTranslation(['places', 'common']);
  const { openEventPerson, chooserDialog } = useEventPersonChooser();
  return (
    <>
      <PagedList
        data={events}
        header={
          <ListHeading
            title={t('inDateOrder')}
            detail={t('common:eventCount', { count: events.length })}
          />
        }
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
