import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { MapAssets } from '@/components/map/useMapAssets';
import { TaskResult } from '@/components/TaskResult';
import { ALL_YEARS, type MapData } from '@/domain/analysis/map/loadMapData';
import { loadMapPeriod } from '@/domain/analysis/map/loadMapPeriod';
import type { PersonScope } from '@/domain/analysis/scope/PersonScope';
import type { SiteCluster } from '@/domain/layout/map/layOutSites';
import type { FamilyTree } from '@/domain/model/FamilyTree';
import type { Point } from '@/domain/model/geometry';
import { useChunkedTask } from '@/hooks/useChunkedTask';
import { useIsLandscape } from '@/hooks/useIsLandscape';

import { ClusterSheet } from './ClusterSheet';
import { MapCanvas } from './MapCanvas';
import { MapList } from './MapList';
import { useLatestResult } from './useLatestResult';
import { YearPanel } from './YearPanel';

interface MapOverTimeProps {
  readonly tree: FamilyTree;
  readonly assets: MapAssets;
  readonly data: MapData;
  readonly scope: PersonScope;
  readonly hasMoves: boolean;
  readonly isList: boolean;
  readonly initialPoints?: readonly Point[];
}

/** The map or the list of `data`, with the panel that chooses the last year shown. */
export function MapOverTime({
  tree,
  assets,
  data,
  scope,
  hasMoves,
  isList,
  initialPoints,
}: MapOverTimeProps): ReactNode {
  const { t } = useTranslation('map');
  const isLandscape = useIsLandscape();
  const [endYear, setEndYear] = useState(ALL_YEARS);
  const [openCluster, setOpenCluster] = useState<SiteCluster | null>(null);
  const state = useChunkedTask(
    useCallback(() => loadMapPeriod(data, endYear, hasMoves), [data, endYear, hasMoves]),
  );
  const period = useLatestResult(state);

  if (!period) {
    return (
      <TaskResult state={state} progressLabel={t('locating')}>
        {() => null}
      </TaskResult>
    );
  }
  return (
    <View style={[styles.fill, isLandscape && styles.row]}>
      {/* The map stays mounted behind the list, so that it keeps its camera. */}
      <View style={isList ? styles.hidden : styles.fill}>
        <MapCanvas
          assets={assets}
          period={period}
          allSites={data.sites}
          initialPoints={initialPoints}
          onOpenCluster={setOpenCluster}
        />
      </View>
      {isList && (
        <View style={styles.fill}>
          <MapList period={period} scope={scope} />
        </View>
      )}
      <YearPanel
        data={data}
        period={period}
        endYear={endYear}
        isLoading={state.status === 'running'}
        unplacedCount={assets.locations.unplacedPlaces.length}
        onChange={setEndYear}
      />
      {openCluster && (
        <ClusterSheet
          tree={tree}
          cluster={openCluster}
          scope={scope}
          onDismiss={() => setOpenCluster(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  hidden: { display: 'none' },
  row: { flexDirection: 'row' },
});
