import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChartItem } from '@/components/canvas/ChartItem';
import { NODE_SIZE, type FamilyNode } from '@/domain/layout/familyChart/FamilyChart';
import { getTagCenter, TAG_HEIGHT } from '@/domain/layout/familyChart/nodeGeometry';
import { formatPersonName } from '@/i18n/format/formatText';

import { TagPill } from './TagPill';
import type { NodeActions } from '../canvas/nodeAccessibility';

/** A tag may be wider than its node by the smallest gap between two nodes. */
const TAG_FRAME_SIZE = { width: NODE_SIZE.width + 10, height: TAG_HEIGHT };

interface NodeTagsProps {
  readonly node: FamilyNode;
  readonly resolution: number;
  /** Shows only "You", since the other tags would be too small to read. */
  readonly isCompact: boolean;
  readonly isSwitchPressed: boolean;
  readonly actions: NodeActions;
}

export const NodeTags = memo(function NodeTags({
  node: { center, person, tags, parentSwitch },
  resolution,
  isCompact,
  isSwitchPressed,
  actions,
}: NodeTagsProps): ReactNode {
  const { t } = useTranslation('tree');
  return tags.map((tag, index) => {
    if (isCompact && tag.kind !== 'homePerson') return null;
    const target = tag.kind === 'otherParents' ? parentSwitch : null;
    return (
      <ChartItem
        key={tag.kind}
        center={getTagCenter(center, index)}
        size={TAG_FRAME_SIZE}
        resolution={resolution}
        style={styles.frame}
      >
        <TagPill
          tag={tag}
          sex={person.sex}
          resolution={resolution}
          isPressed={target !== null && isSwitchPressed}
        />
        {target && (
          <View
            accessible
            role="button"
            aria-label={t('parentSets.open', { name: formatPersonName(person) })}
            accessibilityActions={[{ name: 'activate' }]}
            onAccessibilityAction={() => actions.activateNode(target)}
            onAccessibilityTap={() => actions.activateNode(target)}
            style={StyleSheet.absoluteFill}
          />
        )}
      </ChartItem>
    );
  });
});

const styles = StyleSheet.create({
  frame: { alignItems: 'center' },
});
