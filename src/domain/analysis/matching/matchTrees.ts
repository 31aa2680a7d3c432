import { hasRelatedName } from './findBestCandidates';
import { addLink, type Linkage, type LinkRule } from './Linkage';
import { linkPeople } from './linkPeople';
import { createMatchSide } from './MatchSide';
import { getNamesakes } from './namesakeIndex';
import { haveMostPeopleInCommon, haveSameNames, type CommonNames } from './sameTree';
import { findUidOwner, getUniqueUids } from './uidIndex';
import type { FamilyTree } from '../../model/FamilyTree';
import { forEachInBatches, scaleProgress, type ChunkedTask } from '../../task/ChunkedTask';

const NAMESAKE_RULE: LinkRule = {
  maxNamesakeCount: 4,
  includesOtherNames: false,
  isEligible: hasRelatedName,
  requiresCertainty: true,
  acceptsUnchanged: false,
};
const RESPELLING_RULE: LinkRule = { ...NAMESAKE_RULE, includesOtherNames: true };
export const SAME_TREE_RULE: LinkRule = {
  ...RESPELLING_RULE,
  maxNamesakeCount: 100,
  acceptsUnchanged: true,
};

export interface TreeMatch extends Linkage {
  /** Whether the files are two exports of one tree. */
  readonly isSameTree: boolean;
}

/** Finds the people who are certainly in both trees. */
export function* matchTrees(sourceTree: FamilyTree, tree: FamilyTree): ChunkedTask<TreeMatch> {
  const source = yield* scaleProgress(createMatchSide(sourceTree), 0, 0.08);
  const target = yield* scaleProgress(createMatchSide(tree), 0.08, 0.16);
  const linkage: Linkage = { source, target, matchCount: 0, sharesUids: false };
  yield* scaleProgress(linkByUid(linkage), 0.16, 0.2);
  linkage.sharesUids = linkage.matchCount > 0;
  yield* scaleProgress(linkPeople(linkage, NAMESAKE_RULE), 0.2, 0.85);
  if (linkage.matchCount > 0) yield* scaleProgress(linkPeople(linkage, RESPELLING_RULE), 0.85, 0.9);

  const sizes = [sourceTree.people.length, tree.people.length] as const;
  const isSameTree =
    haveMostPeopleInCommon(linkage.matchCount, sizes) ||
    haveSameNames(yield* scaleProgress(countCommonNames(linkage), 0.9, 0.9), sizes);
  if (isSameTree) {
    // The first pass removes alternatives, which decides ties that it had already passed.
    yield* scaleProgress(linkPeople(linkage, SAME_TREE_RULE), 0.9, 0.95);
    yield* scaleProgress(linkPeople(linkage, SAME_TREE_RULE), 0.95, 1);
  }
  return { ...linkage, isSameTree };
}

function linkByUid(linkage: Linkage): ChunkedTask<void> {
  const { source, target } = linkage;
  return forEachInBatches(source.tree.uidOwners, (person) => {
    if (source.getCounterpart(person)) return;
    const owner = findUidOwner(target.uids, getUniqueUids(source.uids, person));
    if (owner && findUidOwner(source.uids, getUniqueUids(target.uids, owner)) === person) {
      addLink(linkage, person, owner);
    }
  });
}

function* countCommonNames({ source, target }: Linkage): ChunkedTask<CommonNames> {
  let nameCount = 0;
  let personCount = 0;
  yield* forEachInBatches(source.tree.people, (person) => {
    const nameKey = source.namesakes.nameKeys[person.index];
    const sourcePeople = getNamesakes(source.namesakes, nameKey);
    const targetCount = getNamesakes(target.namesakes, nameKey).length;
    if (sourcePeople[0] !== person || targetCount === 0) return;
    nameCount += 1;
    personCount += Math.min(sourcePeople.length, targetCount);
  });
  return { nameCount, personCount };
}
