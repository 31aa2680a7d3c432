import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { applyOpacity, TINT_OPACITY } from '@/theme/colors';
import type { ColorRole } from '@/theme/palettes';
import { usePalette } from '@/theme/themes';

import { Icon, type IconName } from './Icon';

interface IconTileProps {
  readonly icon: IconName;
  readonly color?: ColorRole;
  readonly size?: number;
}

export function IconTile({ icon, color = 'primary', size = 40 }: IconTileProps): ReactNode {
  const palette = usePalette();
  const tileStyle = {
    width: size,
    height: size,
    borderRadius: size / 2,
    backgroundColor: applyOpacity(palette[color === 'primary' ? 'gold' : color], TINT_OPACITY),
  };
  return (
    <View style={[styles.tile, tileStyle]}>
      <Icon name={icon} size={size / 2} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
