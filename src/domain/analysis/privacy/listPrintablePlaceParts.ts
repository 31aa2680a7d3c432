import type { PrintablePerson } from './printableRecords';
import { foldText } from '../../text/foldText';
import { splitPlaceParts } from '../../text/placeNames';
import { isBurial } from '../places/cemeteries';
import type { Place } from '../places/placeIndex';

/**
 * Returns the parts of `place` that the printable facts of `person` name, the most specific first.
 * The place index holds the file's own text, which may be a living person's address.
 */
export function listPrintablePlaceParts(place: Place, person: PrintablePerson): string[] {
  const events = [person, ...person.familyAsSpouse].flatMap((record) => record.events);
  const texts = [
    person.cemetery,
    ...events.map((event) => event.place),
    ...events.filter(isBurial).map(({ value }) => value),
  ];
  const printableKeys = texts.flatMap(splitPlaceParts).map(foldText);
  return splitPlaceParts(place.fullName).filter((part) => printableKeys.includes(foldText(part)));
}
