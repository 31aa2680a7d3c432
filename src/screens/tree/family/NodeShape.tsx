import { useId, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Defs, G, LinearGradient, Path, Rect, Stop, Svg } from 'react-native-svg';

import { NODE_SIZE, type FamilyNode } from '@/domain/layout/familyChart/FamilyChart';
import { createBounds, expandBounds, getSize, ORIGIN } from '@/domain/model/geometry';
import {
  FOCUS_OUTLINE_OFFSET,
  FOCUS_OUTLINE_WIDTH,
  NODE_RADIUS,
  NODE_TINT_OPACITIES,
} from '@/theme/chartStyles';
import { SEX_COLOR_ROLES } from '@/theme/colors';
import { usePalette } from '@/theme/themes';

import { getSvgFrame } from '../canvas/ChartItem';

const PRESSED_TINT_OPACITIES = { top: 0.42, bottom: 0.26 };
/** Room for the focus outline and the markers. */
const SHAPE_MARGIN = 8;

const NODE_BOUNDS = createBounds(ORIGIN, NODE_SIZE);
const OUTLINE_BOUNDS = expandBounds(NODE_BOUNDS, FOCUS_OUTLINE_OFFSET);
const SHAPE_BOUNDS = expandBounds(NODE_BOUNDS, SHAPE_MARGIN);

interface NodeShapeProps {
  readonly node: FamilyNode;
  readonly resolution: number;
  readonly isPressed: boolean;
}

/** A node's border and fading tint in the colour of its sex, with its outline and markers. */
export function NodeShape({ node, resolution, isPressed }: NodeShapeProps): ReactNode {
  const palette = usePalette();
  const gradientId = useId();
  const tintOpacities = isPressed ? PRESSED_TINT_OPACITIES : NODE_TINT_OPACITIES;
  const color = palette[SEX_COLOR_ROLES[node.person.sex]];
  return (
    <Svg
      aria-hidden
      {...getSvgFrame(SHAPE_BOUNDS, resolution)}
      style={[styles.shape, { margin: -SHAPE_MARGIN * resolution }]}
    >
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={color} stopOpacity={tintOpacities.top} />
          <Stop offset={1} stopColor={color} stopOpacity={tintOpacities.bottom} />
        </LinearGradient>
      </Defs>
      <Rect
        x={NODE_BOUNDS.left}
        y={NODE_BOUNDS.top}
        {...NODE_SIZE}
        rx={NODE_RADIUS}
        fill={`url(#${gradientId})`}
        stroke={color}
      />
      {node.relation === null && (
        <Rect
          testID="focus-outline"
          x={OUTLINE_BOUNDS.left}
          y={OUTLINE_BOUNDS.top}
          {...getSize(OUTLINE_BOUNDS)}
          rx={NODE_RADIUS + FOCUS_OUTLINE_OFFSET}
          fill="none"
          stroke={palette.primary}
          strokeWidth={FOCUS_OUTLINE_WIDTH}
        />
      )}
      {node.hasHiddenParents && (
        <G transform={`translate(0 ${NODE_BOUNDS.top})`}>
          <MoreRelativesMarker color={color} />
        </G>
      )}
      {node.hasHiddenChildren && (
        <G transform={`translate(0 ${NODE_BOUNDS.bottom}) scale(1 -1)`}>
          <MoreRelativesMarker color={color} />
        </G>
      )}
    </Svg>
  );
}

/** A tab with an upward chevron, 20 wide and 7 high, that stands on the origin. */
export function MoreRelativesMarker({ color }: { readonly color: string }): ReactNode {
  const palette = usePalette();
  return (
    <>
      <Path d="M-10,0Q-9,-7 -3,-7H3Q9,-7 10,0Z" fill={color} />
      <Path
        d="M-3,-1.7L0,-4.5L3,-1.7"
        fill="none"
        stroke={palette.background}
        strokeWidth={1.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </>
  );
}

const styles = StyleSheet.create({
  shape: { position: 'absolute', left: 0, top: 0 },
});
