import type { Sex } from '../../model/records';

/** The facts that identify a person without an xref, which programs renumber on export. */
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
}
