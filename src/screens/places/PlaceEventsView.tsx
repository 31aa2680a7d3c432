import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipRow } from '@/components/ChipRow';
import { FilterChip } from '@/components/FilterChip';
import { TaskResult } from '@/components/TaskResult';
import { collectPlaceEvents, type EventsOfType } from '@/domain/analysis/places/placeEvents';
import type { Place } from '@/domain/analysis/places/placeIndex';
import { getEventCategory } from '@/domain/model/events';
import type { FamilyTree } from '@/domain/model/FamilyTree';
import { useChunkedTask } from '@/hooks/useChunkedTask';
import { formatEventType } from '@/i18n/format/formatEvent';

import { PlaceEventList } from './PlaceEventList';
import { PlacePeopleList } from './PlacePeopleList';

/** A file can invent any number of types. The rarest ones are listed only under "All". */
const MAX_TYPE_CHIP_COUNT = 30;

interface PlaceEventsViewProps {
  readonly tree: FamilyTree;
  readonly place: Place;
  readonly view: 'events' | 'people';
}

/** The events at `place`, or their people, under a filter by event type. */
export function PlaceEventsView({ tree, place, view }: PlaceEventsViewProps): ReactNode {
  const { t } = useTranslation('places');
  const state = useChunkedTask(useCallback(() => collectPlaceEvents(place), [place]));
  const [selectedGroup, setSelectedGroup] = useState<EventsOfType | null>(null);
  return (
    <TaskResult state={state} progressLabel={t('preparingPlace')}>
      {({ events, groups }) => (
        <>
          <ChipRow>
            <FilterChip
              label={t('typeChip', { label: t('allTypes'), count: events.length })}
              isSelected={selectedGroup === null}
              onPress={() => setSelectedGroup(null)}
            />
            {groups.slice(0, MAX_TYPE_CHIP_COUNT).map((group, index) => (
              <FilterChip
                key={index}
                label={t('typeChip', { label: formatEventType(group[0]), count: group.length })}
                color={getEventCategory(group[0])}
                isSelected={group === selectedGroup}
                onPress={() => setSelectedGroup(group === selectedGroup ? null : group)}
              />
            ))}
          </ChipRow>
          {view === 'events' ? (
            <PlaceEventList place={place} events={selectedGroup ?? events} />
          ) : (
            <PlacePeopleList tree={tree} events={selectedGroup ?? events} />
          )}
        </>
      )}
    </TaskResult>
  );
}
