import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChartItem } from '@/components/canvas/ChartItem';
import { PersonAvatar } from '@/components/people/PersonAvatar';
import { NODE_SIZE, type FamilyNode } from '@/domain/layout/familyChart/FamilyChart';
import { getPortraitBounds, PORTRAIT_INSET } from '@/domain/layout/familyChart/nodeGeometry';
import { getSize } from '@/domain/model/geometry';
import type { Person } from '@/domain/model/records';
import { joinWithCommas } from '@/i18n/format/formatText';

import { showsOnlyGivenName, type DetailLevel } from './detailLevel';
import { formatNodeTag } from './formatNodeTag';
import { NodeCaption } from './NodeCaption';
import type { NodeActions } from '../canvas/nodeAccessibility';
import { NodeBox } from '../canvas/NodeBox';
import { NodeButton } from '../canvas/NodeButton';
import { formatNodeLabel } from '../formatNodeLabel';

/** Above only a given name, a portrait grows downward by this much, into the space of the surname. */
const COMPACT_PORTRAIT_GROWTH = 18;
const BOTTOM_PADDING = 4;

interface FamilyNodeViewProps {
  readonly node: FamilyNode;
  readonly focusPerson: Person;
  readonly detailLevel: DetailLevel;
  readonly resolution: number;
  readonly isPressed: boolean;
  readonly actions: NodeActions;
}

export const FamilyNodeView = memo(function FamilyNodeView({
  node,
  focusPerson,
  detailLevel,
  resolution,
  isPressed,
  actions,
}: FamilyNodeViewProps): ReactNode {
  const { person, isMarriedIn } = node;
  const growth = showsOnlyGivenName(detailLevel) ? COMPACT_PORTRAIT_GROWTH : 0;
  const portraitSize = getSize(getPortraitBounds(node)).width;
  const portraitStyle = { marginTop: (PORTRAIT_INSET - portraitSize) * resolution };
  const tagTexts = node.tags
    .filter((tag) => tag.kind !== 'otherParents')
    .map((tag) => formatNodeTag(tag, person.sex));
  return (
    <ChartItem center={node.center} size={NODE_SIZE} resolution={resolution}>
      <NodeBox
        sex={person.sex}
        resolution={resolution}
        isFocus={node.relation === null}
        isPressed={isPressed}
        isMarriedIn={isMarriedIn}
      />
      <View style={[styles.portrait, portraitStyle]}>
        <PersonAvatar
          person={person}
          size={(portraitSize + growth) * resolution}
          ring={isMarriedIn ? 'soft' : 'strong'}
        />
      </View>
      <View style={[styles.caption, { paddingBottom: BOTTOM_PADDING * resolution }]}>
        <NodeCaption node={node} detailLevel={detailLevel} resolution={resolution} />
      </View>
      <NodeButton
        node={node}
        label={formatNodeLabel(node, focusPerson, joinWithCommas(tagTexts))}
        actions={actions}
      />
    </ChartItem>
  );
});

const styles = StyleSheet.create({
  portrait: { alignSelf: 'center' },
  caption: { flex: 1, justifyContent: 'center' },
});
