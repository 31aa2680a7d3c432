import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { PersonAvatar } from '@/components/people/PersonAvatar';
import { Touchable } from '@/components/Touchable';
import type { PathNode } from '@/domain/layout/relationshipPath/RelationshipPath';
import { getSize } from '@/domain/model/geometry';
import { useOpenPerson } from '@/hooks/useAppNavigation';
import { formatLifeSpan } from '@/i18n/format/formatLifeSpan';
import { formatCompactRelationshipLabel } from '@/i18n/format/formatRelationship';
import { formatPersonName, joinDetails } from '@/i18n/format/formatText';
import { getNodeColors } from '@/theme/chartStyles';
import { CARD_RADIUS, MAX_CONTROL_FONT_SCALE } from '@/theme/metrics';
import { usePalette } from '@/theme/themes';

const RING_OFFSET = 3;
const PORTRAIT_SIZE = 38;
const NODE_PADDING = 6;
const CAPTION_LINE_HEIGHT = 14;
/** Fits a portrait, two lines of name, and the years. */
const HEIGHT_WITHOUT_LABEL = 100;
const MIN_LABEL_LINE_COUNT = 2;
/** The average for a caption, including the space that wrapping leaves at the end of a line. */
const CHARACTER_WIDTH = 8;

interface PathNodeViewProps {
  readonly node: PathNode;
}

export function PathNodeView({ node }: PathNodeViewProps): ReactNode {
  const { t } = useTranslation('relationship');
  const palette = usePalette();
  const openPerson = useOpenPerson();
  const { person, relationship, isEndpoint, bounds } = node;
  const frame = { left: bounds.left, top: bounds.top, ...getSize(bounds) };

  if (!person) {
    return (
      <View style={[styles.node, frame]}>
        <View style={[styles.content, styles.unrecorded, { borderColor: palette.outline }]}>
          <AppText variant="caption" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE} align="center">
            {t('path.unrecordedParents')}
          </AppText>
        </View>
      </View>
    );
  }

  const colors = getNodeColors(person.sex, palette);
  const name = formatPersonName(person);
  const lifeSpan = formatLifeSpan(person);
  const label = relationship && formatCompactRelationshipLabel(relationship);
  const captionProps = {
    align: 'center',
    maxFontSizeMultiplier: MAX_CONTROL_FONT_SCALE,
    style: styles.caption,
  } as const;
  return (
    <Touchable
      aria-label={joinDetails([name, lifeSpan, label])}
      onPress={() => openPerson(person)}
      style={[styles.node, frame]}
    >
      {isEndpoint && <View style={[styles.ring, { borderColor: palette.primary }]} />}
      <LinearGradient colors={colors.fill} style={[styles.content, { borderColor: colors.border }]}>
        <PersonAvatar person={person} size={PORTRAIT_SIZE} />
        <AppText
          variant="label"
          align="center"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          style={styles.name}
        >
          {name}
        </AppText>
        {lifeSpan !== '' && (
          <AppText numberOfLines={1} {...captionProps}>
            {lifeSpan}
          </AppText>
        )}
        {label !== null && (
          <AppText color="primary" {...captionProps}>
            {label}
          </AppText>
        )}
      </LinearGradient>
    </Touchable>
  );
}

/** Estimates the height at which each of `nodes` shows its whole relationship. */
export function estimateNodeHeight(nodes: readonly PathNode[], fontScale: number): number {
  const scale = Math.min(Math.max(fontScale, 1), MAX_CONTROL_FONT_SCALE);
  const lineCounts = nodes.map(({ relationship, bounds }) => {
    const label = relationship ? formatCompactRelationshipLabel(relationship) : '';
    const lineWidth = getSize(bounds).width - 2 * NODE_PADDING;
    return Math.ceil((label.length * CHARACTER_WIDTH * scale) / lineWidth);
  });
  const lineCount = Math.max(MIN_LABEL_LINE_COUNT, ...lineCounts);
  return (HEIGHT_WITHOUT_LABEL + lineCount * CAPTION_LINE_HEIGHT) * scale;
}

const styles = StyleSheet.create({
  node: { position: 'absolute', borderRadius: CARD_RADIUS },
  content: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: NODE_PADDING,
    borderWidth: 1,
    borderRadius: CARD_RADIUS,
  },
  unrecorded: { borderStyle: 'dashed' },
  ring: {
    position: 'absolute',
    inset: -RING_OFFSET,
    borderWidth: 2,
    borderRadius: CARD_RADIUS + RING_OFFSET,
  },
  name: { marginTop: 3, lineHeight: 17 },
  caption: { marginTop: 1, fontSize: 12, lineHeight: CAPTION_LINE_HEIGHT },
});
