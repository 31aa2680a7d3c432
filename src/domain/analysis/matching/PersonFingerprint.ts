import type { Sex } from '../../model/records';

/** Increase it when one file gives other fingerprints than before, so that they are refreshed. */
export const FINGERPRINT_VERSION = 2;

/** An `indirect` relative is a parent, spouse or child of a close relative. */
export const RELATIVE_ROLES = ['parent', 'spouse', 'child', 'indirect'] as const;

export interface RelativeFingerprint {
  readonly role: (typeof RELATIVE_ROLES)[number];
  readonly fullName: string;
  /** The DATE value of the birth or baptism. */
  readonly birthDate?: string;
  /** The DATE value of the death or burial. */
  readonly deathDate?: string;
}

/** Finds a person with too few facts for a match, while the record and the tree stay the same. */
export interface UnchangedRecord {
  /** The CRC-32 of `createSignature`. */
  readonly checksum: number;
  /** The sum of the checksums of all namesakes. */
  readonly namesakesChecksum: number;
  /** These two describe the tree. */
  readonly personCount: number;
  readonly sampledNameKeys: readonly string[];
}

/**
 * The facts that identify a person without an xref, which programs renumber on export. A
 * fingerprint of storage format 1 has none of the optional fields.
 */
export interface PersonFingerprint {
  /** `createFingerprint` omits a UID that two people have, but a stored one may hold such a UID. */
  readonly uids: readonly string[];
  readonly fullName: string;
  readonly givenName: string;
  readonly surname: string;
  readonly sex: Sex;
  /** The DATE value as the file has it. */
  readonly birthDate: string | null;
  readonly deathDate: string | null;
  /** These two are set only where the birth or the death is undated. */
  readonly baptismDate: string | null;
  readonly burialDate: string | null;
  /** Placeholder names are left out. */
  readonly parentNames: readonly string[];
  readonly spouseNames: readonly string[];
  /**
   * The strongest evidence that a namesake in the same file has too: a full date, a relative's name
   * or none. Once the file is gone, such evidence cannot tell the two apart.
   */
  readonly namesakeOverlap: 'date' | 'relative' | 'none';
  /** A bounded selection of the named relatives. It supersedes `parentNames` and `spouseNames`. */
  readonly relatives?: readonly RelativeFingerprint[];
  /**
   * The most evidence points that a namesake in the same file gets against this fingerprint. A
   * match must exceed them. It supersedes `namesakeOverlap`.
   */
  readonly namesakePoints?: number;
  /** A relative's UID. A file that has it keeps UIDs, so another UID there means another person. */
  readonly relativeUid?: string;
  /** Set only where the other fields are not enough. */
  readonly unchangedRecord?: UnchangedRecord;
  /** Names what the fingerprint was computed from, so that it is not computed from that again. */
  readonly source?: string;
}
