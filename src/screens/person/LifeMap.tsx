import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { SmallMap } from '@/components/map/SmallMap';
import { useMapAssets } from '@/components/map/useMapAssets';
import { listLifeStops } from '@/domain/analysis/map/listLifeStops';
import type { FamilyTree } from '@/domain/model/FamilyTree';
import type { Person } from '@/domain/model/records';
import { joinDetails } from '@/i18n/format/formatText';
import { usePalette } from '@/theme/themes';

interface LifeMapProps {
  readonly tree: FamilyTree;
  readonly person: Person;
}

/** The numbered stops of a life, at the top of its card. Absent when none is located. */
export function LifeMap({ tree, person }: LifeMapProps): ReactNode {
  const { t } = useTranslation('map');
  const backgroundColor = usePalette().sea;
  const state = useMapAssets(tree);
  const assets = state.status === 'done' ? state.result : null;
  const stops = useMemo(
    () => (assets ? listLifeStops(person, assets.locations) : []),
    [assets, person],
  );

  // Most places can be located, so reserving the space keeps the events from shifting.
  if (state.status === 'running') {
    return (
      <View style={[styles.map, styles.placeholder, { backgroundColor }]}>
        <Icon name="map-outline" size={32} color="outline" />
      </View>
    );
  }
  if (!assets || stops.length === 0) return null;
  const label = t('openLifeMap', { stops: joinDetails(stops.map(({ name }) => name)) });
  return <SmallMap assets={assets} stops={stops} label={label} style={styles.map} />;
}

const styles = StyleSheet.create({
  map: { height: 168, marginTop: -4, marginBottom: 4 },
  placeholder: { alignItems: 'center', justifyContent: 'center' },
});
