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
import { FOCUS_OUTLINE_WIDTH, getNodeColors } from '@/theme/chartStyles';
import { CARD_RADIUS, MAX_CONTROL_FONT_SCALE } from '@/theme/metrics';
import { usePalette } from '@/theme/themes';

const PORTRAIT_SIZE = 46;
const NODE_PADDING = 6;
const NAME_LINE_HEIGHT = 18;
const CAPTION_LINE_HEIGHT = 15;
const MAX_NAME_LINE_COUNT = 2;
/** Averages, including the space that wrapping leaves at the end of a line. */
const NAME_CHARACTER_WIDTH = 9;
const CAPTION_CHARACTER_WIDTH = 8;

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
      {isEndpoint && <View style={[styles.outline, { borderColor: palette.goldLine }]} />}
      <LinearGradient
        colors={colors.fill}
        style={[styles.content, styles.card, { borderColor: colors.border }]}
      >
        <AppText
          variant="figure"
          align="center"
          numberOfLines={MAX_NAME_LINE_COUNT}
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
      <View style={styles.portrait}>
        <PersonAvatar person={person} size={PORTRAIT_SIZE} ring="strong" />
      </View>
    </Touchable>
  );
}

/** Estimates the height at which each of `nodes` shows its whole relationship. */
export function estimateNodeHeight(nodes: readonly PathNode[], fontScale: number): number {
  const scale = Math.min(Math.max(fontScale, 1), MAX_CONTROL_FONT_SCALE);
  const textHeights = nodes.map((node) => estimateTextHeight(node, scale));
  return PORTRAIT_SIZE + Math.max(...textHeights) + 2 * NODE_PADDING;
}

/** The height of the name, one line of years, and the relationship, at the font scale `scale`. */
function estimateTextHeight({ person, relationship, bounds }: PathNode, scale: number): number {
  const lineWidth = (getSize(bounds).width - 2 * NODE_PADDING) / scale;
  const name = person ? formatPersonName(person) : '';
  const label = relationship ? formatCompactRelationshipLabel(relationship) : '';
  const nameLineCount = Math.min(
    Math.ceil((name.length * NAME_CHARACTER_WIDTH) / lineWidth),
    MAX_NAME_LINE_COUNT,
  );
  const labelLineCount = Math.ceil((label.length * CAPTION_CHARACTER_WIDTH) / lineWidth);
  return (nameLineCount * NAME_LINE_HEIGHT + (1 + labelLineCount) * CAPTION_LINE_HEIGHT) * scale;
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
  card: { marginTop: PORTRAIT_SIZE / 2, paddingTop: PORTRAIT_SIZE / 2 },
  portrait: { position: 'absolute', top: 0, alignSelf: 'center' },
  outline: {
    position: 'absolute',
    top: PORTRAIT_SIZE / 2 - FOCUS_OUTLINE_WIDTH,
    right: -FOCUS_OUTLINE_WIDTH,
    bottom: -FOCUS_OUTLINE_WIDTH,
    left: -FOCUS_OUTLINE_WIDTH,
    borderWidth: FOCUS_OUTLINE_WIDTH,
    borderRadius: CARD_RADIUS + FOCUS_OUTLINE_WIDTH,
  },
  name: { fontSize: 15, lineHeight: NAME_LINE_HEIGHT },
  caption: { fontSize: 12, lineHeight: CAPTION_LINE_HEIGHT },
});
