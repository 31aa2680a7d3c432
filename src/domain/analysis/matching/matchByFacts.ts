import {
  createComparableIdentity,
  createComparableProfile,
  getComparableBounds,
} from './createComparableProfile';
import {
  findBestCandidates,
  MIN_MARGIN_POINTS,
  selectNamesakes,
  type Candidate,
} from './findBestCandidates';
import type { PersonIdentity, Profile } from './Identity';
import { isCertainMatch } from './isCertainMatch';
import type { PersonFingerprint } from './PersonFingerprint';
import { restoreProfile } from './restoreProfile';
import { hasCommonDay } from './weighDates';
import type { Person } from '../../model/records';

/** Among more namesakes, a dated person is compared only with those who share a date. */
const MAX_DATED_NAMESAKE_COUNT = 4;
/** Bounds the time of one call. */
export const MAX_COMPARED_NAMESAKE_COUNT = 200;

/** Returns the one of `namesakes` whom the dates and relatives of `fingerprint` identify. */
export function matchByFacts(
  fingerprint: PersonFingerprint,
  namesakes: readonly Person[],
): Person | null {
  const profile = restoreProfile(fingerprint);
  const { startDate, endDate } = profile.identity.bounds;
  const getIdentity = (person: Person): PersonIdentity => createComparableIdentity(person, profile);
  const getProfile = (person: Person): Profile<PersonIdentity> =>
    createComparableProfile(person, profile);

  function findCertainCandidate(maxCount: number): Candidate | null {
    const candidates = selectNamesakes(profile.identity, namesakes, maxCount, (person) =>
      getComparableBounds(person, profile),
    );
    const [best, alternative] = findBestCandidates(
      profile,
      candidates.map(getIdentity),
      getProfile,
    );
    if (!best || alternative || !isCertainMatch(best.evidence, namesakes.length ** 2)) return null;
    return excludesFormerNamesakes(fingerprint, profile, best) ? best : null;
  }

  const isDated = startDate !== null || endDate !== null;
  let best = findCertainCandidate(isDated ? MAX_DATED_NAMESAKE_COUNT : MAX_COMPARED_NAMESAKE_COUNT);
  // A namesake whose date was deleted has a better claim than one whose date differs.
  if (best && best.evidence.factConflictCount > 0) {
    best = findCertainCandidate(MAX_COMPARED_NAMESAKE_COUNT);
  }
  return best?.profile.identity.person ?? null;
}

/** Returns whether `best` agrees in more than any namesake in the fingerprint's own file did. */
function excludesFormerNamesakes(
  { namesakePoints, namesakeOverlap }: PersonFingerprint,
  { identity }: Profile,
  best: Candidate,
): boolean {
  if (namesakePoints !== undefined) {
    return best.evidence.rankingPoints >= namesakePoints + MIN_MARGIN_POINTS;
  }
  if (namesakeOverlap === 'none') return true;
  return (
    namesakeOverlap === 'relative' && hasCommonDay(identity.bounds, best.profile.identity.bounds)
  );
}
