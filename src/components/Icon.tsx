import Ionicons from '@expo/vector-icons/Ionicons';
import { memo, type ReactNode } from 'react';

import type { ColorRole } from '@/theme/palettes';
import { usePalette } from '@/theme/themes';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  readonly name: IconName;
  readonly size?: number;
  readonly color?: ColorRole;
}

/** A decorative icon, hidden from screen readers. */
export const Icon = memo(function Icon({
  name,
  size = 20,
  color = 'primary',
}: IconProps): ReactNode {
  const palette = usePalette();
  return <Ionicons name={name} size={size} color={palette[color]} aria-hidden />;
});

/** Returns the `icon` prop for a Paper component, which chooses the size and the colour. */
export function createPaperIcon(
  name: IconName,
): (props: { size: number; color: string }) => ReactNode {
  return function renderIcon({ size, color }): ReactNode {
    return <Ionicons name={name} size={size} color={color} aria-hidden />;
  };
}
