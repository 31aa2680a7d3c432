import type { Redactor } from './createRedactor';
import { removePrivateText } from '../../gedcom/privateMarkup';
import { isRestricted } from '../../gedcom/restrictionTags';
import { getPreferredEvent } from '../../model/events';
import { getChildValue, type GedNode } from '../../model/GedNode';
import type { Family, GedEvent, Person } from '../../model/records';
import { PART_SEPARATOR } from '../../text/placeNames';
import { getEventLocation } from '../evidence/addresses';
import { hasCemeteryWord, listCemeteryParts } from '../places/cemeteries';

/** Returns the events of `record` as an export would hold them, or whole without `redactor`. */
export function listPrintableEvents(
  record: Person | Family,
  recordNode: GedNode,
  redactor: Redactor | null,
  owner: Person | Family,
): GedEvent[] {
  return record.events.flatMap((event): GedEvent | [] => {
    if (redactor === null) return { ...event, owner };
    const originalNode = recordNode.children[event.nodeIndex];
    const node = originalNode && redactor.redactFact(originalNode, event);
    if (!node) return [];
    const place = getChildValue(node, 'PLAC');
    const value = node.value === '' ? null : getPublicText(event.value);
    // The parser has read such a PLAC as the event's value.
    const isPlaceDescription = place !== null && event.place === null;
    const mark = event.qualifiers?.mark;
    return {
      owner,
      nodeIndex: event.nodeIndex,
      type: event.type,
      typeDescription: getChildValue(node, 'TYPE') && getPublicText(event.typeDescription),
      value: isPlaceDescription ? place : value,
      dateText: getChildValue(node, 'DATE'),
      place: isPlaceDescription ? null : place,
      qualifiers: mark ? { mark } : null,
      isAsserted: true,
      parseDate: event.parseDate,
      cachedDate: null,
    };
  });
}

function getPublicText(text: string | null): string | null {
  return removePrivateText(text ?? '') || null;
}

/** The cemetery is scrubbed like a place. A burial's value counts only if it calls itself one. */
export function readCemetery(
  person: Person,
  recordNode: GedNode,
  redactor: Redactor | null,
): string | null {
  const burial = getPreferredEvent(person, 'BURI');
  const burialNode = burial && recordNode.children[burial.nodeIndex];
  if (!burialNode) return null;
  const namedParts = listCemeteryParts(burial, null).filter(hasCemeteryWord);
  const cemetery = getEventLocation(burialNode) ?? (namedParts.join(PART_SEPARATOR) || null);
  if (cemetery === null || redactor === null) return cemetery;
  if ([burialNode, ...burialNode.children].some(isRestricted)) return null;
  return redactor.scrubPlace(cemetery) || null;
}
