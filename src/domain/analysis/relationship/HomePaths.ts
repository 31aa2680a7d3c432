import { collectAncestry, type AncestorPath, type Ancestry } from './collectAncestry';
import { MAX_GENERATION_COUNT } from './findBloodRelationships';
import {
  measurePathLengths,
  NO_PATH_LENGTH,
  type GetPathLength,
  type PathStart,
} from './measurePathLengths';
import type { Person } from '../../model/records';
import { getSpouses } from '../../model/relatives';
import {
  forEachInBatches,
  runTaskToCompletion,
  scaleProgress,
  type ChunkedTask,
} from '../../task/ChunkedTask';

interface PathRules {
  /** 0 for the paths that only descend from the home person. */
  readonly maxAscent: number;
  /** Otherwise a path follows links of any type, and can start and end with a marriage. */
  readonly isBloodOnly: boolean;
}

/** The paths of one kind that go up from the home person to an ancestor, and down to anyone. */
export interface HomePaths {
  /** Returns the number of links on the shortest path to a person, or `NO_PATH_LENGTH`. */
  readonly getLength: GetPathLength;
  /** Returns the generation of an ancestor of the home person, or `NO_PATH_LENGTH`. */
  readonly getAscent: GetPathLength;
  /** Returns at least the people on the paths to `person` of up to `maxLength` links. */
  readonly listPathPeople: (person: Person, maxLength: number) => Person[];
}

export function* buildHomePaths(
  personCount: number,
  homePerson: Person,
  { maxAscent, isBloodOnly }: PathRules,
): ChunkedTask<HomePaths> {
  /** The index of a group is the number of marriages between `person` and its members. */
  const listEndGroups = (person: Person): Person[][] =>
    isBloodOnly ? [[person]] : [[person], getSpouses(person)];

  const homeAncestries: Ancestry[] = [];
  const starts: PathStart[] = [];
  for (const [marriageCount, people] of listEndGroups(homePerson).entries()) {
    const ancestryTask = collectAncestry(people, { maxDistance: maxAscent, isBloodOnly });
    const ancestry = yield* scaleProgress(ancestryTask, 0, 0);
    homeAncestries.push(ancestry);
    const startsTask = forEachInBatches([...ancestry.pathsByAncestor.values()], ([path]) => {
      if (path) starts.push({ ancestor: path.ancestor, length: path.distance + marriageCount });
    });
    yield* scaleProgress(startsTask, 0, 0);
  }
  const getLineLength = yield* measurePathLengths(personCount, starts, isBloodOnly);

  function getLength(person: Person): number {
    let length = getLineLength(person);
    if (isBloodOnly) return length;
    for (const spouse of getSpouses(person)) length = Math.min(length, getLineLength(spouse) + 1);
    return length;
  }

  function getAscent(person: Person): number {
    return homeAncestries[0]?.pathsByAncestor.get(person)?.[0]?.distance ?? NO_PATH_LENGTH;
  }

  function listPathPeople(person: Person, maxLength: number): Person[] {
    return listEndGroups(person).flatMap((people, marriageCount) => {
      const { pathsByAncestor } = runTaskToCompletion(
        collectAncestry(people, {
          maxDistance: MAX_GENERATION_COUNT,
          isBloodOnly,
          isIncluded: (ancestor, distance) =>
            getLineLength(ancestor) + distance + marriageCount <=
            Math.min(maxLength, NO_PATH_LENGTH - 1),
        }),
      );
      return [...pathsByAncestor.keys()].flatMap((ancestor) => {
        const paths = homeAncestries.flatMap((home) => home.pathsByAncestor.get(ancestor) ?? []);
        return [
          ...(ancestor.kind === 'person' ? [ancestor] : []),
          ...paths.flatMap(listLinePeople),
        ];
      });
    });
  }

  return { getLength, getAscent, listPathPeople };
}

/** Returns the people below the top of `path`. */
function listLinePeople({ childPath }: AncestorPath): Person[] {
  const people: Person[] = [];
  for (let path = childPath; path; path = path.childPath) people.push(path.ancestor);
  return people;
}
