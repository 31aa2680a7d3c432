import type { ReactNode } from 'react';
import { Path, Svg } from 'react-native-svg';

import type { TreeViewKind } from '@/storage/treeOptions';
import { mixColors } from '@/theme/colors';
import { usePalette } from '@/theme/themes';

const SIZE = { width: 64, height: 52 };
const FILL_COLOR_RATIO = 0.18;

/** SVG path data of the people, and of the lines that are drawn over them. */
const PICTOGRAMS: Readonly<Record<TreeViewKind, { shapes: string[]; lines: string }>> = {
  family: {
    shapes: [
      createBox(14, 3, 14, 10),
      createBox(36, 3, 14, 10),
      createBox(25, 20, 14, 10),
      createBox(6, 39, 14, 10),
      createBox(25, 39, 14, 10),
      createBox(44, 39, 14, 10),
    ],
    lines: 'M28 8H36M32 8V20M32 30V39M13 39V35H51V39',
  },
  pedigree: {
    shapes: [
      createBox(2, 21, 16, 10),
      createBox(25, 9, 15, 9),
      createBox(25, 34, 15, 9),
      ...[3, 16, 28, 41].map((top) => createBox(47, top, 15, 8)),
    ],
    lines: 'M18 26H21M25 13.5H21V38.5H25M40 13.5H43M47 7H43V20H47M40 38.5H43M47 32H43V45H47',
  },
  fan: {
    shapes: ['M3 42A29 29 0 0 1 61 42Z'],
    lines:
      'M13 42A19 19 0 0 1 51 42M23 42A9 9 0 0 1 41 42M32 33V13M18.6 28.6L11.5 21.5M45.4 28.6L52.5 21.5',
  },
  descendants: {
    shapes: [
      createBox(8, 3, 34, 8),
      createBox(18, 16, 32, 8),
      createBox(28, 28, 30, 8),
      createBox(18, 41, 32, 8),
    ],
    lines: 'M12 11V45H18M12 20H18M22 24V32H28',
  },
  fatherLine: {
    shapes: [3, 21, 39].map((top) => createBox(18, top, 28, 10)),
    lines: 'M32 13V21M32 31V39',
  },
  motherLine: {
    shapes: [3, 21, 39].map((top) => createBox(27, top, 10, 10, 5)),
    lines: 'M32 13V21M32 31V39',
  },
};

interface ViewPictogramProps {
  readonly kind: TreeViewKind;
  readonly isSelected: boolean;
}

export function ViewPictogram({ kind, isSelected }: ViewPictogramProps): ReactNode {
  const palette = usePalette();
  const { shapes, lines } = PICTOGRAMS[kind];
  const stroke = isSelected ? palette.primary : palette.onSurfaceVariant;
  const background = isSelected ? palette.primaryContainer : palette.surface;
  const fill = mixColors(stroke, background, FILL_COLOR_RATIO);
  return (
    <Svg aria-hidden {...SIZE}>
      <Path d={shapes.join('')} fill={fill} stroke={stroke} strokeWidth={1.4} />
      <Path d={lines} fill="none" stroke={stroke} strokeWidth={1.4} strokeLinejoin="round" />
    </Svg>
  );
}

function createBox(left: number, top: number, width: number, height: number, radius = 3): string {
  const arc = `a${radius} ${radius} 0 0 1`;
  const innerWidth = width - 2 * radius;
  const innerHeight = height - 2 * radius;
  return [
    `M${left + radius} ${top}h${innerWidth}${arc} ${radius} ${radius}`,
    `v${innerHeight}${arc} ${-radius} ${radius}`,
    `h${-innerWidth}${arc} ${-radius} ${-radius}`,
    `v${-innerHeight}${arc} ${radius} ${-radius}Z`,
  ].join('');
}
