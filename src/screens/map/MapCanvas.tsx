import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsLandscape } from '@/hooks/useIsLandscape';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';
import { applyOpacity } from '@/theme/colors';
import { usePalette } from '@/theme/themes';

import { MapViewport, type MapViewportProps } from './MapViewport';
import { PANEL_RADIUS } from './YearPanel';

/** Measures the room for the map, which its first pose depends on. */
export function MapCanvas(props: Omit<MapViewportProps, 'viewport'>): ReactNode {
  const { sea, background } = usePalette();
  const isLandscape = useIsLandscape();
  const [viewport, measureViewport] = useMeasuredSize();
  return (
    <View
      testID="map-canvas"
      style={[styles.canvas, !isLandscape && styles.belowPanel, { backgroundColor: sea }]}
      onLayout={measureViewport}
    >
      {viewport && <MapViewport {...props} viewport={viewport} />}
      <LinearGradient colors={[background, applyOpacity(background, 0)]} style={styles.fade} />
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1, overflow: 'hidden' },
  // The map shows behind the panel's round corners.
  belowPanel: { marginBottom: -PANEL_RADIUS },
  fade: { position: 'absolute', top: 0, width: '100%', height: 20, pointerEvents: 'none' },
});
