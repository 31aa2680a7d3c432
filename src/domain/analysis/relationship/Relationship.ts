import { getWeakestPedigree } from '../../model/pedigrees';
import type { Pedigree, Person } from '../../model/records';

export interface LineMember {
  readonly person: Person;
  /** The type of the link from `person` to the next generation up. */
  readonly pedigree: Pedigree;
}

/** The half of a path that leads from one of the two people up to the common ancestors. */
export interface RelationshipSide {
  readonly person: Person;
  /** When set, `line` starts at this spouse of `person` instead of at `person`. */
  readonly spouse: Person | null;
  /** Ascending, without the common ancestors. Its length is the generation distance to them. */
  readonly line: readonly LineMember[];
}

/** One path between two people, by blood, marriage or adoption. */
export interface Relationship {
  readonly first: RelationshipSide;
  readonly second: RelationshipSide;
  /** One person or a couple; empty when the lines meet in a family without recorded parents. */
  readonly commonAncestors: readonly Person[];
  readonly isHalf: boolean;
}

export function reverseRelationship(relationship: Relationship): Relationship {
  return { ...relationship, first: relationship.second, second: relationship.first };
}

/** Returns the number of parent links and marriages on the path. */
export function countLinks({ first, second }: Relationship): number {
  const marriageCount = Number(first.spouse !== null) + Number(second.spouse !== null);
  return first.line.length + second.line.length + marriageCount;
}

/** Returns the weakest pedigree type among `members`, which names the path as a whole. */
export function combinePedigrees(members: readonly LineMember[]): Pedigree {
  return getWeakestPedigree(members.map((member) => member.pedigree));
}

export function getPathPedigree({ first, second }: Relationship): Pedigree {
  return combinePedigrees([...first.line, ...second.line]);
}

export function isBloodRelationship(relationship: Relationship): boolean {
  const { first, second } = relationship;
  return getPathPedigree(relationship) === 'birth' && !first.spouse && !second.spouse;
}

/** Whether one line starts at the common ancestor, as for a grandparent or a son-in-law. */
export function isLineal({ first, second }: Relationship): boolean {
  return first.line.length === 0 || second.line.length === 0;
}
