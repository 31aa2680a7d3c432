import { createSignature } from './createSignature';
import { findBestCandidates, hasRelatedName, type Candidate } from './findBestCandidates';
import type { PersonIdentity, Profile } from './Identity';
import { isCertainMatch } from './isCertainMatch';
import type { Linkage, LinkRule } from './Linkage';
import { listCandidates, listPeopleInSamePosition } from './listCandidates';
import type { MatchSide } from './MatchSide';
import { getNamesakes } from './namesakeIndex';
import { areUidsDisjoint, getUniqueUids } from './uidIndex';
import { weighEvidence } from './weighEvidence';
import type { Person } from '../../model/records';

/** Returns the person of the target tree who is the best candidate for `person`, and conversely. */
export function findCounterpart(linkage: Linkage, person: Person, rule: LinkRule): Person | null {
  const { source, target } = linkage;
  const nameKey = source.namesakes.nameKeys[person.index];
  const targetNamesakeCount = getNamesakes(target.namesakes, nameKey).length;
  if (targetNamesakeCount === 0 && !rule.includesOtherNames) return null;

  const profile = source.getProfile(person);
  const targets = findBestCandidatesIn(linkage, target, profile, rule);
  const best = selectBest(targets, person, rule);
  if (!best) return null;

  const namesakePairCount =
    getNamesakes(source.namesakes, nameKey).length * Math.max(1, targetNamesakeCount);
  const counterpart = best.profile.identity.person;
  if (rule.requiresCertainty && !isCertain(source, person, best, rule, namesakePairCount))
    return null;
  // Most names are unique on both sides. Skipping the reverse search for them halves the time.
  if (namesakePairCount === 1 && !rule.includesOtherNames) return counterpart;

  const sources = findBestCandidatesIn(linkage, source, best.profile, rule);
  // Once any alternative changes, a record may look unchanged because an edit made it like another.
  const isTie = sources.length > 1 || targets.length > 1;
  if (isTie && !(rule.acceptsUnchanged && joinSignatures(sources) === joinSignatures(targets))) {
    return null;
  }
  return selectBest(sources, counterpart, rule)?.profile.identity === profile.identity
    ? counterpart
    : null;
}

function isCertain(
  source: MatchSide,
  person: Person,
  best: Candidate,
  rule: LinkRule,
  namesakePairCount: number,
): boolean {
  const alternatives = namesakePairCount === 1 ? [] : listMatchedAlternatives(source, best);
  if (alternatives.length === 0 && isCertainMatch(best.evidence, namesakePairCount)) return true;
  if (!rule.acceptsUnchanged) return false;
  const signature = createSignature(person);
  return (
    isUnchanged(best, signature) &&
    alternatives.every((alternative) => createSignature(alternative) !== signature)
  );
}

/** A candidate whom no date confirms may be a new copy of an already matched sibling or co-spouse. */
function listMatchedAlternatives(source: MatchSide, { profile, evidence }: Candidate): Person[] {
  if (evidence.datePoints > 0 && evidence.factConflictCount === 0) return [];
  const { givenName } = profile.identity.name;
  return listPeopleInSamePosition(profile).filter((person) => {
    if (person.givenName !== givenName || !source.getCounterpart(person)) return false;
    const other = weighEvidence(profile, source.getProfile(person));
    return (
      hasRelatedName(other) && other.factConflictCount === 0 && other.points >= evidence.points
    );
  });
}

function findBestCandidatesIn(
  linkage: Linkage,
  side: MatchSide,
  subject: Profile<PersonIdentity>,
  rule: LinkRule,
): Candidate[] {
  const ownSide = side === linkage.target ? linkage.source : linkage.target;
  const { person } = subject.identity;
  let candidates = listCandidates(subject, ownSide.namesakes.nameKeys[person.index], side, rule);
  if (linkage.sharesUids) {
    const uids = getUniqueUids(ownSide.uids, person);
    candidates = candidates.filter(
      (candidate) => !areUidsDisjoint(uids, getUniqueUids(side.uids, candidate.person)),
    );
  }
  return findBestCandidates(subject, candidates, side.getProfile, rule.isEligible);
}

function selectBest(
  bestCandidates: Candidate[],
  subject: Person,
  rule: LinkRule,
): Candidate | undefined {
  if (bestCandidates.length <= 1) return bestCandidates[0];
  if (!rule.acceptsUnchanged) return undefined;
  const signature = createSignature(subject);
  const unchanged = bestCandidates.filter((candidate) => isUnchanged(candidate, signature));
  return unchanged.length === 1 ? unchanged[0] : undefined;
}

function joinSignatures(candidates: readonly Candidate[]): string {
  return candidates
    .map(({ profile }) => createSignature(profile.identity.person))
    .sort()
    .join('\n\n');
}

/** The signature has only the relatives' names, which other people may have too. */
function isUnchanged({ profile, evidence }: Candidate, signature: string): boolean {
  return !evidence.hasRelativeConflict && createSignature(profile.identity.person) === signature;
}
