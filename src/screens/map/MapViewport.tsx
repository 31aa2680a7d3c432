import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, useCompetingGestures, useTapGesture } from 'react-native-gesture-handler';
import { useAnimatedStyle } from 'react-native-reanimated';

import { convertFromViewport, zoomPose, type CameraPose } from '@/components/canvas/cameraPose';
import { getMountedRegion } from '@/components/canvas/mountedRegion';
import { SceneView } from '@/components/canvas/SceneView';
import { useCamera } from '@/components/canvas/useCamera';
import { ZoomControl } from '@/components/canvas/ZoomControl';
import { MapContent } from '@/components/map/MapContent';
import type { MapAssets } from '@/components/map/useMapAssets';
import { isApproximate } from '@/domain/analysis/locations/PlaceLocation';
import type { MapSite } from '@/domain/analysis/map/loadMapData';
import type { MapPeriod } from '@/domain/analysis/map/loadMapPeriod';
import { findNearest } from '@/domain/layout/map/clusterPoints';
import type { MapPin } from '@/domain/layout/map/layOutLabels';
import { getClusterDiameter, layOutSites, type SiteCluster } from '@/domain/layout/map/layOutSites';
import { listCorePoints } from '@/domain/layout/map/listCorePoints';
import {
  fitPoints,
  MIN_MAP_SCALE,
  projectCoordinates,
  WORLD_BOUNDS,
} from '@/domain/layout/map/projection';
import { ORIGIN, type Point, type Size } from '@/domain/model/geometry';
import { useChunkedTask } from '@/hooks/useChunkedTask';
import { formatNumber } from '@/i18n/format/formatText';

import { useLatestResult } from './useLatestResult';
import { PANEL_RADIUS } from './YearPanel';

/** Smaller than a chart's, because bitmaps fill the whole region. */
const REGION_FACTORS = { size: 1.5, lookahead: 1.1 };
const CAMERA_CONTENT = {
  bounds: WORLD_BOUNDS,
  anchors: [],
  minScale: MIN_MAP_SCALE,
  regionFactors: REGION_FACTORS,
};
/** A fraction of the viewport's shorter side. */
const FIT_MARGIN_RATIO = 0.2;
const MAX_FIT_SCALE = 0.6;
const TAP_RADIUS = 28;
const MAX_TOUCH_DISTANCE = 12;

export interface MapViewportProps {
  readonly assets: MapAssets;
  readonly period: MapPeriod;
  readonly viewport: Size;
  /** The sites of all years. */
  readonly allSites: readonly MapSite[];
  /** What is shown at first. The default is the core of `allSites`. */
  readonly initialPoints?: readonly Point[];
  readonly onOpenCluster: (cluster: SiteCluster) => void;
}

interface ClusterPin extends MapPin {
  readonly cluster: SiteCluster;
}

/** The map under the camera, with pan, pinch, a tap on a pin, and the zoom buttons. */
export function MapViewport({
  assets,
  period,
  viewport,
  allSites,
  initialPoints,
  onOpenCluster,
}: MapViewportProps): ReactNode {
  const { t } = useTranslation('map');
  const fitPose = (points: readonly Point[]): CameraPose =>
    fitPoints(
      points,
      viewport,
      FIT_MARGIN_RATIO * Math.min(viewport.width, viewport.height),
      MAX_FIT_SCALE,
    );
  const [initialPose] = useState(() => fitPose(initialPoints ?? listCorePoints(allSites)));
  const camera = useCamera(initialPose, viewport, CAMERA_CONTENT);
  const pose = camera.renderedPose;
  const region = useMemo(() => getMountedRegion(pose, viewport, REGION_FACTORS), [pose, viewport]);
  const animatedScale = camera.animatedPose.scale;
  const markerStyle = useAnimatedStyle(() => ({ transform: [{ scale: 1 / animatedScale.get() }] }));

  const layout = useLatestResult(
    useChunkedTask(
      useCallback(
        () => layOutSites(period.sites, period.moves ?? [], pose.scale),
        [period, pose.scale],
      ),
    ),
  );
  const pins = useMemo(() => layout?.clusters.map(createPin) ?? [], [layout]);

  const [pressedPin, setPressedPin] = useState<ClusterPin | null>(null);
  function findPinAt(viewportPoint: Point): ClusterPin | null {
    const currentPose = camera.getPose();
    const target = convertFromViewport(viewportPoint, currentPose, viewport);
    return findNearest(pins, ({ point }) => point, target, TAP_RADIUS / currentPose.scale);
  }
  const tap = useTapGesture({
    testID: 'map-tap',
    disableReanimated: true,
    maxDistance: MAX_TOUCH_DISTANCE,
    onBegin: (event) => setPressedPin(findPinAt(event)),
    onActivate: (event) => {
      const pin = findPinAt(event);
      if (pin) onOpenCluster(pin.cluster);
    },
    onFinalize: () => setPressedPin(null),
  });
  const gesture = useCompetingGestures(camera.gesture, tap);

  function showAllSites(): void {
    camera.moveTo(fitPose(allSites.map(({ location }) => projectCoordinates(location))), true);
  }

  function zoomTo(targetScale: number): void {
    const currentPose = camera.getPose();
    camera.moveTo(zoomPose(currentPose, targetScale, currentPose, MIN_MAP_SCALE), true);
  }

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View
          testID="map-viewport"
          accessible
          role="img"
          aria-label={t('description', { count: period.sites.length })}
          collapsable={false}
          style={styles.viewport}
        >
          <View aria-hidden style={styles.viewport}>
            <SceneView
              origin={ORIGIN}
              bounds={WORLD_BOUNDS}
              pose={camera.animatedPose}
              fadesIn={false}
              isExiting={false}
            >
              <MapContent
                {...{ assets, pose, viewport, region, pins, pressedPin, markerStyle }}
                arcs={layout?.arcs ?? []}
              />
            </SceneView>
          </View>
        </View>
      </GestureDetector>
      <View style={styles.controls}>
        <ZoomControl
          scale={pose.scale}
          minScale={MIN_MAP_SCALE}
          centerIcon="scan-outline"
          centerLabel={t('showAll')}
          onZoom={zoomTo}
          onCenter={showAllSites}
        />
      </View>
    </>
  );
}

function createPin(cluster: SiteCluster): ClusterPin {
  const { place, location } = cluster.mainSite;
  return {
    cluster,
    key: place.key,
    point: cluster.point,
    name: place.name,
    text: formatNumber(cluster.personCount),
    diameter: getClusterDiameter(cluster),
    isApproximate: isApproximate(location),
  };
}

const styles = StyleSheet.create({
  viewport: { flex: 1 },
  controls: { position: 'absolute', left: 12, bottom: PANEL_RADIUS + 12 },
});
