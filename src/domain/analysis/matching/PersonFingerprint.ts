import type { Sex } from '../../model/records';

/** The facts that identify a person without an xref, which programs renumber on export. */
export interface PersonFingerprint {
  readonly uids: readonly string[];
  readonly fullName: string;
  readonly givenName: string;
  readonly surname: string;
  readonly sex: Sex;
  /** The DATE value as the file has it. */
  readonly birthDate: string | null;
  readonly deathDate: string | null;
  readonly parentNames: readonly string[];
  readonly spouseNames: readonly string[];
  /**
   * What distinguishes the person from everyone else in their file: the name alone, the name with
   * a full date, or neither (null). Matching depends on it once that file is gone.
   */
  readonly uniqueBy: 'name' | 'date' | null;
}
