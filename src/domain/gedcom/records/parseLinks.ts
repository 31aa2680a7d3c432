import { addLinkStatement, type LinkStatements } from './parsePedigree';
import { appendItem } from './recordLists';
import {
  createFamilyDraft,
  createPersonDraft,
  type ChildLinkDraft,
  type FamilyDraft,
  type PedigreeOverride,
  type PersonDraft,
  type TreeDraft,
} from './TreeDraft';
import { getChildValue, VOID_POINTER } from '../../model/GedNode';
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
  const adoption: PedigreeOverride = {
    link: getOrAddChildLink(child, family),
    husbandPedigree: adoptingRole === 'WIFE' ? null : 'adopted',
    wifePedigree: adoptingRole === 'HUSB' ? null : 'adopted',
  };
  draft.pedigreeOverrides.push(adoption);
  if (adoption.husbandPedigree !== adoption.wifePedigree) draft.soleAdoptions.push(adoption);
}

function parseLinkPedigrees(reader: LineReader, draft: TreeDraft, link: ChildLinkDraft): void {
  const { level } = reader.line;
  reader.skipLine();
  if (reader.line.level <= level) return;
  const statements: LinkStatements = {
    familyPedigree: null,
    husbandPedigree: null,
    wifePedigree: null,
    isHusbandDisproven: false,
    isWifeDisproven: false,
  };
  while (reader.line.level > level) {
    const { tag } = reader.line;
    addLinkStatement(statements, tag, reader.readStructureValue());
  }
  const { familyPedigree, husbandPedigree, wifePedigree, isHusbandDisproven, isWifeDisproven } =
    statements;
  if (familyPedigree) {
    link.husbandPedigree = familyPedigree;
    link.wifePedigree = familyPedigree;
  }
  if (husbandPedigree || wifePedigree) {
    draft.pedigreeOverrides.push({ link, husbandPedigree, wifePedigree });
  }
  if (isHusbandDisproven || isWifeDisproven) {
    draft.disprovenLinks.push({ link, isHusbandDisproven, isWifeDisproven });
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
