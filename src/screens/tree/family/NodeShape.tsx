import { useId, type ReactNode } from 'react';
import { Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { NODE_SIZE, type FamilyNode } from '@/domain/layout/familyChart/FamilyChart';
import { createBounds, expandBounds, getSize } from '@/domain/layout/geometry';
import { FOCUS_OUTLINE_OFFSET, FOCUS_OUTLINE_WIDTH, NODE_RADIUS } from '@/theme/chartStyles';
import { SEX_COLOR_ROLES } from '@/theme/colors';
import { usePalette } from '@/theme/themes';

import { ChartShape } from '../canvas/ChartItem';

/** Room for the focus outline and the markers. */
const SHAPE_MARGIN = 8;

interface NodeShapeProps {
  readonly node: FamilyNode;
  readonly resolution: number;
  readonly isPressed: boolean;
}

/** A node's border and fading tint in the colour of its sex, with its outline and markers. */
export function NodeShape({ node, resolution, isPressed }: NodeShapeProps): ReactNode {
  const palette = usePalette();
  const gradientId = useId();
  const color = palette[SEX_COLOR_ROLES[node.person.sex]];
  const bounds = createBounds(node.center, NODE_SIZE);
  const outlineBounds = expandBounds(bounds, FOCUS_OUTLINE_OFFSET);
  return (
    <ChartShape bounds={expandBounds(bounds, SHAPE_MARGIN)} resolution={resolution}>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={color} stopOpacity={isPressed ? 0.42 : 0.24} />
          <Stop offset={1} stopColor={color} stopOpacity={isPressed ? 0.26 : 0.07} />
        </LinearGradient>
      </Defs>
      <Rect
        x={bounds.left}
        y={bounds.top}
        {...NODE_SIZE}
        rx={NODE_RADIUS}
        fill={`url(#${gradientId})`}
        stroke={color}
      />
      {node.relation === null && (
        <Rect
          testID="focus-outline"
          x={outlineBounds.left}
          y={outlineBounds.top}
          {...getSize(outlineBounds)}
          rx={NODE_RADIUS + FOCUS_OUTLINE_OFFSET}
          fill="none"
          stroke={palette.primary}
          strokeWidth={FOCUS_OUTLINE_WIDTH}
        />
      )}
      {node.hasHiddenParents && (
        <G transform={`translate(${node.center.x} ${bounds.top})`}>
          <MoreRelativesMarker color={color} />
        </G>
      )}
      {node.hasHiddenChildren && (
        <G transform={`translate(${node.center.x} ${bounds.bottom}) scale(1 -1)`}>
          <MoreRelativesMarker color={color} />
        </G>
      )}
    </ChartShape>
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
