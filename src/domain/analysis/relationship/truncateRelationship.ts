import type { Relationship, RelationshipSide } from './Relationship';
import type { Person } from '../../model/records';

/** Returns the part of `relationship` from its first person to `person`, who is on its path. */
export function truncateRelationship(relationship: Relationship, person: Person): Relationship {
  const { first, second } = relationship;
  if (person === second.person) return relationship;

  const secondLineIndex = findLineIndex(second, person);
  if (secondLineIndex !== -1) {
    const line = second.line.slice(secondLineIndex);
    return { ...relationship, second: { person, spouse: null, line } };
  }
  const firstLineIndex = findLineIndex(first, person);
  return {
    first: firstLineIndex === -1 ? first : { ...first, line: first.line.slice(0, firstLineIndex) },
    second: { person, spouse: null, line: [] },
    commonAncestors: [person],
    isHalf: false,
  };
}

function findLineIndex({ line }: RelationshipSide, person: Person): number {
  return line.findIndex((member) => member.person === person);
}
