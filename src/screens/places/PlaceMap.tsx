import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SmallMap } from '@/components/map/SmallMap';
import { useMapAssets } from '@/components/map/useMapAssets';
import type { Place } from '@/domain/analysis/places/placeIndex';
import type { PersonScope } from '@/domain/analysis/scope/PersonScope';
import type { FamilyTree } from '@/domain/model/FamilyTree';
import { CARD_RADIUS, SCREEN_MARGIN } from '@/theme/metrics';

interface PlaceMapProps {
  readonly tree: FamilyTree;
  readonly place: Place;
  readonly scope: PersonScope;
}

/** Shows where `place` is. Absent when it is not located. */
export function PlaceMap({ tree, place, scope }: PlaceMapProps): ReactNode {
  const { t } = useTranslation('map');
  const state = useMapAssets(tree);
  const assets = state.status === 'done' ? state.result : null;
  const stops = useMemo(() => {
    const location = assets?.locations.getPlaceLocation(place);
    return location ? [{ name: place.name, location }] : [];
  }, [assets, place]);

  if (!assets || stops.length === 0) return null;
  const label = t('openPlaceMap', { name: place.name });
  return <SmallMap assets={assets} stops={stops} label={label} scope={scope} style={styles.map} />;
}

const styles = StyleSheet.create({
  map: {
    height: 104,
    marginHorizontal: SCREEN_MARGIN,
    marginVertical: 6,
    borderRadius: CARD_RADIUS,
  },
});
