import { useMemo, type ReactNode } from 'react';

import type { MapArc } from '@/domain/layout/map/createArc';
import { layOutLabels, type MapPin } from '@/domain/layout/map/layOutLabels';
import { listRegionTowns } from '@/domain/layout/map/listRegionTowns';
import type { MapPose } from '@/domain/layout/map/projection';
import { containsPoint, type Bounds, type Size } from '@/domain/model/geometry';

import { BaseMap } from './BaseMap';
import { PinMarker, TownMarker, type MarkerStyle } from './MapMarkers';
import type { MapAssets } from './useMapAssets';

/** More would hide the map. */
const MAX_DRAWN_ARC_COUNT = 60;

interface MapContentProps {
  readonly assets: MapAssets;
  readonly pose: MapPose;
  readonly viewport: Size;
  /** Only this area is drawn. Memoise it. */
  readonly region: Bounds;
  readonly pins: readonly MapPin[];
  /** The most important come first. */
  readonly arcs: readonly MapArc[];
  readonly hasDashedArcs?: boolean;
  readonly pressedPin?: MapPin | null;
  readonly markerStyle: MarkerStyle;
}

/** Everything on a map, in map units from the middle of the parent, which applies `pose`. */
export function MapContent({
  assets: { baseMap, locations },
  pose,
  viewport,
  region,
  pins,
  arcs,
  hasDashedArcs = false,
  pressedPin,
  markerStyle,
}: MapContentProps): ReactNode {
  const regionTowns = useMemo(
    () => listRegionTowns(locations.gazetteer, region),
    [locations, region],
  );
  const regionPins = pins.filter(({ point }) => containsPoint(region, point));
  const regionArcs = arcs
    .filter(({ start, end }) => containsPoint(region, start) || containsPoint(region, end))
    .slice(0, MAX_DRAWN_ARC_COUNT);
  const { sides, towns } = layOutLabels(regionPins, regionTowns, pose, viewport);
  return (
    <>
      <BaseMap
        baseMap={baseMap}
        region={region}
        scale={pose.scale}
        arcs={regionArcs}
        hasDashedArcs={hasDashedArcs}
      />
      {towns.map((town) => (
        <TownMarker key={`${town.point.x} ${town.point.y}`} town={town} markerStyle={markerStyle} />
      ))}
      {regionPins.map((pin, index) => (
        <PinMarker
          key={pin.key}
          pin={pin}
          labelSide={sides[index] ?? null}
          isPressed={pin === pressedPin}
          markerStyle={markerStyle}
        />
      ))}
    </>
  );
}
