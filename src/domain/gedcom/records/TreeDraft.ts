import { NO_ITEMS } from './recordLists';
import { memoize } from '../../memoize';
import type { SupportingRecord } from '../../model/FamilyTree';
import type { ParseWarning, ParseWarningKind } from '../../model/ParseWarning';
import type {
  ChildLink,
  Family,
  GedEvent,
  Pedigree,
  Person,
  StatedUnion,
} from '../../model/records';
import { parseDate } from '../date/parseDate';
import { MAX_WARNINGS_PER_KIND } from '../limits';

/** The `index` of a placeholder: a record that a pointer names and that has not been read. */
export const PLACEHOLDER_INDEX = -1;

const NO_STATED_UNION: StatedUnion = { isUnmarried: false, hasEnded: false, dissolutions: [] };

export type Mutable<Value> = { -readonly [Key in keyof Value]: Value[Key] };

export interface PersonDraft extends Mutable<Person> {
  events: GedEvent[];
  familyAsChild: ChildLinkDraft[];
  disprovenFamilyAsChild: ChildLinkDraft[];
  familyAsSpouse: FamilyDraft[];
}

export interface FamilyDraft extends Mutable<Family> {
  events: GedEvent[];
  childLinks: ChildLinkDraft[];
  disprovenChildLinks: ChildLinkDraft[];
}

export interface ChildLinkDraft extends Mutable<ChildLink> {
  child: PersonDraft;
  family: FamilyDraft;
  /** Whether a CHIL line has put the link in `family.childLinks`. */
  isListedByFamily: boolean;
}

/** Pedigree types for single parents, which win over a PEDI for both; null where none is given. */
export interface PedigreeOverride {
  readonly link: ChildLinkDraft;
  readonly husbandPedigree: Pedigree | null;
  readonly wifePedigree: Pedigree | null;
}

export interface DisprovenLink {
  readonly link: ChildLinkDraft;
  readonly isHusbandDisproven: boolean;
  readonly isWifeDisproven: boolean;
}

/** The mutable state of one parse. */
export interface TreeDraft {
  readonly people: PersonDraft[];
  readonly families: FamilyDraft[];
  readonly peopleByXref: Map<string, PersonDraft>;
  readonly familiesByXref: Map<string, FamilyDraft>;
  readonly supportingRecordsByXref: Map<string, SupportingRecord>;
  readonly restrictionOwners: Person[];
  readonly otherNameOwners: Person[];
  readonly uidOwners: Person[];
  readonly uidValues: string[];
  /** The records that started as placeholders. */
  readonly forwardReferences: (PersonDraft | FamilyDraft)[];
  readonly recordsWithoutUniqueXref: (PersonDraft | FamilyDraft | SupportingRecord)[];
  readonly pedigreeOverrides: PedigreeOverride[];
  /** The links whose ADOP event names one partner only. */
  readonly soleAdoptions: PedigreeOverride[];
  readonly disprovenLinks: DisprovenLink[];
  /** The families with a MARR that has a note but no date or place. */
  readonly familiesWithMarriageNote: Set<FamilyDraft>;
  // These functions are memoized, so equal values share one result.
  readonly cleanPlace: (text: string) => string | null;
  readonly parseDate: GedEvent['parseDate'];
  readonly warnings: ParseWarning[];
  readonly warningCounts: Record<ParseWarningKind, number>;
  eventCount: number;
  lastRecordTag: string;
}

export function createTreeDraft(): TreeDraft {
  return {
    people: [],
    families: [],
    peopleByXref: new Map(),
    familiesByXref: new Map(),
    supportingRecordsByXref: new Map(),
    restrictionOwners: [],
    otherNameOwners: [],
    uidOwners: [],
    uidValues: [],
    forwardReferences: [],
    recordsWithoutUniqueXref: [],
    pedigreeOverrides: [],
    soleAdoptions: [],
    disprovenLinks: [],
    familiesWithMarriageNote: new Set(),
    cleanPlace: memoize((text) => text.trim() || null),
    parseDate: memoize(parseDate),
    warnings: [],
    warningCounts: { missingRecord: 0, duplicateXref: 0, extraPartner: 0, missingTrailer: 0 },
    eventCount: 0,
    lastRecordTag: '',
  };
}

export function createPersonDraft(xref: string): PersonDraft {
  return {
    kind: 'person',
    chunkIndex: 0,
    characterOffset: 0,
    givenName: '',
    surname: '',
    fullName: '',
    nameDetails: null,
    sex: 'U',
    index: PLACEHOLDER_INDEX,
    xref,
    events: NO_ITEMS,
    familyAsChild: NO_ITEMS,
    disprovenFamilyAsChild: NO_ITEMS,
    familyAsSpouse: NO_ITEMS,
  };
}

export function createFamilyDraft(xref: string): FamilyDraft {
  return {
    kind: 'family',
    chunkIndex: 0,
    characterOffset: 0,
    husband: null,
    wife: null,
    index: PLACEHOLDER_INDEX,
    xref,
    events: NO_ITEMS,
    childLinks: NO_ITEMS,
    disprovenChildLinks: NO_ITEMS,
    statedUnion: NO_STATED_UNION,
  };
}

export function addWarning(
  draft: TreeDraft,
  kind: ParseWarningKind,
  record: Person | Family | null,
): void {
  draft.warningCounts[kind] += 1;
  if (draft.warningCounts[kind] <= MAX_WARNINGS_PER_KIND) draft.warnings.push({ kind, record });
}
