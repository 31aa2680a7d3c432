import { forEachMatchingRecord } from '../../gedcom/forEachMatchingRecord';
import { readNode } from '../../gedcom/lines/readNode';
import { CEMETERY_TAGS } from '../../gedcom/records/eventTags';
import type { FamilyTree } from '../../model/FamilyTree';
import type { GedEvent } from '../../model/records';
import { scaleProgress, type ChunkedTask } from '../../task/ChunkedTask';
import { filterInBatches } from '../../task/filterInBatches';
import { foldText } from '../../text/foldText';
import { isPlaceholderText } from '../../text/isPlaceholderText';
import { splitPlaceParts } from '../../text/placeNames';
import { getEventLocation } from '../evidence/addresses';

/** A longer part is a remark, not a name. */
const MAX_NAME_WORD_COUNT = 8;
const REMARK = /^(?:cremated|buried|interred|reburied|ashes|unmarked|see)\b|\n|:/i;
/** It is matched against folded text. */
const CEMETERY_WORD =
  /\bcem(?:etery|etary|enterio|iterio)?\b|(?:church|grave|kirk) ?yard|bur(?:ial|ying) (?:ground|yard)|memorial (?:park|garden)|mausoleum|friedhof|cimetiere|cimitero|begraafplaats|kerkhof|cmentarz|кладбище/;

export function isBurial({ type }: GedEvent): boolean {
  return type === 'BURI';
}

export function hasCemeteryWord(text: string): boolean {
  return CEMETERY_WORD.test(foldText(text));
}

/** Returns the result of `getEventLocation` for each burial that has one. */
export function* readBurialLocations(tree: FamilyTree): ChunkedTask<Map<GedEvent, string>> {
  const filtering = filterInBatches(tree.people, ({ events }) => events.some(isBurial));
  const people = yield* scaleProgress(filtering, 0, 0.2);
  const locations = new Map<GedEvent, string>();
  const tags = [...CEMETERY_TAGS, 'ADDR'];
  const scan = forEachMatchingRecord(tree, people, tags, (reader, person) => {
    const { children } = readNode(reader);
    for (const burial of person.events.filter(isBurial)) {
      const node = children[burial.nodeIndex];
      const location = node && getEventLocation(node);
      if (location) locations.set(burial, location);
    }
  });
  yield* scaleProgress(scan, 0.2, 1);
  return locations;
}

/**
 * Returns the levels that `location`, or else the value of `burial`, adds below its PLAC, the most
 * specific first. Street addresses, plot numbers, remarks and the parts of the PLAC are left out.
 */
export function listCemeteryParts(
  burial: Pick<GedEvent, 'value' | 'place'>,
  location: string | null,
): string[] {
  if (location === null && burial.value === null) return [];
  const placeKeys = splitPlaceParts(burial.place).map(foldText);
  const listNewParts = (text: string | null): string[] =>
    splitPlaceParts(text).filter((part) => isName(part) && !placeKeys.includes(foldText(part)));
  const locationParts = listNewParts(location);
  return locationParts.length > 0 ? locationParts : listNewParts(burial.value);
}

function isName(part: string): boolean {
  if (REMARK.test(part) || isPlaceholderText(part)) return false;
  if (part.split(' ').length > MAX_NAME_WORD_COUNT) return false;
  return !/\d/.test(part) || hasCemeteryWord(part);
}
