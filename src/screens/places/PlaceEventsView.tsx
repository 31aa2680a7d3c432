import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChipRow } from '@/components/ChipRow';
import { FilterChip } from '@/components/FilterChip';
import type { PlaceOverview } from '@/domain/analysis/places/loadPlaceOverview';
import type { EventsOfType } from '@/domain/analysis/places/placeEvents';
import { getEventCategory } from '@/domain/model/events';
import { formatEventType } from '@/i18n/format/formatEvent';

import { PlaceEventList } from './PlaceEventList';

/** A file can invent any number of types. The rarest ones are listed only under "All". */
const MAX_TYPE_CHIP_COUNT = 30;

/** The events at a place, with a filter by event type if they have several. */
export function PlaceEventsView({ overview }: { readonly overview: PlaceOverview }): ReactNode {
  const { t } = useTranslation('places');
  const { place, events, groups } = overview;
  const [chosenGroup, setChosenGroup] = useState<EventsOfType | null>(null);
  // A new scope has new groups.
  const selectedGroup = groups.find((group) => group === chosenGroup) ?? null;
  return (
    <>
      {groups.length > 1 && (
        <View style={styles.chips}>
          <ChipRow>
            <FilterChip
              label={t('typeChip', { label: t('allTypes'), count: events.length })}
              isSelected={selectedGroup === null}
              onPress={() => setChosenGroup(null)}
            />
            {groups.slice(0, MAX_TYPE_CHIP_COUNT).map((group, index) => (
              <FilterChip
                key={index}
                label={t('typeChip', { label: formatEventType(group[0]), count: group.length })}
                color={getEventCategory(group[0])}
                isSelected={group === selectedGroup}
                onPress={() => setChosenGroup(group === selectedGroup ? null : group)}
              />
            ))}
          </ChipRow>
        </View>
      )}
      <PlaceEventList place={place} events={selectedGroup ?? events} />
    </>
  );
}

const styles = StyleSheet.create({
  chips: { paddingTop: 6 },
});
