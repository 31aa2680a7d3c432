import { arc } from 'd3-shape';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Circle, Path, Svg } from 'react-native-svg';

import type { ParentSetIndexes } from '@/domain/analysis/lineage/getFollowedParents';
import { collectAncestors } from '@/domain/layout/ancestors/collectAncestors';
import type { Person } from '@/domain/model/records';
import { formatShortName } from '@/i18n/format/formatNames';
import { usePalette } from '@/theme/themes';

/** One ring for each generation, from the parents outwards. */
const RING_OPACITIES = [0.95, 0.8, 0.66, 0.54, 0.44];
const UNKNOWN_OPACITY = 0.11;
const CENTER_RADIUS = 12;
const RING_WIDTH = 16;
const GAP = 2;
const SPAN_ANGLE = (220 / 180) * Math.PI;

const RADIUS = CENTER_RADIUS + RING_OPACITIES.length * (RING_WIDTH + GAP);
const HEIGHT = RADIUS * (1 - Math.cos(SPAN_ANGLE / 2));
const SEGMENTS = RING_OPACITIES.flatMap(createRing);

interface SmallFanProps {
  readonly person: Person;
  readonly parentSetIndexes: ParentSetIndexes;
  readonly width: number;
}

/** A fan without names, in which the known ancestors of `person` are gold. */
export const SmallFan = memo(function SmallFan({
  person,
  parentSetIndexes,
  width,
}: SmallFanProps): ReactNode {
  const { t } = useTranslation('home');
  const { gold } = usePalette();
  const ancestors = collectAncestors(person, RING_OPACITIES.length, parentSetIndexes);
  const label = t('family.fan', {
    name: formatShortName(person),
    count: ancestors.size - 1,
    total: SEGMENTS.length,
  });
  return (
    <View accessible role="img" aria-label={label} style={styles.fan}>
      <Svg
        width={width}
        height={(width * HEIGHT) / (2 * RADIUS)}
        viewBox={`${-RADIUS} ${-RADIUS} ${2 * RADIUS} ${HEIGHT}`}
      >
        <Circle r={CENTER_RADIUS} fill={gold} />
        {SEGMENTS.map(({ id, path, opacity }) => (
          <Path
            key={id}
            d={path}
            fill={gold}
            fillOpacity={ancestors.has(id) ? opacity : UNKNOWN_OPACITY}
          />
        ))}
      </Svg>
    </View>
  );
});

/** Each `id` is an Ahnentafel number. */
function createRing(
  opacity: number,
  ringIndex: number,
): { id: number; path: string; opacity: number }[] {
  const segmentCount = 2 ** (ringIndex + 1);
  const segmentAngle = SPAN_ANGLE / segmentCount;
  const outerRadius = CENTER_RADIUS + (ringIndex + 1) * (RING_WIDTH + GAP);
  const createPath = arc().padRadius(RADIUS).cornerRadius(1);
  return Array.from({ length: segmentCount }, (_, index) => {
    const startAngle = index * segmentAngle - SPAN_ANGLE / 2;
    const sector = {
      innerRadius: outerRadius - RING_WIDTH,
      outerRadius,
      startAngle,
      endAngle: startAngle + segmentAngle,
      padAngle: GAP / RADIUS,
    };
    return { id: segmentCount + index, path: createPath(sector) ?? '', opacity };
  });
}

const styles = StyleSheet.create({
  fan: { alignSelf: 'center' },
});
