import { memo, type ReactNode } from 'react';
import { Circle, Path, Svg } from 'react-native-svg';

import { usePalette } from '@/theme/themes';

const BRANCH_PATH =
  'M50 90V72C50 58 29 62 29 46M50 72C50 58 71 62 71 46M29 46C29 36 14 38 14 26' +
  'M29 46C29 34 38 30 38 16M71 46C71 34 62 30 62 16M71 46C71 36 86 38 86 26';

const CIRCLES = [
  { cx: 50, cy: 85, r: 10 },
  { cx: 29, cy: 48, r: 8 },
  { cx: 71, cy: 48, r: 8 },
  { cx: 14, cy: 25, r: 7 },
  { cx: 38, cy: 15, r: 7 },
  { cx: 62, cy: 15, r: 7 },
  { cx: 86, cy: 25, r: 7 },
];

interface LogoProps {
  readonly size: number;
}

/** Memoized, because it stands above a progress bar that renders at each report. */
export const Logo = memo(function Logo({ size }: LogoProps): ReactNode {
  const { gold } = usePalette();
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
      <Path d={BRANCH_PATH} fill="none" stroke={gold} strokeWidth={5} strokeLinecap="round" />
      {CIRCLES.map((circle) => (
        <Circle key={circle.cx} {...circle} fill={gold} />
      ))}
    </Svg>
  );
});
