import { memo, type ComponentProps, type ReactNode } from 'react';
import { StyleSheet, Text, View, type TextStyle, type ViewStyle } from 'react-native';
import Animated from 'react-native-reanimated';

import {
  LABEL_GAP,
  LABEL_HEIGHT,
  MAX_LABEL_WIDTH,
  PIN_LABEL_FONT_SIZE,
  TOWN_LABEL_FONT_SIZE,
  type LabelSide,
  type MapPin,
  type NamedPoint,
} from '@/domain/layout/map/layOutLabels';
import type { Point } from '@/domain/model/geometry';
import { applyOpacity } from '@/theme/colors';
import { usePalette } from '@/theme/themes';
import { SERIF_FONT_FAMILY } from '@/theme/typography';

const HALO_WIDTH = 3;
const TOWN_DOT_SIZE = 4;
const MAX_REGULAR_TEXT_LENGTH = 4;

/** A transform that undoes the camera's scale, so that a marker keeps its size on the screen. */
export type MarkerStyle = ComponentProps<typeof Animated.View>['style'];

interface PinMarkerProps {
  readonly pin: MapPin;
  readonly labelSide: LabelSide | null;
  readonly isPressed: boolean;
  readonly markerStyle: MarkerStyle;
}

/** A gold disc, or a dashed ring where the location is approximate. */
export const PinMarker = memo(function PinMarker({
  pin,
  labelSide,
  isPressed,
  markerStyle,
}: PinMarkerProps): ReactNode {
  const palette = usePalette();
  const { point, name, text, diameter, isApproximate } = pin;
  const size = 2 * Math.round(diameter / 2 + HALO_WIDTH);
  const haloColor = applyOpacity(palette.gold, isPressed ? 0.8 : 0.25);
  const discStyle = isApproximate
    ? [styles.ring, { backgroundColor: palette.land, borderColor: palette.goldLine }]
    : { backgroundColor: palette.gold };
  return (
    <Animated.View
      testID="map-pin"
      style={[styles.marker, getFrame(point, size), { backgroundColor: haloColor }, markerStyle]}
    >
      <View style={[styles.disc, { borderRadius: size / 2 }, discStyle]}>
        {text === '' ? (
          <View
            style={[
              styles.centerDot,
              { backgroundColor: isApproximate ? palette.primary : palette.onGold },
            ]}
          />
        ) : (
          <Text
            allowFontScaling={false}
            style={[
              styles.count,
              text.length > MAX_REGULAR_TEXT_LENGTH && styles.longCount,
              { color: isApproximate ? palette.primary : palette.onGold },
            ]}
          >
            {text}
          </Text>
        )}
      </View>
      {labelSide && (
        <Text
          allowFontScaling={false}
          numberOfLines={1}
          style={[
            styles.label,
            styles.pinLabel,
            getLabelPosition(labelSide, size),
            { color: palette.onSurface, textShadowColor: palette.land },
          ]}
        >
          {name}
        </Text>
      )}
    </Animated.View>
  );
});

interface TownMarkerProps {
  readonly town: NamedPoint;
  readonly markerStyle: MarkerStyle;
}

export function TownMarker({ town, markerStyle }: TownMarkerProps): ReactNode {
  const { caption, land } = usePalette();
  return (
    <Animated.View
      style={[
        styles.marker,
        getFrame(town.point, TOWN_DOT_SIZE),
        { backgroundColor: caption },
        markerStyle,
      ]}
    >
      <Text
        allowFontScaling={false}
        numberOfLines={1}
        style={[styles.label, styles.townLabel, { color: caption, textShadowColor: land }]}
      >
        {town.name}
      </Text>
    </Animated.View>
  );
}

function getLabelPosition(side: LabelSide, markerSize: number): TextStyle {
  const offsetX = markerSize - HALO_WIDTH + LABEL_GAP;
  const offsetY = (markerSize + LABEL_HEIGHT) / 2 - HALO_WIDTH + 1;
  if (side === 'right') return { left: offsetX };
  if (side === 'left') return { right: offsetX, textAlign: 'right' };
  return {
    left: (markerSize - MAX_LABEL_WIDTH) / 2,
    textAlign: 'center',
    transform: [{ translateY: side === 'below' ? offsetY : -offsetY }],
  };
}

function getFrame({ x, y }: Point, size: number): ViewStyle {
  return {
    width: size,
    height: size,
    borderRadius: size / 2,
    marginLeft: x - size / 2,
    marginTop: y - size / 2,
  };
}

const styles = StyleSheet.create({
  marker: { position: 'absolute', left: '50%', top: '50%', pointerEvents: 'none' },
  disc: { position: 'absolute', inset: HALO_WIDTH, alignItems: 'center', justifyContent: 'center' },
  ring: { borderWidth: 1.5, borderStyle: 'dashed' },
  centerDot: { width: 6, height: 6, borderRadius: 3 },
  count: { width: 60, textAlign: 'center', fontSize: 12, lineHeight: 16, fontWeight: '700' },
  longCount: { fontSize: 10.5 },
  label: {
    position: 'absolute',
    top: '50%',
    width: MAX_LABEL_WIDTH,
    minWidth: MAX_LABEL_WIDTH,
    height: LABEL_HEIGHT,
    marginTop: -LABEL_HEIGHT / 2,
    lineHeight: LABEL_HEIGHT,
    // iOS draws no shadow without an offset.
    textShadowOffset: { width: 0, height: 0 },
    textShadowRadius: 3,
  },
  pinLabel: { fontFamily: SERIF_FONT_FAMILY, fontSize: PIN_LABEL_FONT_SIZE },
  townLabel: { left: LABEL_GAP, fontSize: TOWN_LABEL_FONT_SIZE },
});
