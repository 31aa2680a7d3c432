import { removeContactDetails } from './contactDetails';
import { createRedactor, type Redaction } from './createRedactor';
import type { HiddenReason } from './hiddenPeopleIndex';
import { listPrintableEvents, readCemetery } from './printableFacts';
import {
  getPublicUnionStatus,
  hasRestrictedMedia,
  hasRestrictedName,
  hasRestrictedParentage,
} from './restrictions';
import { removePrivateText } from '../../gedcom/privateMarkup';
import { readRecord } from '../../gedcom/readRecord';
import type { FamilyTree } from '../../model/FamilyTree';
import { getMainParents } from '../../model/parents';
import type { ChildLink, Family, GedEvent, Person } from '../../model/records';
import { getUnionStatus } from '../../model/unions';

/** It is not exported, so that no other module can create a `PrintablePerson`. */
const PRINTABLE = Symbol('printable');

/**
 * What a printed page may show of a person. Its families and relatives are printable too, so the
 * model's accessors, the layouts and the formatters can disclose nothing more from it.
 */
export interface PrintablePerson extends Person {
  readonly [PRINTABLE]: true;
  /** A hidden person has no sex and no events. */
  readonly isHidden: boolean;
  /** False when the name is the placeholder "Living" or "Private". */
  readonly showsName: boolean;
  readonly showsPortrait: boolean;
  /** When false, every link to a parent reads as by birth. */
  readonly showsLinkTypes: boolean;
  readonly cemetery: string | null;
}

export interface PrintableFamily extends Family {
  /** A hidden family has no events. Its couple read as "partners", which is true of any couple. */
  readonly isHidden: boolean;
}

export interface PrintContext {
  readonly tree: FamilyTree;
  /** Null when nothing is hidden. */
  readonly redaction: Redaction | null;
  readonly placeholderNames: Readonly<Record<HiddenReason, string>>;
  readonly revealedPeople: readonly Person[];
  readonly getPerson: (person: Person) => PrintablePerson;
  readonly getFamily: (family: Family) => PrintableFamily;
  readonly getLinks: (links: readonly ChildLink[]) => ChildLink[];
}

// Each field is listed, so that a new field of the model needs a decision here. The links are
// getters, so that only the records that a page reaches are read; Babel's object spread would call them.

export function createPrintablePerson(person: Person, context: PrintContext): PrintablePerson {
  const { tree, redaction } = context;
  const node = readRecord(tree, person);
  const redactor = redaction && createRedactor(person, node, redaction);
  const isHidden = redaction !== null && redactor === null;
  const showsName =
    context.revealedPeople.includes(person) || !(isHidden || (redactor && hasRestrictedName(node)));
  const showsLinkTypes = !(isHidden || (redactor && hasRestrictedParentage(node)));
  const placeholder = context.placeholderNames[redaction?.hiddenPeople.get(person) ?? 'private'];
  const scrubName = (name: string): string =>
    redaction ? removeContactDetails(removePrivateText(name)) : name;
  const childLinks = showsLinkTypes ? person.familyAsChild : sortMainLinksFirst(person);
  const printablePerson = {
    [PRINTABLE]: true as const,
    kind: person.kind,
    index: person.index,
    xref: person.xref,
    chunkIndex: person.chunkIndex,
    characterOffset: person.characterOffset,
    isHidden,
    showsName,
    showsPortrait: !(isHidden || (redactor && hasRestrictedMedia(tree, node))),
    showsLinkTypes,
    givenName: showsName ? scrubName(person.givenName) : placeholder,
    surname: showsName ? scrubName(person.surname) : '',
    fullName: showsName ? scrubName(person.fullName) : placeholder,
    nameDetails: showsName ? scrubNameDetails(person, scrubName) : null,
    sex: isHidden ? 'U' : person.sex,
    cemetery: isHidden ? null : readCemetery(person, node, redactor),
    events: new Array<GedEvent>(),
    disprovenFamilyAsChild: [],
    get familyAsChild() {
      return context.getLinks(childLinks);
    },
    get familyAsSpouse() {
      return person.familyAsSpouse.map(context.getFamily);
    },
  };
  if (!isHidden) {
    printablePerson.events = listPrintableEvents(person, node, redactor, printablePerson);
  }
  return printablePerson;
}

export function createPrintableFamily(family: Family, context: PrintContext): PrintableFamily {
  const { tree, redaction } = context;
  const node = readRecord(tree, family);
  const redactor = redaction && createRedactor(family, node, redaction);
  const isHidden = redaction !== null && redactor === null;
  const status = redaction ? getPublicUnionStatus(family, node) : getUnionStatus(family);
  const printableFamily = {
    kind: family.kind,
    index: family.index,
    xref: family.xref,
    chunkIndex: family.chunkIndex,
    characterOffset: family.characterOffset,
    isHidden,
    husband: family.husband && context.getPerson(family.husband),
    wife: family.wife && context.getPerson(family.wife),
    events: new Array<GedEvent>(),
    statedUnion: {
      isUnmarried: isHidden || !status.isMarriage,
      hasEnded: !isHidden && status.hasEnded,
      dissolutions: [],
    },
    disprovenChildLinks: [],
    get childLinks() {
      return context.getLinks(family.childLinks);
    },
  };
  if (!isHidden) {
    printableFamily.events = listPrintableEvents(family, node, redactor, printableFamily);
  }
  return printableFamily;
}

export function createPrintableLink(link: ChildLink, context: PrintContext): ChildLink {
  const child = context.getPerson(link.child);
  return {
    child,
    family: context.getFamily(link.family),
    husbandPedigree: child.showsLinkTypes ? link.husbandPedigree : 'birth',
    wifePedigree: child.showsLinkTypes ? link.wifePedigree : 'birth',
    disprovenParent:
      child.showsLinkTypes && link.disprovenParent ? context.getPerson(link.disprovenParent) : null,
  };
}

function scrubNameDetails(
  { nameDetails }: Person,
  scrubName: (name: string) => string,
): Person['nameDetails'] {
  return (
    nameDetails && {
      baseName: scrubName(nameDetails.baseName),
      prefix: scrubName(nameDetails.prefix),
      callName: scrubName(nameDetails.callName),
      // Only the search reads them.
      otherWords: [],
    }
  );
}

/** Among links without types a chart follows the first, which must be the one that the screen shows. */
function sortMainLinksFirst(person: Person): ChildLink[] {
  const { father, mother } = getMainParents(person);
  const countMainParents = ({ family }: ChildLink): number =>
    Number(family === father?.family) + Number(family === mother?.family);
  return [...person.familyAsChild].sort(
    (first, second) => countMainParents(second) - countMainParents(first),
  );
}
