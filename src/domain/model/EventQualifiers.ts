/** The rare substructures of an event that decide its rank, its order and the age shown. */
export interface EventQualifiers {
  /** How the file rates this version of a fact. `getPreferredEvent` applies it. */
  readonly mark?: 'primary' | 'alternative' | 'disproven';
  /** The SDATE value as written. */
  readonly sortDateText?: string;
  /** The AGE values as written. A family event has one for each partner. */
  readonly ageText?: string;
  readonly husbandAgeText?: string;
  readonly wifeAgeText?: string;
}
