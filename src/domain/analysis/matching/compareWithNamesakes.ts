import { createComparableProfile } from './createComparableProfile';
import { hasRelatedName, selectNamesakes } from './findBestCandidates';
import { createIdentity, listIndirectRelatives } from './Identity';
import { getLifeBounds } from './LifeBounds';
import { MAX_COMPARED_NAMESAKE_COUNT } from './matchByFacts';
import { getNamesakes, type NamesakeIndex } from './namesakeIndex';
import type { PersonFingerprint } from './PersonFingerprint';
import { restoreProfile } from './restoreProfile';
import { hasCommonDay } from './weighDates';
import { weighEvidence } from './weighEvidence';
import type { Person } from '../../model/records';

type NamesakeFacts = Pick<PersonFingerprint, 'namesakeOverlap' | 'namesakePoints'>;

/** Returns how well the namesakes of `person` agree with that person's `fingerprint`. */
export function compareWithNamesakes(
  index: NamesakeIndex,
  person: Person,
  fingerprint: PersonFingerprint,
): NamesakeFacts {
  const alternatives = listAlternatives(index, person);
  if (alternatives.length === 0) return { namesakeOverlap: 'none', namesakePoints: 0 };
  const profile = restoreProfile(fingerprint);
  let namesakeOverlap: NamesakeFacts['namesakeOverlap'] = 'none';
  let namesakePoints = 0;
  for (const namesake of alternatives) {
    const other = createComparableProfile(namesake, profile);
    const evidence = weighEvidence(profile, other);
    if (!hasRelatedName(evidence)) continue;
    namesakePoints = Math.max(namesakePoints, evidence.rankingPoints);
    if (hasCommonDay(profile.identity.bounds, other.identity.bounds)) namesakeOverlap = 'date';
    else if (namesakeOverlap === 'none' && evidence.points > evidence.datePoints) {
      namesakeOverlap = 'relative';
    }
  }
  return { namesakeOverlap, namesakePoints };
}

/** Among too many namesakes, only those with a common date or a common relative are compared. */
function listAlternatives(index: NamesakeIndex, person: Person): Person[] {
  const nameKey = index.nameKeys[person.index];
  const namesakes = getNamesakes(index, nameKey);
  const alternatives = selectNamesakes(
    createIdentity(person),
    namesakes,
    MAX_COMPARED_NAMESAKE_COUNT,
    getLifeBounds,
  );
  const relatedAlternatives =
    alternatives === namesakes
      ? []
      : listIndirectRelatives(person).filter((other) => index.nameKeys[other.index] === nameKey);
  return alternatives.concat(relatedAlternatives).filter((other) => other !== person);
}
