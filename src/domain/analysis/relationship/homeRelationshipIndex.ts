import { MAX_GENERATION_COUNT } from './findBloodRelationships';
import {
  findRelationships,
  getClosestRelationship,
  MAX_NON_BLOOD_DISTANCE_FOR_BLOOD_RELATIVES,
} from './findRelationships';
import { buildHomePaths } from './HomePaths';
import { NO_PATH_LENGTH } from './measurePathLengths';
import type { Relationship } from './Relationship';
import type { FamilyTree } from '../../model/FamilyTree';
import type { Person } from '../../model/records';
import { runTaskToCompletion, scaleProgress, type ChunkedTask } from '../../task/ChunkedTask';
import { defineKeyedTreeIndex } from '../../task/TreeIndex';

/** Two lines and two marriages. */
const MAX_NON_BLOOD_LENGTH_FOR_BLOOD_RELATIVES = 2 * MAX_NON_BLOOD_DISTANCE_FOR_BLOOD_RELATIVES + 2;

export interface HomeRelationships {
  /** Returns the calculator's closest relationship; null for someone unrelated or of another tree. */
  readonly getRelationship: (person: Person) => Relationship | null;
  /** True for the home person too. It takes constant time. */
  readonly isBloodRelative: (person: Person) => boolean;
  /** Returns the number of birth links on the shortest path to a person, or `Infinity`. */
  readonly getBloodDistance: (person: Person) => number;
  /** Like `getBloodDistance`, over links of any type and a marriage at either end. */
  readonly getDistance: (person: Person) => number;
}

/** Returns the index of everyone's relationship to the person at an index of `FamilyTree.people`. */
export const getHomeRelationshipIndex = defineKeyedTreeIndex(buildHomeRelationships);

/**
 * The index holds the lengths of the shortest paths. They confine the calculator to the few people
 * on those paths, so naming a relationship is quick and follows the calculator's own rules.
 */
function* buildHomeRelationships(
  { people }: FamilyTree,
  homePersonIndex: number,
): ChunkedTask<HomeRelationships> {
  const homePerson = people[homePersonIndex];
  if (!homePerson) {
    throw new RangeError(`homePersonIndex must be below ${people.length}, got ${homePersonIndex}`);
  }
  const buildPaths = (maxAscent: number, isBloodOnly: boolean): ReturnType<typeof buildHomePaths> =>
    buildHomePaths(people.length, homePerson, { maxAscent, isBloodOnly });
  const descentPaths = yield* scaleProgress(buildPaths(0, true), 0, 0.2);
  const bloodPaths = yield* scaleProgress(buildPaths(MAX_GENERATION_COUNT, true), 0.2, 0.6);
  const allPaths = yield* scaleProgress(buildPaths(MAX_GENERATION_COUNT, false), 0.6, 1);

  function isBloodRelative(person: Person): boolean {
    return bloodPaths.getLength(person) !== NO_PATH_LENGTH;
  }

  function listCandidates(person: Person): Person[] {
    if (!isBloodRelative(person))
      return allPaths.listPathPeople(person, allPaths.getLength(person));
    // A direct line is the closest blood relationship, even where another one is shorter.
    const directLength = Math.min(descentPaths.getLength(person), bloodPaths.getAscent(person));
    const isDirect = directLength !== NO_PATH_LENGTH;
    const length = isDirect ? directLength : bloodPaths.getLength(person);
    const maxNonBloodLength = Math.min(length - 1, MAX_NON_BLOOD_LENGTH_FOR_BLOOD_RELATIVES);
    return [
      ...(isDirect ? descentPaths.listPathPeople(person, length) : []),
      ...bloodPaths.listPathPeople(person, isDirect ? 0 : length),
      ...allPaths.listPathPeople(person, maxNonBloodLength),
    ];
  }

  const getRelationship = (person: Person): Relationship | null => {
    if (people[person.index] !== person) return null;
    const candidates = new Set(listCandidates(person));
    const search = findRelationships(homePerson, person, (ancestor) => candidates.has(ancestor));
    return getClosestRelationship(runTaskToCompletion(search));
  };

  return {
    getRelationship,
    isBloodRelative,
    getBloodDistance: (person) => convertToDistance(bloodPaths.getLength(person)),
    getDistance: (person) => convertToDistance(allPaths.getLength(person)),
  };
}

function convertToDistance(pathLength: number): number {
  return pathLength === NO_PATH_LENGTH ? Infinity : pathLength;
}
