import type { ParseWarning, ParseWarningKind } from './ParseWarning';
import type { RecordLocation } from './RecordLocation';
import type { Family, Person } from './records';
import type { TextEncoding } from './TextEncoding';

/** A level-0 record other than INDI and FAM, such as SOUR, NOTE, OBJE or REPO. */
export interface SupportingRecord extends RecordLocation {
  readonly xref: string;
  readonly tag: string;
}

type EncodingNoticeCause = 'legacyCharset' | 'unknownCharset' | 'undecodableBytes';

export interface FamilyTree {
  /** HEAD.GEDC.VERS for display: 7.0.x is "7.0", and a missing version is "5.5.1". */
  readonly version: string;
  readonly majorVersion: number;
  /** The name and version of the program that wrote the file, from HEAD.SOUR. */
  readonly producer: string | null;
  /** HEAD.CHAR as written. */
  readonly declaredCharset: string | null;
  /** The encoding that the file declares through its first bytes or HEAD.CHAR. */
  readonly declaredEncoding: TextEncoding;
  /** The encoding in which `chunks` are decoded: the user's choice, else `declaredEncoding`. */
  readonly encoding: TextEncoding;
  /** Why the text may be decoded wrongly; null when nothing suggests it. */
  readonly encodingNoticeCause: EncodingNoticeCause | null;
  /** Record-aligned views of the file's bytes, without the BOM. */
  readonly chunks: readonly Uint8Array[];
  /** For each of `chunks`, a superset of the tags of its lines. */
  readonly tagsByChunk: readonly ReadonlySet<string>[];
  /** In file order. */
  readonly people: readonly Person[];
  readonly families: readonly Family[];
  readonly eventCount: number;
  readonly peopleByXref: ReadonlyMap<string, Person>;
  readonly familiesByXref: ReadonlyMap<string, Family>;
  readonly supportingRecordsByXref: ReadonlyMap<string, SupportingRecord>;
  /** The people whose record has one of `RESTRICTION_TAGS`, in file order and once for each line. */
  readonly restrictionOwners: readonly Person[];
  /** The people whose record may have a name besides `fullName`, in file order and once each. */
  readonly otherNameOwners: readonly Person[];
  /** The people whose record has a UID or _UID line, in file order and once for each line. */
  readonly uidOwners: readonly Person[];
  /** The value of that line for each of `uidOwners`, as written. */
  readonly uidValues: readonly string[];
  /** At most `MAX_WARNINGS_PER_KIND` of each kind; `warningCounts` has the totals. */
  readonly warnings: readonly ParseWarning[];
  readonly warningCounts: Readonly<Record<ParseWarningKind, number>>;
}
