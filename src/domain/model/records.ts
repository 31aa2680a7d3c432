import type { EventQualifiers } from './EventQualifiers';
import type { GedDate } from './GedDate';
import type { RecordLocation } from './RecordLocation';

// Person, Family and GedEvent refer to each other, so they share one module.

export type Sex = 'M' | 'F' | 'U';

interface NameDetails {
  /** See `getBaseName`. */
  readonly baseName: string;
  readonly prefix: string;
  readonly callName: string;
  /** The words of the given name, call name and surname pieces that `fullName` lacks. */
  readonly otherWords: readonly string[];
}

export interface Person extends RecordLocation {
  readonly kind: 'person';
  /** Index in `FamilyTree.people`. */
  readonly index: number;
  /** With its `@` signs; unique in the tree. */
  readonly xref: string;
  readonly givenName: string;
  readonly surname: string;
  /** The primary name in written order, with all pieces and without slashes; empty if unnamed. */
  readonly fullName: string;
  /** Null when the pieces of the primary name only repeat its value. */
  readonly nameDetails: NameDetails | null;
  readonly sex: Sex;
  /** In file order. */
  readonly events: readonly GedEvent[];
  /** Without the links that the file marks as disproven. */
  readonly familyAsChild: readonly ChildLink[];
  /** For listing only: a disproven link makes nobody a relative. */
  readonly disprovenFamilyAsChild: readonly ChildLink[];
  readonly familyAsSpouse: readonly Family[];
}

export interface Family extends RecordLocation {
  readonly kind: 'family';
  /** Index in `FamilyTree.families`. */
  readonly index: number;
  readonly xref: string;
  /** The HUSB and WIFE roles imply no sex. */
  readonly husband: Person | null;
  readonly wife: Person | null;
  /** Without the links that the file marks as disproven. */
  readonly childLinks: readonly ChildLink[];
  /** For listing only: a disproven link makes nobody a relative. */
  readonly disprovenChildLinks: readonly ChildLink[];
  readonly events: readonly GedEvent[];
  /** For the model only. Call `getUnionStatus`. */
  readonly statedUnion: StatedUnion;
}

/** What a family's status tags and event types say about the couple. */
export interface StatedUnion {
  readonly isUnmarried: boolean;
  readonly hasEnded: boolean;
  /** The custom events that stand for a divorce or an annulment. */
  readonly dissolutions: readonly GedEvent[];
}

/** `birth` is the only blood link. It also stands for an absent, "natural" or "unknown" type. */
export type Pedigree = 'birth' | 'adopted' | 'foster' | 'step' | 'other';

/** One child's membership of one family, shared by `familyAsChild` and `childLinks`. */
export interface ChildLink {
  readonly child: Person;
  readonly family: Family;
  readonly husbandPedigree: Pedigree;
  readonly wifePedigree: Pedigree;
  /** The partner who is disproven while the link holds for the other. Their type is `other`. */
  readonly disprovenParent?: Person | null;
}

export interface GedEvent {
  readonly owner: Person | Family;
  /** Index of the event's node in the `children` of its owner's record. */
  readonly nodeIndex: number;
  /** A standard tag such as BIRT, a type from `eventTags` such as FUNERAL, or an unknown tag. */
  readonly type: string;
  /** The TYPE substructure, such as "Voyage". */
  readonly typeDescription: string | null;
  /** The line value, such as "Blacksmith"; null for the bare assertion "Y". */
  readonly value: string | null;
  /** The DATE value as written. `getEventDate` parses it. */
  readonly dateText: string | null;
  readonly place: string | null;
  /** Null for the great majority of events, which have none of them. */
  readonly qualifiers: EventQualifiers | null;
  /** Whether the event has the value "Y", an AGE or a CAUS. Each states that it happened. */
  readonly isAsserted: boolean;
  /** The tree's date parser, which returns one shared date for equal texts. */
  readonly parseDate: (dateText: string) => GedDate;
  /** For `getEventDate` only. */
  cachedDate: GedDate | null;
}
