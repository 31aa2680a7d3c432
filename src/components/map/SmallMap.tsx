import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { LifeStop } from '@/domain/analysis/map/listLifeStops';
import type { PersonScope } from '@/domain/analysis/scope/PersonScope';
import { layOutStops } from '@/domain/layout/map/layOutStops';
import { projectCoordinates } from '@/domain/layout/map/projection';
import { createBounds, type Size } from '@/domain/model/geometry';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';
import { usePalette } from '@/theme/themes';

import { MapContent } from './MapContent';
import type { MapAssets } from './useMapAssets';
import { Touchable } from '../Touchable';

interface SmallMapProps {
  readonly assets: MapAssets;
  /** Not empty. Memoise it. */
  readonly stops: readonly LifeStop[];
  readonly label: string;
  /** The scope in which the full map opens. */
  readonly scope?: PersonScope;
  /** Must give the map its height. */
  readonly style: StyleProp<ViewStyle>;
}

/** A still map of `stops`, which opens the full map on them. */
export function SmallMap({ assets, stops, label, scope, style }: SmallMapProps): ReactNode {
  const navigation = useAppNavigation();
  const backgroundColor = usePalette().sea;
  const [viewport, measureViewport] = useMeasuredSize();
  return (
    <View onLayout={measureViewport} style={[styles.map, { backgroundColor }, style]}>
      {viewport && <StopsDrawing assets={assets} stops={stops} viewport={viewport} />}
      {/* A sibling of the drawing, so that the town names are not part of the button's text. */}
      <Touchable
        aria-label={label}
        onPress={() =>
          navigation.push('Map', {
            points: stops.map(({ location }) => projectCoordinates(location)),
            scope,
          })
        }
        style={styles.button}
      />
    </View>
  );
}

interface StopsDrawingProps extends Pick<SmallMapProps, 'assets' | 'stops'> {
  readonly viewport: Size;
}

function StopsDrawing({ assets, stops, viewport }: StopsDrawingProps): ReactNode {
  const layout = useMemo(() => layOutStops(stops, viewport), [stops, viewport]);
  const { x, y, scale } = layout.pose;
  const region = useMemo(
    () =>
      createBounds({ x, y }, { width: viewport.width / scale, height: viewport.height / scale }),
    [x, y, scale, viewport],
  );
  const transform = [{ translateX: -x * scale }, { translateY: -y * scale }, { scale }];
  return (
    <View aria-hidden style={[styles.scene, { transform }]}>
      <MapContent
        {...layout}
        assets={assets}
        viewport={viewport}
        region={region}
        hasDashedArcs
        markerStyle={{ transform: [{ scale: 1 / scale }] }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  map: { overflow: 'hidden' },
  // The pressed colour tints the map.
  button: { position: 'absolute', inset: 0, opacity: 0.4 },
  scene: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
