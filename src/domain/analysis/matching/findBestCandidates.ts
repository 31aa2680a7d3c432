import type { Identity, PersonIdentity, Profile } from './Identity';
import { countDateConflicts, type LifeBounds } from './LifeBounds';
import { weighDates } from './weighDates';
import { weighEvidence, type Evidence } from './weighEvidence';
import type { Person } from '../../model/records';

/** The points by which the best candidate must exceed the next: one undated relative. */
export const MIN_MARGIN_POINTS = 4;
/** More namesakes than this are not searched, since that takes quadratic time. */
const MAX_SEARCHED_NAMESAKE_COUNT = 1000;

export interface Candidate {
  readonly profile: Profile<PersonIdentity>;
  readonly evidence: Evidence;
}

/**
 * Returns all `namesakes` if they are at most `maxCount`, else those who share a date. `getBounds`
 * returns null for a person who is no candidate.
 */
export function selectNamesakes(
  { bounds }: Identity,
  namesakes: readonly Person[],
  maxCount: number,
  getBounds: (person: Person) => LifeBounds | null,
): readonly Person[] {
  if (namesakes.length <= maxCount) return namesakes;
  const isDated = bounds.startDate !== null || bounds.endDate !== null;
  if (!isDated || namesakes.length > MAX_SEARCHED_NAMESAKE_COUNT) return [];
  return namesakes.filter((person) => {
    const otherBounds = getBounds(person);
    return otherBounds !== null && weighDates(bounds, otherBounds) > 0;
  });
}

/**
 * Returns the best of `identities` for `subject`, and all who come close. A conflicting date may be
 * a corrected one, so it excludes a candidate only when another agrees with `subject` in a date. It
 * never outranks a candidate who has some evidence and no conflict.
 */
export function findBestCandidates(
  subject: Profile,
  identities: readonly PersonIdentity[],
  getProfile: (person: Person) => Profile<PersonIdentity>,
  isEligible: (evidence: Evidence) => boolean = hasRelatedName,
): Candidate[] {
  function selectBestCandidates(group: readonly PersonIdentity[]): Candidate[] {
    const candidates: Candidate[] = [];
    let maxPoints = 0;
    for (const { person } of group) {
      const profile = getProfile(person);
      const evidence = weighEvidence(subject, profile);
      if (!isEligible(evidence)) continue;
      candidates.push({ profile, evidence });
      maxPoints = Math.max(maxPoints, evidence.rankingPoints);
    }
    return candidates.filter(
      ({ evidence }) => maxPoints - evidence.rankingPoints < MIN_MARGIN_POINTS,
    );
  }

  if (identities.length <= 1) return selectBestCandidates(identities);
  const consistent = identities.filter(
    ({ bounds }) => countDateConflicts(subject.identity.bounds, bounds) === 0,
  );
  const bestCandidates = selectBestCandidates(consistent);
  const isDecided =
    consistent.length === identities.length ||
    bestCandidates.some(({ evidence }) => evidence.datePoints > 0 && !evidence.hasRelativeConflict);
  if (isDecided) return bestCandidates;
  const conflicting = selectBestCandidates(identities).filter(
    ({ evidence }) => evidence.factConflictCount > 0,
  );
  if (conflicting.length === 0) return bestCandidates;
  return conflicting.concat(bestCandidates.filter(({ evidence }) => evidence.points > 0));
}

export function hasRelatedName(evidence: Evidence): boolean {
  return evidence.nameAgreement !== 'different';
}
