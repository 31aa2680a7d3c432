import type { CandidateScope } from './listCandidates';
import type { MatchSide } from './MatchSide';
import type { Evidence } from './weighEvidence';
import type { Person } from '../../model/records';

/** The state of matching two trees. `linkPeople` adds to it. */
export interface Linkage {
  readonly source: MatchSide;
  readonly target: MatchSide;
  matchCount: number;
  /** Each program generates its own UIDs, so differing ones count only when the files share some. */
  sharesUids: boolean;
}

export interface LinkRule extends CandidateScope {
  /** Candidates for whom this is false neither match nor compete. */
  readonly isEligible: (evidence: Evidence) => boolean;
  /** Without this, the best eligible candidate matches. */
  readonly requiresCertainty: boolean;
  /** Whether an unchanged record matches on less evidence, and wins a tie. */
  readonly acceptsUnchanged: boolean;
}

export function addLink(linkage: Linkage, sourcePerson: Person, targetPerson: Person): void {
  const source = linkage.source.getIdentity(sourcePerson);
  const target = linkage.target.getIdentity(targetPerson);
  source.counterpart = target;
  target.counterpart = source;
  linkage.matchCount += 1;
}
