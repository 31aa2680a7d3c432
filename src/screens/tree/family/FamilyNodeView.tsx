import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PersonAvatar } from '@/components/people/PersonAvatar';
import { NODE_SIZE, type FamilyNode } from '@/domain/layout/familyChart/FamilyChart';
import { fitCaption } from '@/domain/layout/fitCaption';
import type { Person } from '@/domain/model/records';
import { formatCaption } from '@/i18n/format/formatCaption';
import { NODE_RADIUS } from '@/theme/chartStyles';
import { applyOpacity } from '@/theme/colors';
import { usePalette } from '@/theme/themes';

import { CaptionText } from '../canvas/CaptionText';
import { ChartItem } from '../canvas/ChartItem';
import type { NodeActions } from '../canvas/nodeAccessibility';
import { NodeButton } from '../canvas/NodeButton';
import { formatNodeLabel } from '../formatNodeLabel';
import { NodeShape } from './NodeShape';
import { OccurrenceBadge } from './OccurrenceBadge';

const AVATAR_SIZE = 28;
const AVATAR_GAP = 4;
const PADDING = 6;
const BADGE_INSET = 4;
const LINE_COUNT = 3;
const TEXT_CONSTRAINTS = { maxWidth: NODE_SIZE.width - PADDING, maxFontSize: 13, minFontSize: 10 };

interface FamilyNodeViewProps {
  readonly node: FamilyNode;
  readonly focusPerson: Person;
  readonly resolution: number;
  readonly isPressed: boolean;
  readonly actions: NodeActions;
}

export const FamilyNodeView = memo(function FamilyNodeView({
  node,
  focusPerson,
  resolution,
  isPressed,
  actions,
}: FamilyNodeViewProps): ReactNode {
  const { t } = useTranslation('tree');
  const palette = usePalette();
  const { person, occurrenceCount } = node;
  const occurrenceText =
    occurrenceCount > 1 ? t('node.occurrenceCount', { count: occurrenceCount }) : undefined;
  const hasHiddenRelatives = node.hasHiddenParents || node.hasHiddenChildren;
  const focusStyle = node.relation === null && {
    borderRadius: NODE_RADIUS * resolution,
    boxShadow: `0px 0px ${28 * resolution}px ${applyOpacity(palette.gold, 0.55)}`,
  };
  return (
    <ChartItem
      center={node.center}
      size={NODE_SIZE}
      resolution={resolution}
      style={[styles.node, { gap: AVATAR_GAP * resolution }, focusStyle]}
    >
      <NodeShape node={node} resolution={resolution} isPressed={isPressed} />
      <PersonAvatar person={person} size={AVATAR_SIZE * resolution} />
      <View style={styles.caption}>
        <CaptionText
          lines={fitCaption(formatCaption(person), LINE_COUNT, TEXT_CONSTRAINTS)}
          resolution={resolution}
          detailColor="onSurfaceVariant"
        />
      </View>
      {occurrenceCount > 1 && (
        <OccurrenceBadge
          count={occurrenceCount}
          resolution={resolution}
          style={[styles.badge, { margin: BADGE_INSET * resolution }]}
        />
      )}
      <NodeButton
        node={node}
        label={formatNodeLabel(node, focusPerson, occurrenceText)}
        hint={hasHiddenRelatives ? t('node.hasHiddenRelatives') : undefined}
        actions={actions}
      />
    </ChartItem>
  );
});

const styles = StyleSheet.create({
  node: { alignItems: 'center', justifyContent: 'center' },
  caption: { alignSelf: 'stretch' },
  badge: { position: 'absolute', top: 0, right: 0 },
});
