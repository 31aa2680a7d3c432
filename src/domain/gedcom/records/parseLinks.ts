import { parsePedigree } from './parsePedigree';
import { appendItem } from './recordLists';
import {
  createFamilyDraft,
  createPersonDraft,
  type ChildLinkDraft,
  type FamilyDraft,
  type PersonDraft,
  type TreeDraft,
} from './TreeDraft';
import { getChildValue, VOID_POINTER } from '../../model/GedNode';
import type { Pedigree } from '../../model/records';
import type { LineReader } from '../lines/LineReader';
import { readNode } from '../lines/readNode';

/** Consumes INDI.FAMS. */
export function parseFamilyAsSpouse(
  reader: LineReader,
  draft: TreeDraft,
  person: PersonDraft,
): void {
  const family = resolvePointer(reader, draft, draft.familiesByXref, createFamilyDraft);
  reader.skipStructure();
  if (family) addFamilyAsSpouse(person, family);
}

/** Consumes FAM.HUSB or FAM.WIFE. */
export function parsePartner(reader: LineReader, draft: TreeDraft, family: FamilyDraft): void {
  const partner = resolvePointer(reader, draft, draft.peopleByXref, createPersonDraft);
  if (reader.line.tag === 'HUSB') family.husband ??= partner;
  else family.wife ??= partner;
  reader.skipStructure();
  if (partner) addFamilyAsSpouse(partner, family);
}

/** Consumes INDI.FAMC. */
export function parseFamilyAsChild(reader: LineReader, draft: TreeDraft, child: PersonDraft): void {
  const family = resolvePointer(reader, draft, draft.familiesByXref, createFamilyDraft);
  if (family) parseLinkPedigrees(reader, draft, getOrAddChildLink(child, family));
  else reader.skipStructure();
}

/** Consumes FAM.CHIL. */
export function parseChild(reader: LineReader, draft: TreeDraft, family: FamilyDraft): void {
  const child = resolvePointer(reader, draft, draft.peopleByXref, createPersonDraft);
  if (!child) {
    reader.skipStructure();
    return;
  }
  const link = getOrAddChildLink(child, family);
  if (!link.isListedByFamily) family.childLinks = appendItem(family.childLinks, link);
  link.isListedByFamily = true;
  parseLinkPedigrees(reader, draft, link);
}

/** Consumes INDI.ADOP.FAMC, whose own ADOP line names the adopting parent. */
export function parseAdoptiveFamily(
  reader: LineReader,
  draft: TreeDraft,
  child: PersonDraft,
): void {
  const family = resolvePointer(reader, draft, draft.familiesByXref, createFamilyDraft);
  const adoptingRole = getChildValue(readNode(reader), 'ADOP')?.toUpperCase();
  if (!family) return;
  draft.pedigreeOverrides.push({
    link: getOrAddChildLink(child, family),
    husbandPedigree: adoptingRole === 'WIFE' ? null : 'adopted',
    wifePedigree: adoptingRole === 'HUSB' ? null : 'adopted',
  });
}

function parseLinkPedigrees(reader: LineReader, draft: TreeDraft, link: ChildLinkDraft): void {
  const { level } = reader.line;
  let familyPedigree: Pedigree | null = null;
  let husbandPedigree: Pedigree | null = null;
  let wifePedigree: Pedigree | null = null;
  reader.skipLine();
  while (reader.line.level > level) {
    const { tag } = reader.line;
    const value = reader.readStructureValue();
    if (tag === 'PEDI' || tag === '_PEDI') familyPedigree = parsePedigree(value);
    else if (tag === '_FREL') husbandPedigree = parsePedigree(value);
    else if (tag === '_MREL') wifePedigree = parsePedigree(value);
  }
  if (familyPedigree) {
    link.husbandPedigree = familyPedigree;
    link.wifePedigree = familyPedigree;
  }
  if (husbandPedigree || wifePedigree) {
    draft.pedigreeOverrides.push({ link, husbandPedigree, wifePedigree });
  }
}

/** Returns the record that the current line points to: a placeholder if it has not been read. */
function resolvePointer<Draft extends PersonDraft | FamilyDraft>(
  reader: LineReader,
  draft: TreeDraft,
  recordsByXref: Map<string, Draft>,
  createRecord: (xref: string) => Draft,
): Draft | null {
  // A value that is a known xref needs no validation.
  const knownRecord = recordsByXref.get(reader.getLineValue());
  if (knownRecord) return knownRecord;
  const xref = reader.getPointer();
  if (xref === null || xref === VOID_POINTER) return null;
  const record = recordsByXref.get(xref);
  if (record) return record;
  const placeholder = createRecord(xref);
  recordsByXref.set(xref, placeholder);
  draft.forwardReferences.push(placeholder);
  return placeholder;
}

function addFamilyAsSpouse(person: PersonDraft, family: FamilyDraft): void {
  if (person.familyAsSpouse.includes(family)) return;
  person.familyAsSpouse = appendItem(person.familyAsSpouse, family);
}

function getOrAddChildLink(child: PersonDraft, family: FamilyDraft): ChildLinkDraft {
  for (const link of child.familyAsChild) {
    if (link.family === family) return link;
  }
  const link: ChildLinkDraft = {
    husbandPedigree: 'birth',
    wifePedigree: 'birth',
    isListedByFamily: false,
    child,
    family,
  };
  child.familyAsChild = appendItem(child.familyAsChild, link);
  return link;
}
