import {
  createComparableName,
  hasCommonFullDate,
  hasCommonUid,
  type ComparableName,
  type Identity,
} from './Identity';
import { createLifeBounds } from './LifeBounds';
import { matchIdentities } from './matchIdentities';
import type { PersonFingerprint } from './PersonFingerprint';
import { identityIndex } from './readIdentities';
import { parseDate } from '../../gedcom/date/parseDate';
import type { FamilyTree } from '../../model/FamilyTree';
import type { GedDate } from '../../model/GedDate';
import type { Person } from '../../model/records';
import { forEachInBatches, scaleProgress, type ChunkedTask } from '../../task/ChunkedTask';
import { foldText } from '../text/foldText';

const BATCH_SIZE = 50;

interface StoredIdentity extends Identity, Pick<PersonFingerprint, 'namesakeOverlap'> {
  readonly xref: string;
}

/** Matches people whose file is gone. Both maps are keyed by their xrefs in that file. */
export function* matchFingerprints(
  fingerprintsByXref: ReadonlyMap<string, PersonFingerprint>,
  tree: FamilyTree,
): ChunkedTask<Map<string, Person>> {
  const sources: StoredIdentity[] = [];
  const conversion = forEachInBatches(
    [...fingerprintsByXref],
    ([xref, fingerprint]) => sources.push(createStoredIdentity(xref, fingerprint)),
    BATCH_SIZE,
  );
  yield* scaleProgress(conversion, 0, 0.05);
  const identities = yield* scaleProgress(identityIndex.load(tree), 0.05, 0.85);
  const matches = yield* scaleProgress(matchIdentities(sources, identities), 0.85, 1);

  const peopleByXref = new Map<string, Person>();
  for (const [source, target] of matches) {
    const person = tree.people[target.index];
    if (person && excludesNamesakes(source, target)) peopleByXref.set(source.xref, person);
  }
  return peopleByXref;
}

/** Returns whether `target` agrees in something that no namesake of `source` had. */
function excludesNamesakes(source: StoredIdentity, target: Identity): boolean {
  if (source.namesakeOverlap === 'none' || hasCommonUid(source, target)) return true;
  return source.namesakeOverlap === 'relative' && hasCommonFullDate(source, target);
}

function createStoredIdentity(xref: string, fingerprint: PersonFingerprint): StoredIdentity {
  const { uids, sex, namesakeOverlap } = fingerprint;
  return {
    ...createComparableName(fingerprint),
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

function createRelativeName(fullName: string): ComparableName {
  return { nameKey: foldText(fullName), isPlaceholder: false };
}
