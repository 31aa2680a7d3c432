import type { GedEvent } from '../../model/records';
import { foldText } from '../../text/foldText';
import { normalizePlaceName, splitPlaceParts } from '../../text/placeNames';

interface PlaceLabel {
  readonly fullName: string;
  /** The most specific part, or `fullName` if another of the places has the same one. */
  readonly shortName: string;
}

/** Returns each place of `events` once, in the order of first occurrence. */
export function listDistinctPlaces(events: readonly GedEvent[]): PlaceLabel[] {
  const labelsByKey = new Map<string, PlaceLabel>();
  for (const { place } of events) {
    const [shortName] = splitPlaceParts(place);
    const fullName = normalizePlaceName(place);
    if (shortName !== undefined) labelsByKey.set(foldText(fullName), { fullName, shortName });
  }
  const labels = [...labelsByKey.values()];
  return labels.map((label) => {
    const isAmbiguous = labels.some(
      (other) => other !== label && other.shortName === label.shortName,
    );
    return isAmbiguous ? { ...label, shortName: label.fullName } : label;
  });
}
