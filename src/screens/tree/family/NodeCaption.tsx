import type { ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';

import { MIN_SCALE } from '@/components/canvas/cameraPose';
import { NODE_SIZE, type FamilyNode } from '@/domain/layout/familyChart/FamilyChart';
import { fitCaption, LINE_HEIGHT_RATIO, type CaptionLine } from '@/domain/layout/fitCaption';
import { fitText, splitNameTokens } from '@/domain/layout/fitText';
import { getBirthPlace } from '@/domain/model/events';
import type { Person } from '@/domain/model/records';
import { formatCaption } from '@/i18n/format/formatCaption';
import { formatLifeSpan } from '@/i18n/format/formatLifeSpan';
import { formatPersonName, formatShortPlace } from '@/i18n/format/formatText';
import { usePalette } from '@/theme/themes';
import { SERIF_FONT_FAMILY } from '@/theme/typography';

import { MIN_COMPACT_SCALE, type DetailLevel } from './detailLevel';
import { CaptionText } from '../canvas/CaptionText';

const MAX_WIDTH = NODE_SIZE.width - 8;
/** The smallest size on the screen, in points, of a name that is a node's only text. */
const MIN_SCREEN_FONT_SIZE = 7;
const OVERVIEW_FONT_SIZE = MIN_SCREEN_FONT_SIZE / MIN_SCALE;
const COMPACT_TEXT = {
  maxWidth: MAX_WIDTH,
  maxFontSize: 22,
  minFontSize: MIN_SCREEN_FONT_SIZE / MIN_COMPACT_SCALE,
};
const STANDARD_TEXT = {
  maxWidth: MAX_WIDTH,
  maxFontSize: 13.5,
  minFontSize: 10,
  minLifeSpanFontSize: 0,
};
/** A name of this width wraps to two lines. At the smallest size, three fit its height. */
const FULL_NAME_TEXT = { maxWidth: 1.3 * MAX_WIDTH, maxFontSize: 11, minFontSize: 7.5 };
const FULL_DETAIL_TEXT = { maxWidth: MAX_WIDTH, maxFontSize: 8.5, minFontSize: 7 };
const FULL_NAME_HEIGHT = 28;

interface NodeCaptionProps {
  readonly node: FamilyNode;
  readonly detailLevel: DetailLevel;
  readonly resolution: number;
}

export function NodeCaption({ node, detailLevel, resolution }: NodeCaptionProps): ReactNode {
  const palette = usePalette();
  const nameColor = node.isMarriedIn ? 'onSurfaceVariant' : 'onSurface';
  return (
    <>
      {detailLevel === 'full' && (
        <FullName person={node.person} color={palette[nameColor]} resolution={resolution} />
      )}
      <CaptionText
        lines={fitLines(node.person, detailLevel)}
        resolution={resolution}
        nameColor={nameColor}
        detailColor="onSurfaceVariant"
        // The system font is narrower, so fewer names are truncated.
        hasSerifName={detailLevel !== 'overview'}
      />
    </>
  );
}

function fitLines(person: Person, detailLevel: DetailLevel): CaptionLine[] {
  switch (detailLevel) {
    case 'overview': {
      const [text = ''] = splitNameTokens(formatCaption(person).givenName);
      return [{ part: 'givenName', text, fontSize: OVERVIEW_FONT_SIZE }];
    }
    case 'compact':
      return fitCaption(formatCaption(person), 1, COMPACT_TEXT);
    case 'standard':
      return fitCaption(formatCaption(person), 3, STANDARD_TEXT);
    case 'full': {
      const birthplace = formatShortPlace(getBirthPlace(person)) ?? '';
      const lines: CaptionLine[] = [
        {
          part: 'lifeSpan',
          ...fitText(formatLifeSpan(person), { ...FULL_DETAIL_TEXT, minFontSize: 0 }),
        },
        { part: 'place', ...fitText(birthplace, FULL_DETAIL_TEXT) },
      ];
      return lines.filter((line) => line.text !== '');
    }
  }
}

interface FullNameProps {
  readonly person: Person;
  readonly color: string;
  readonly resolution: number;
}

function FullName({ person, color, resolution }: FullNameProps): ReactNode {
  const name = formatPersonName(person);
  const { fontSize } = fitText(name, FULL_NAME_TEXT);
  const lineHeight = fontSize * LINE_HEIGHT_RATIO;
  const style = { color, fontSize: fontSize * resolution, lineHeight: lineHeight * resolution };
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      numberOfLines={Math.floor(FULL_NAME_HEIGHT / lineHeight)}
      style={[styles.fullName, style]}
    >
      {name}
    </Text>
  );
}

const styles = StyleSheet.create({
  fullName: { marginHorizontal: '4%', fontFamily: SERIF_FONT_FAMILY, textAlign: 'center' },
});
