import { createComparableName, type Identity } from './Identity';
import { createLifeBounds, getLifeDates } from './LifeBounds';
import { LineReader } from '../../gedcom/lines/LineReader';
import { readUids } from '../../gedcom/readUids';
import { scanChunks, type ChunkedFile } from '../../gedcom/scanChunks';
import type { Family, Person } from '../../model/records';
import { getPartners } from '../../model/relatives';
import { forEachInBatches, scaleProgress, type ChunkedTask } from '../../task/ChunkedTask';
import { defineTreeIndex } from '../../task/TreeIndex';

const BATCH_SIZE = 50;
const NO_UIDS: readonly string[] = [];
const NO_RELATIVES: readonly RecordIdentity[] = [];

/** The identity of a person record. It holds no events and no reference to a tree. */
export interface RecordIdentity extends Identity, Pick<Person, 'index' | 'xref' | 'fullName'> {
  // Members of one family share these arrays, so linking replaces them and never appends.
  parents: readonly RecordIdentity[];
  spouses: readonly RecordIdentity[];
  children: readonly RecordIdentity[];
}

export interface FileIdentities {
  /** In file order, like `FamilyTree.people`. */
  readonly identities: readonly RecordIdentity[];
  /** A repeated xref belongs to its first record. */
  readonly identitiesByXref: ReadonlyMap<string, RecordIdentity>;
}

/** An xref appears twice when both the person and the family state the link. */
interface FamilyMembers {
  readonly partnerXrefs: string[];
  readonly childXrefs: string[];
}

export const identityIndex = defineTreeIndex(function* listIdentities(tree) {
  return (yield* readIdentities(tree)).identities;
});

export function* readIdentities(file: ChunkedFile): ChunkedTask<FileIdentities> {
  const identities: RecordIdentity[] = [];
  const identitiesByXref = new Map<string, RecordIdentity>();
  const families: FamilyMembers[] = [];
  const familiesByXref = new Map<string, FamilyMembers>();

  function getMembers({ xref }: Family): FamilyMembers {
    let members = familiesByXref.get(xref);
    if (!members) {
      members = { partnerXrefs: [], childXrefs: [] };
      families.push(members);
      familiesByXref.set(xref, members);
    }
    return members;
  }

  function addPerson(person: Person, uids: readonly string[]): void {
    const identity = createRecordIdentity(person, identities.length, uids);
    identities.push(identity);
    if (!identitiesByXref.has(person.xref)) identitiesByXref.set(person.xref, identity);
    for (const family of person.familyAsSpouse) getMembers(family).partnerXrefs.push(person.xref);
    for (const { family } of person.familyAsChild) getMembers(family).childXrefs.push(person.xref);
  }

  function addFamily(family: Family): void {
    const { partnerXrefs, childXrefs } = getMembers(family);
    for (const partner of getPartners(family)) partnerXrefs.push(partner.xref);
    for (const { child } of family.childLinks) childXrefs.push(child.xref);
  }

  function resolveXrefs(xrefs: readonly string[]): RecordIdentity[] {
    const members = Array.from(new Set(xrefs), (xref) => identitiesByXref.get(xref));
    return members.filter((member) => member !== undefined);
  }

  const scan = scanChunks(file, function* addChunk(chunk) {
    const hasUids = chunk.text.includes('UID');
    const getUids = ({ characterOffset }: Person): readonly string[] =>
      hasUids ? readUids(new LineReader(chunk.text, file.majorVersion, characterOffset)) : NO_UIDS;
    yield* forEachInBatches(
      chunk.people,
      (person) => addPerson(person, getUids(person)),
      BATCH_SIZE,
    );
    yield* forEachInBatches(chunk.families, addFamily);
  });
  yield* scaleProgress(scan, 0, 0.9);

  const linking = forEachInBatches(
    families,
    (members) => linkFamily(resolveXrefs(members.partnerXrefs), resolveXrefs(members.childXrefs)),
    BATCH_SIZE,
  );
  yield* scaleProgress(linking, 0.9, 1);
  return { identities, identitiesByXref };
}

function createRecordIdentity(
  person: Person,
  index: number,
  uids: readonly string[],
): RecordIdentity {
  const { xref, fullName, sex } = person;
  const { nameKey, isPlaceholder } = createComparableName(person);
  const bounds = createLifeBounds(getLifeDates(person));
  return {
    index,
    xref,
    uids,
    fullName,
    nameKey,
    isPlaceholder,
    sex,
    earliestBirthKey: bounds.earliestBirthKey,
    latestBirthKey: bounds.latestBirthKey,
    earliestDeathKey: bounds.earliestDeathKey,
    latestDeathKey: bounds.latestDeathKey,
    parents: NO_RELATIVES,
    spouses: NO_RELATIVES,
    children: NO_RELATIVES,
  };
}

function linkFamily(
  listedPartners: readonly RecordIdentity[],
  children: readonly RecordIdentity[],
): void {
  const partners = listedPartners.slice(0, 2);
  for (const partner of partners) {
    partner.spouses = mergeRelatives(
      partner.spouses,
      partners.filter((other) => other !== partner),
    );
    partner.children = mergeRelatives(partner.children, children);
  }
  for (const child of children) child.parents = mergeRelatives(child.parents, partners);
}

function mergeRelatives(
  existing: readonly RecordIdentity[],
  added: readonly RecordIdentity[],
): readonly RecordIdentity[] {
  if (added.length === 0) return existing;
  return existing.length === 0 ? added : Array.from(new Set(existing.concat(added)));
}
