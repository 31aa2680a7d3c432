import type { Coordinates } from '../../gazetteer/Coordinates';
import type { EntryKind } from '../../gazetteer/readEntry';

/** `file` stands for the file's own coordinates, and the others for an entry of the gazetteer. */
type LocationPrecision = 'file' | EntryKind;

export interface PlaceLocation extends Coordinates {
  readonly precision: LocationPrecision;
  /** Whether the user chose the town, for this place or for one that contains it. */
  readonly isChosen: boolean;
}

/** An approximate location is the middle of a county, a region or a country. */
export function isApproximate({ precision }: PlaceLocation): boolean {
  return precision !== 'file' && precision !== 'town';
}
