import type { Mutable } from './TreeDraft';
import { isGenericEventType } from '../../model/events';
import type { FamilyTree } from '../../model/FamilyTree';
import type { GedEvent, Person } from '../../model/records';
import { forEachInBatches, scaleProgress, type ChunkedTask } from '../../task/ChunkedTask';
import { splitPlaceParts } from '../../text/placeNames';

/** Family Tree Maker for Windows had one field for the place or the description of a fact. */
const PRODUCER_WITH_ONE_FIELD = /^(?:Family Tree Maker|FT[MW]\b)/i;
/** A fact of such a type says nothing without a value. */
const DESCRIBED_TYPES: ReadonlySet<string> = new Set([
  'CAST',
  'DSCR',
  'NATI',
  'OCCU',
  'RELI',
  'TITL',
]);
const BATCH_SIZE = 2000;

/**
 * Makes the PLAC of a fact its value where it is a description, as in OCCU.PLAC "Banker". It stays
 * a place if its last part occurs in the place of one of the file's dated events.
 */
export function* movePlaceDescriptions({ producer, people }: FamilyTree): ChunkedTask<void> {
  if (!PRODUCER_WITH_ONE_FIELD.test(producer ?? '')) return;
  const candidates: Mutable<GedEvent>[] = [];
  const datedPlaces = new Set<string>();
  function collectEvents({ events }: Person): void {
    for (const event of events) {
      if (event.place === null) continue;
      if (mayHoldDescription(event)) candidates.push(event);
      else if (event.dateText !== null) datedPlaces.add(event.place);
    }
  }
  yield* scaleProgress(forEachInBatches(people, collectEvents, BATCH_SIZE), 0, 0.5);
  if (candidates.length === 0) return;

  const knownParts = new Set<string>();
  function addParts(place: string): void {
    for (const part of splitPlaceParts(place)) knownParts.add(part);
  }
  yield* scaleProgress(forEachInBatches([...datedPlaces], addParts, BATCH_SIZE), 0.5, 0.9);

  function moveDescription(event: Mutable<GedEvent>): void {
    const lastPart = splitPlaceParts(event.place).at(-1);
    if (lastPart === undefined || knownParts.has(lastPart)) return;
    event.value = event.place;
    event.place = null;
  }
  yield* scaleProgress(forEachInBatches(candidates, moveDescription, BATCH_SIZE), 0.9, 1);
}

function mayHoldDescription({ type, value, dateText }: GedEvent): boolean {
  if (value !== null) return false;
  return DESCRIBED_TYPES.has(type) || (dateText === null && isGenericEventType(type));
}
