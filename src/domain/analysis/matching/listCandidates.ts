import { selectNamesakes } from './findBestCandidates';
import type { PersonIdentity, Profile } from './Identity';
import type { LifeBounds } from './LifeBounds';
import type { MatchSide } from './MatchSide';
import { getNamesakes } from './namesakeIndex';
import type { Person } from '../../model/records';
import { getChildren, getParents, getSpouses } from '../../model/relatives';

/** A relative with more family links is not searched, since that takes quadratic time. */
const MAX_LINK_COUNT = 100;

export interface CandidateScope {
  /** Among more namesakes, only those who share a date or a matched relative are candidates. */
  readonly maxNamesakeCount: number;
  /** Whether people of any name who share a matched relative are candidates. */
  readonly includesOtherNames: boolean;
}

/** Returns the unmatched people of `side` who may be `subject`, whose name has `nameKey`. */
export function listCandidates(
  subject: Profile<PersonIdentity>,
  nameKey: string | undefined,
  side: MatchSide,
  { maxNamesakeCount, includesOtherNames }: CandidateScope,
): PersonIdentity[] {
  const namesakes = getNamesakes(side.namesakes, nameKey);
  const candidates: PersonIdentity[] = [];
  function addCandidate(person: Person): void {
    const identity = side.getIdentity(person);
    if (!identity.counterpart && !candidates.includes(identity)) candidates.push(identity);
  }

  const getBounds = (person: Person): LifeBounds | null => {
    const identity = side.getIdentity(person);
    return identity.counterpart ? null : identity.bounds;
  };
  selectNamesakes(subject.identity, namesakes, maxNamesakeCount, getBounds).forEach(addCandidate);
  if (includesOtherNames || namesakes.length > maxNamesakeCount) {
    for (const person of listPeopleInSamePosition(subject)) {
      if (includesOtherNames || side.namesakes.nameKeys[person.index] === nameKey) {
        addCandidate(person);
      }
    }
  }
  return candidates;
}

/** Returns the other tree's people who are to a matched relative what `subject` is. */
export function listPeopleInSamePosition({
  parents,
  spouses,
  children,
}: Profile<PersonIdentity>): Person[] {
  const people: Person[] = [];
  function addRelatives(
    relatives: readonly PersonIdentity[],
    getInverse: (person: Person) => Person[],
  ): void {
    for (const { counterpart } of relatives) {
      if (counterpart && countLinks(counterpart.person) <= MAX_LINK_COUNT) {
        people.push(...getInverse(counterpart.person));
      }
    }
  }
  addRelatives(parents, getChildren);
  addRelatives(spouses, getSpouses);
  addRelatives(children, getParents);
  return people;
}

function countLinks({ familyAsChild, familyAsSpouse }: Person): number {
  let linkCount = familyAsChild.length + familyAsSpouse.length;
  if (linkCount > MAX_LINK_COUNT) return linkCount;
  for (const family of familyAsSpouse) linkCount += family.childLinks.length;
  return linkCount;
}
