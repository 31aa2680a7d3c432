import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { getInitials } from '@/domain/model/getInitials';
import type { Person } from '@/domain/model/records';
import { useAvatarPhoto } from '@/hooks/usePersonPhotos';
import { applyOpacity, SEX_COLOR_ROLES, TINT_OPACITY } from '@/theme/colors';
import { usePalette } from '@/theme/themes';
import { SERIF_FONT_FAMILY } from '@/theme/typography';

import { PhotoImage } from './photos/PhotoImage';

const MIN_SIZE_FOR_THICK_RING = 64;

interface PersonAvatarProps {
  readonly person: Person;
  readonly size?: number;
}

export function PersonAvatar({ person, size = 40 }: PersonAvatarProps): ReactNode {
  const color = usePalette()[SEX_COLOR_ROLES[person.sex]];
  const photo = useAvatarPhoto(person);
  const circleStyle = {
    width: size,
    height: size,
    borderRadius: size / 2,
    borderWidth: size >= MIN_SIZE_FOR_THICK_RING ? 2 : 1,
    borderColor: color,
    backgroundColor: applyOpacity(color, TINT_OPACITY),
  };
  const initials = (
    <Text allowFontScaling={false} style={[styles.initials, { color, fontSize: size * 0.38 }]}>
      {getInitials(person) || '?'}
    </Text>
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
  initials: { fontFamily: SERIF_FONT_FAMILY },
});
