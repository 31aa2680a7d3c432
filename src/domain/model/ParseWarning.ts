import type { Family, Person } from './records';

/** `extraPartner` is a link from a person to a family that already has two other partners. */
export type ParseWarningKind =
  'missingRecord' | 'duplicateXref' | 'extraPartner' | 'missingTrailer';

export interface ParseWarning {
  readonly kind: ParseWarningKind;
  /** The record that holds the fault; null when it is neither a person nor a family. */
  readonly record: Person | Family | null;
}
