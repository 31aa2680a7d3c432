import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import type { NodeTag } from '@/domain/layout/familyChart/FamilyChart';
import { TAG_HEIGHT } from '@/domain/layout/familyChart/nodeGeometry';
import { usePalette } from '@/theme/themes';

import { formatNodeTag } from './formatNodeTag';

const FONT_SIZE = 10;
const PADDING = 6;

interface TagPillProps {
  readonly tag: NodeTag;
  readonly resolution?: number;
  readonly isPressed?: boolean;
}

/** "You" is filled with gold, and the one tag that is a button has a border. */
export function TagPill({ tag, resolution = 1, isPressed = false }: TagPillProps): ReactNode {
  const palette = usePalette();
  const isGold = tag.kind === 'homePerson' || isPressed;
  const pillStyle = {
    height: TAG_HEIGHT * resolution,
    paddingHorizontal: PADDING * resolution,
    borderRadius: (TAG_HEIGHT / 2) * resolution,
    borderWidth: tag.kind === 'otherParents' ? resolution : 0,
    borderColor: palette.goldLine,
    backgroundColor: isGold ? palette.gold : palette.primaryContainer,
  };
  const textStyle = {
    color: isGold ? palette.onGold : palette.primary,
    fontSize: FONT_SIZE * resolution,
    lineHeight: (TAG_HEIGHT - 2) * resolution,
  };
  return (
    <View aria-hidden style={[styles.pill, pillStyle]}>
      <Text allowFontScaling={false} numberOfLines={1} style={[styles.text, textStyle]}>
        {formatNodeTag(tag)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: { justifyContent: 'center', maxWidth: '100%' },
  text: { fontWeight: '700' },
});
