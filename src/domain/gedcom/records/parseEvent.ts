import { isEventTag, isUnknownTag } from './eventTags';
import { parseAdoptiveFamily } from './parseLinks';
import type { FamilyDraft, PersonDraft, TreeDraft } from './TreeDraft';
import type { LineReader } from '../lines/LineReader';

/** Consumes a substructure of a record, and adds it to `owner.events` if it is an event. */
export function parseEvent(
  reader: LineReader,
  draft: TreeDraft,
  owner: PersonDraft | FamilyDraft,
  nodeIndex: number,
): void {
  const { level, tag: type } = reader;
  const isKnownEvent = isEventTag(type);
  if (!isKnownEvent && !isUnknownTag(type)) {
    reader.skipStructure();
    return;
  }

  const lineValue = reader.readValue().trim();
  let dateText: string | null = null;
  let place: string | null = null;
  let typeDescription: string | null = null;
  while (reader.level > level) {
    const { tag } = reader;
    if (tag === 'DATE' && dateText === null) dateText = readDateText(reader) || null;
    else if (tag === 'PLAC' && place === null) place = readPlace(reader, draft);
    else if (tag === 'TYPE') typeDescription = reader.readStructureValue() || null;
    else if (tag === 'FAMC' && type === 'ADOP' && owner.kind === 'person') {
      parseAdoptiveFamily(reader, draft, owner);
    } else reader.skipStructure();
  }
  // PAF writes "DIV N" for a divorce that did not happen.
  if (dateText === null && place === null && (!isKnownEvent || lineValue === 'N')) return;

  const value = lineValue === '' || lineValue === 'Y' || lineValue === 'y' ? null : lineValue;
  owner.events.push({
    owner,
    nodeIndex,
    type,
    typeDescription,
    value,
    dateText,
    place,
    parseDate: draft.parseDate,
    cachedDate: null,
  });
  draft.eventCount += 1;
}

function readPlace(reader: LineReader, { internedPlaces }: TreeDraft): string | null {
  const place = reader.readStructureValue();
  if (place === '') return null;
  const internedPlace = internedPlaces.get(place);
  if (internedPlace === undefined) internedPlaces.set(place, place);
  return internedPlace ?? place;
}

/** An empty DATE with a PHRASE (7.0) gives the phrase in parentheses, as 5.5.1 writes it. */
function readDateText(reader: LineReader): string {
  const { level } = reader;
  let dateText = reader.readValue().trim();
  while (reader.level > level) {
    if (dateText === '' && reader.tag === 'PHRASE') dateText = `(${reader.readStructureValue()})`;
    else reader.skipStructure();
  }
  return dateText;
}
