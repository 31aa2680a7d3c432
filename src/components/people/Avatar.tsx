import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import type { Photo } from '@/domain/analysis/photos/readPortraits';
import type { Person } from '@/domain/model/records';
import { CAMEO_PATHS, CAMEO_SIZE, getCameoColors } from '@/theme/cameos';
import { mixColors, SEX_COLOR_ROLES } from '@/theme/colors';
import { usePalette } from '@/theme/themes';

import { FirstDecodablePhoto } from '../photos/FirstDecodablePhoto';

const MIN_SIZE_FOR_STRONG_RING = 64;

/** `widthRatio` is a fraction of the avatar's size, and `colorRatio` one of the sex colour. */
const RINGS = {
  strong: { widthRatio: 1 / 30, colorRatio: 1 },
  soft: { widthRatio: 1 / 40, colorRatio: 0.45 },
};

export interface AvatarProps {
  readonly person: Pick<Person, 'sex'>;
  readonly photos?: readonly Photo[];
  readonly size?: number;
  /** By default, it is strong around a photo and around a large cameo. */
  readonly ring?: keyof typeof RINGS;
}

/** A ring around one of `photos` or a cameo. A person of the open file gets `PersonAvatar`. */
export function Avatar({
  person: { sex },
  photos = [],
  size = 40,
  ring = photos.length > 0 || size >= MIN_SIZE_FOR_STRONG_RING ? 'strong' : 'soft',
}: AvatarProps): ReactNode {
  const palette = usePalette();
  const colors = getCameoColors(sex, palette);
  const { widthRatio, colorRatio } = RINGS[ring];
  const circleStyle = {
    width: size,
    height: size,
    borderRadius: size / 2,
    borderWidth: size * widthRatio,
    borderColor: mixColors(palette[SEX_COLOR_ROLES[sex]], palette.surface, colorRatio),
    backgroundColor: colors.background,
  };
  const cameoSize = Math.ceil(size - 2 * circleStyle.borderWidth);
  const cameo = (
    <Svg
      testID="cameo"
      width={cameoSize}
      height={cameoSize}
      viewBox={`0 0 ${CAMEO_SIZE} ${CAMEO_SIZE}`}
    >
      <Path d={CAMEO_PATHS[sex]} fill={colors.figure} />
    </Svg>
  );
  return (
    <View style={[styles.circle, circleStyle]} aria-hidden>
      <FirstDecodablePhoto photos={photos} size={{ width: size, height: size }} fallback={cameo} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    pointerEvents: 'none',
  },
});
