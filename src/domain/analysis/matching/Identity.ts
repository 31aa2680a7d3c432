import type { Name } from './compareNames';
import { getLifeBounds, type LifeBounds } from './LifeBounds';
import type { Person, Sex } from '../../model/records';
import { getChildren, getParents, getSpouses } from '../../model/relatives';
import { isPlaceholderName } from '../../text/isPlaceholderName';

/** Bounds the time to compare two lists of relatives, which is quadratic. */
const MAX_RELATIVE_COUNT = 40;
const NO_RELATIVES: readonly Identity[] = [];

/** The facts of one person that matching compares, from a tree or from a fingerprint. */
export interface Identity {
  readonly name: Name;
  readonly isPlaceholder: boolean;
  readonly sex: Sex;
  readonly bounds: LifeBounds;
  /** The same person in the other tree, once that is known. */
  readonly counterpart: Identity | null;
}

/** Computes the facts on first use, since most people of two exports are linked without them. */
export class PersonIdentity implements Identity {
  readonly person: Person;
  readonly name: Name;
  readonly sex: Sex;
  counterpart: PersonIdentity | null = null;
  private cachedBounds: LifeBounds | null;
  private cachedIsPlaceholder: boolean | null = null;

  constructor(person: Person, bounds: LifeBounds | null = null) {
    this.person = person;
    this.name = person;
    this.sex = person.sex;
    this.cachedBounds = bounds;
  }

  get bounds(): LifeBounds {
    return (this.cachedBounds ??= getLifeBounds(this.person));
  }

  get isPlaceholder(): boolean {
    return (this.cachedIsPlaceholder ??= isPlaceholderName(this.person));
  }
}

/** An identity with its relatives. */
export interface Profile<Member extends Identity = Identity> {
  readonly identity: Member;
  readonly parents: readonly Member[];
  readonly spouses: readonly Member[];
  readonly children: readonly Member[];
  /** The relatives of those, which are slow to list. Between two trees, matched relatives replace them. */
  readonly getIndirectRelatives: () => readonly Identity[];
}

export function createIdentity(person: Person): PersonIdentity {
  return new PersonIdentity(person);
}

export function createProfile(
  person: Person,
  getIdentity: (person: Person) => PersonIdentity,
  getIndirectRelatives: () => readonly Identity[] = () => NO_RELATIVES,
): Profile<PersonIdentity> {
  return {
    identity: getIdentity(person),
    parents: limitRelatives(getParents(person)).map(getIdentity),
    spouses: limitRelatives(getSpouses(person)).map(getIdentity),
    children: limitRelatives(getChildren(person)).map(getIdentity),
    getIndirectRelatives,
  };
}

export function listCloseRelatives(person: Person): Person[] {
  return getParents(person).concat(getSpouses(person), getChildren(person));
}

/** Returns the siblings, grandparents, grandchildren and in-laws of `person`, in no set order. */
export function listIndirectRelatives(person: Person): Person[] {
  const closeRelatives = limitRelatives(listCloseRelatives(person));
  const relatives = new Set(
    closeRelatives.flatMap((relative) => limitRelatives(listCloseRelatives(relative))),
  );
  for (const excluded of [person, ...closeRelatives]) relatives.delete(excluded);
  return limitRelatives([...relatives]);
}

export function hasConflictingSex(first: Identity, second: Identity): boolean {
  return first.sex !== second.sex && first.sex !== 'U' && second.sex !== 'U';
}

function limitRelatives(relatives: Person[]): Person[] {
  return relatives.length > MAX_RELATIVE_COUNT ? relatives.slice(0, MAX_RELATIVE_COUNT) : relatives;
}
