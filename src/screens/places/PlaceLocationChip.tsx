import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FilterChip } from '@/components/FilterChip';
import { isApproximate } from '@/domain/analysis/locations/PlaceLocation';
import type { Place } from '@/domain/analysis/places/placeIndex';
import type { FamilyTree } from '@/domain/model/FamilyTree';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { usePlaceLocations } from '@/hooks/usePlaceLocations';

interface PlaceLocationChipProps {
  readonly tree: FamilyTree;
  readonly place: Place;
}

/** Says how well `place` is located, and opens the screen that corrects it. */
export function PlaceLocationChip({ tree, place }: PlaceLocationChipProps): ReactNode {
  const { t } = useTranslation('placeLocation');
  const navigation = useAppNavigation();
  const state = usePlaceLocations(tree);
  if (state.status !== 'done') return null;
  const location = state.result.getPlaceLocation(place);
  const locatedLabel = location && isApproximate(location) ? 'approximate' : 'located';
  return (
    <FilterChip
      icon="location-outline"
      label={t(`chip.${location ? locatedLabel : 'unplaced'}`)}
      isSelected={false}
      onPress={() => navigation.push('PlaceLocation', { placeName: place.fullName })}
    />
  );
}
