import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChipRow } from '@/components/ChipRow';
import { FilterChip } from '@/components/FilterChip';
import { listDistinctPlaces } from '@/domain/analysis/places/listDistinctPlaces';
import type { GedEvent } from '@/domain/model/records';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { SCREEN_MARGIN } from '@/theme/metrics';

/** One chip for each place of `events`. An event's own row opens its evidence. */
export function PlaceChips({ events }: { readonly events: readonly GedEvent[] }): ReactNode {
  const navigation = useAppNavigation();
  const places = listDistinctPlaces(events);
  if (places.length === 0) return null;
  return (
    <View style={styles.fullWidth}>
      <ChipRow>
        {places.map(({ fullName, shortName }) => (
          <FilterChip
            key={fullName}
            label={shortName}
            icon="location-outline"
            isSelected={false}
            onPress={() => navigation.push('Place', { name: fullName })}
          />
        ))}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  fullWidth: { marginHorizontal: -SCREEN_MARGIN, marginBottom: -6 },
});
