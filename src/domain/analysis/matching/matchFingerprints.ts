import { compareFacts } from './compareFacts';
import {
  createFoldedName,
  hasCommonFullDate,
  hasCommonUid,
  isConfirmedNamesake,
  type FoldedName,
  type Identity,
} from './Identity';
import { identityIndex, type IdentityIndex } from './identityIndex';
import { createLifeBounds } from './LifeBounds';
import { matchIdentities } from './matchIdentities';
import type { PersonFingerprint } from './PersonFingerprint';
import type { OwnedUids } from './readUids';
import { parseDate } from '../../gedcom/date/parseDate';
import type { FamilyTree } from '../../model/FamilyTree';
import type { GedDate } from '../../model/GedDate';
import type { Person } from '../../model/records';
import { forEachInBatches, scaleProgress, type ChunkedTask } from '../../task/ChunkedTask';
import { foldText } from '../../text/foldText';
import { appendToGroup } from '../appendToGroup';

const BATCH_SIZE = 20;

interface StoredIdentity extends Identity, Pick<PersonFingerprint, 'namesakeOverlap'> {
  readonly xref: string;
}

/** Matches people whose file is gone. Both maps are keyed by their xrefs in that file. */
export function* matchFingerprints(
  fingerprintsByXref: ReadonlyMap<string, PersonFingerprint>,
  tree: FamilyTree,
): ChunkedTask<Map<string, Person>> {
  const sources = yield* scaleProgress(indexFingerprints(fingerprintsByXref), 0, 0.05);
  const targets = yield* scaleProgress(identityIndex.load(tree), 0.05, 0.85);
  const matches = yield* scaleProgress(matchIdentities(sources, targets), 0.85, 0.95);

  const peopleByXref = new Map<string, Person>();
  function addIfCertain([source, person]: [StoredIdentity, Person]): void {
    const target = targets.getIdentity(person);
    const isCertain = hasCommonUid(source, target)
      ? isUidMatchPlausible(source, target, targets)
      : excludesNamesakes(source, target);
    if (isCertain) peopleByXref.set(source.xref, person);
  }
  yield* scaleProgress(forEachInBatches([...matches], addIfCertain, BATCH_SIZE), 0.95, 1);
  return peopleByXref;
}

/** The file that is gone may have given the UID to two people, of whom `target` is the other. */
function isUidMatchPlausible(
  source: StoredIdentity,
  target: Identity,
  targets: IdentityIndex<Person>,
): boolean {
  const comparison = compareFacts(source, target);
  return comparison === 'corrected'
    ? !hasUncorrectedPerson(source, targets)
    : comparison === 'consistent';
}

/** Returns whether someone without the UID of `source` is certainly that person by other facts. */
function hasUncorrectedPerson(source: StoredIdentity, targets: IdentityIndex<Person>): boolean {
  if (source.namesakeOverlap === 'date') return false;
  const namesakes = targets.ownersByNameKey.get(source.nameKey) ?? [];
  return namesakes
    .map(targets.getIdentity)
    .some(
      (namesake) =>
        !hasCommonUid(source, namesake) &&
        isConfirmedNamesake(source, namesake) &&
        excludesNamesakes(source, namesake),
    );
}

/** Returns whether `target` agrees in something that no namesake of `source` had. */
function excludesNamesakes(source: StoredIdentity, target: Identity): boolean {
  if (source.namesakeOverlap === 'none') return true;
  return source.namesakeOverlap === 'relative' && hasCommonFullDate(source, target);
}

function* indexFingerprints(
  fingerprintsByXref: ReadonlyMap<string, PersonFingerprint>,
): ChunkedTask<IdentityIndex<StoredIdentity>> {
  const uidEntries: OwnedUids<StoredIdentity>[] = [];
  const ownersByNameKey = new Map<string, StoredIdentity[]>();

  function addFingerprint([xref, fingerprint]: [string, PersonFingerprint]): void {
    const identity = createStoredIdentity(xref, fingerprint);
    uidEntries.push({ owner: identity, uids: identity.uids });
    appendToGroup(ownersByNameKey, identity.nameKey, identity);
  }

  yield* forEachInBatches([...fingerprintsByXref], addFingerprint, BATCH_SIZE);
  return { uidEntries, ownersByNameKey, getIdentity: (owner) => ({ ...owner, owner }) };
}

function createStoredIdentity(xref: string, fingerprint: PersonFingerprint): StoredIdentity {
  const { uids, sex, namesakeOverlap } = fingerprint;
  return {
    ...createFoldedName(fingerprint),
    ...createLifeBounds({
      birthDate: parseStoredDate(fingerprint.birthDate),
      deathDate: parseStoredDate(fingerprint.deathDate),
      baptismDate: parseStoredDate(fingerprint.baptismDate),
      burialDate: parseStoredDate(fingerprint.burialDate),
    }),
    xref,
    uids,
    sex,
    namesakeOverlap,
    parents: fingerprint.parentNames.map(createRelativeName),
    spouses: fingerprint.spouseNames.map(createRelativeName),
  };
}

function parseStoredDate(text: string | null): GedDate | null {
  return text === null ? null : parseDate(text);
}

function createRelativeName(fullName: string): FoldedName {
  return { nameKey: foldText(fullName), isPlaceholder: false };
}
