import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import type { Photo } from '@/domain/analysis/photos/readPersonPhotos';
import { getInitials } from '@/domain/model/getInitials';
import type { Person } from '@/domain/model/records';
import { applyOpacity, SEX_COLOR_ROLES, TEXT_TINT_OPACITY } from '@/theme/colors';
import { usePalette } from '@/theme/themes';
import { SERIF_FONT_FAMILY } from '@/theme/typography';

import { PhotoImage } from '../photos/PhotoImage';

const MIN_SIZE_FOR_THICK_RING = 64;

interface AvatarProps {
  readonly person: Pick<Person, 'fullName' | 'givenName' | 'surname' | 'sex'>;
  readonly photo?: Photo | null;
  readonly size?: number;
}

/** A ring around `photo` or the initials. A person of the open file gets `PersonAvatar`. */
export function Avatar({ person, photo, size = 40 }: AvatarProps): ReactNode {
  const palette = usePalette();
  const color = palette[SEX_COLOR_ROLES[person.sex]];
  // The grey of an unknown sex has too little contrast on its own tint.
  const textColor = person.sex === 'U' ? palette.onSurfaceVariant : color;
  const circleStyle = {
    width: size,
    height: size,
    borderRadius: size / 2,
    borderWidth: size >= MIN_SIZE_FOR_THICK_RING ? 2 : 1,
    borderColor: color,
    backgroundColor: palette.surface,
  };
  const initials = (
    <View style={[styles.tint, { backgroundColor: applyOpacity(color, TEXT_TINT_OPACITY) }]}>
      <Text
        allowFontScaling={false}
        style={[styles.initials, { color: textColor, fontSize: size * 0.38 }]}
      >
        {getInitials(person) || '?'}
      </Text>
    </View>
  );
  return (
    <View style={[styles.circle, circleStyle]} aria-hidden>
      {photo ? (
        <PhotoImage photo={photo} size={{ width: size, height: size }} fallback={initials} />
      ) : (
        initials
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  tint: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  initials: { fontFamily: SERIF_FONT_FAMILY },
});
