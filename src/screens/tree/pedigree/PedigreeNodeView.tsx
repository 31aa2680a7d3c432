import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChartItem } from '@/components/canvas/ChartItem';
import { Icon } from '@/components/Icon';
import { PersonAvatar } from '@/components/people/PersonAvatar';
import type { CaptionLine } from '@/domain/layout/fitCaption';
import { fitPedigreeCaption } from '@/domain/layout/pedigreeChart/fitPedigreeCaption';
import type { PedigreeNode } from '@/domain/layout/pedigreeChart/PedigreeChart';
import { getBirthPlace } from '@/domain/model/events';
import type { Person } from '@/domain/model/records';
import { formatCaption } from '@/i18n/format/formatCaption';
import { formatShortPlace } from '@/i18n/format/formatText';

import { BoxTags } from './BoxTags';
import { CaptionText } from '../canvas/CaptionText';
import type { NodeActions } from '../canvas/nodeAccessibility';
import { NodeBox } from '../canvas/NodeBox';
import { NodeButton } from '../canvas/NodeButton';
import { formatNodeLabel } from '../formatNodeLabel';

const PORTRAIT_SIZE = 40;
const CHEVRON_SIZE = 14;
const PADDING = 7;
const END_PADDING = 4;
const FONT_SIZES = { large: 13.5, small: 12.5, compact: 19 };

interface PedigreeNodeViewProps {
  readonly node: PedigreeNode;
  readonly focusPerson: Person;
  readonly resolution: number;
  /** Shows only the name, in larger type. */
  readonly isCompact: boolean;
  readonly showsNumber: boolean;
  readonly isPressed: boolean;
  readonly actions: NodeActions;
}

export const PedigreeNodeView = memo(function PedigreeNodeView({
  node,
  focusPerson,
  resolution,
  isCompact,
  showsNumber,
  isPressed,
  actions,
}: PedigreeNodeViewProps): ReactNode {
  const { t } = useTranslation('lineage');
  const { id, person, relation, isLarge, hasHiddenParents } = node;
  const contentStyle = {
    paddingLeft: PADDING * resolution,
    paddingRight: END_PADDING * resolution,
  };
  const numberLabel = showsNumber ? t('pedigree.number', { number: id }) : undefined;
  return (
    <ChartItem center={node.center} size={node.size} resolution={resolution}>
      <NodeBox
        sex={person.sex}
        resolution={resolution}
        isFocus={relation === null}
        isPressed={isPressed}
        direction="right"
      />
      <View style={[styles.content, contentStyle]}>
        {isLarge && <PersonAvatar person={person} size={PORTRAIT_SIZE * resolution} />}
        <View style={[styles.caption, isLarge && { marginLeft: PADDING * resolution }]}>
          <CaptionText
            lines={fitLines(node, isCompact)}
            resolution={resolution}
            detailColor="onSurfaceVariant"
            align="left"
          />
        </View>
        {hasHiddenParents && <Icon name="chevron-forward" size={CHEVRON_SIZE * resolution} />}
      </View>
      <BoxTags
        number={showsNumber ? id : null}
        pedigree={relation?.pedigree}
        sex={person.sex}
        resolution={resolution}
      />
      <NodeButton
        node={node}
        label={formatNodeLabel(node, focusPerson, numberLabel)}
        hint={hasHiddenParents ? t('pedigree.hasHiddenParents') : undefined}
        actions={actions}
      />
    </ChartItem>
  );
});

function fitLines(node: PedigreeNode, isCompact: boolean): CaptionLine[] {
  const { person, size, isLarge, hasHiddenParents } = node;
  const startWidth = isLarge ? PORTRAIT_SIZE + 2 * PADDING : PADDING;
  const maxWidth = size.width - startWidth - END_PADDING - (hasHiddenParents ? CHEVRON_SIZE : 0);
  const captionSize = { width: maxWidth, height: size.height - END_PADDING };
  const caption = formatCaption(person);
  if (isCompact)
    return fitPedigreeCaption({ ...caption, lifeSpan: '' }, '', captionSize, FONT_SIZES.compact);
  const place = (isLarge && formatShortPlace(getBirthPlace(person))) || '';
  return fitPedigreeCaption(caption, place, captionSize, FONT_SIZES[isLarge ? 'large' : 'small']);
}

const styles = StyleSheet.create({
  content: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  caption: { flex: 1 },
});
