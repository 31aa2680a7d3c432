import type { ReactNode } from 'react';

import type { NodeTag } from '@/domain/layout/familyChart/FamilyChart';
import type { Sex } from '@/domain/model/records';

import { formatNodeTag } from './formatNodeTag';
import { Pill } from '../canvas/Pill';

interface TagPillProps {
  readonly tag: NodeTag;
  readonly sex?: Sex;
  readonly resolution?: number;
  readonly isPressed?: boolean;
}

/** "You" is filled with gold, and the one tag that is a button has a border. */
export function TagPill({
  tag,
  sex = 'U',
  resolution,
  isPressed = false,
}: TagPillProps): ReactNode {
  return (
    <Pill
      text={formatNodeTag(tag, sex)}
      resolution={resolution}
      isGold={tag.kind === 'homePerson' || isPressed}
      hasBorder={tag.kind === 'otherParents'}
    />
  );
}
