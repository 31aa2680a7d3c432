import type { Precision } from './Gap';
import { isPlaceholderText } from '../../text/isPlaceholderText';
import { PART_SEPARATOR } from '../../text/placeNames';
import { findPlace, type Place, type PlaceIndex } from '../places/placeIndex';

const UNCERTAIN_PLACE = /^(?:of|near|nr|prob|probably|poss|possibly|perhaps)\.? |\?/i;

/** `text` is a PLAC value of the tree of `index`. */
export function getPlacePrecision(index: PlaceIndex, text: string): Precision {
  if (isPlaceholderText(text)) return 'missing';
  return UNCERTAIN_PLACE.test(text) || isRegion(index, text) ? 'vague' : 'exact';
}

/**
 * Returns whether the PLAC value `text` names only a country or a similar region: an outermost
 * place with two levels within it. A city can have one such branch too ("Holy Trinity, Abbey,
 * Caen"), but the file then also names it within another place ("Caen, Normandy").
 */
function isRegion(index: PlaceIndex, text: string): boolean {
  const place = findPlace(index, text);
  if (place?.depth !== 0) return false;
  const branchCount = place.children.filter(hasInnerPlace).length;
  if (branchCount !== 1) return branchCount > 1;
  return !index.keys.some((key) => key.startsWith(place.key + PART_SEPARATOR));
}

function hasInnerPlace({ children }: Place): boolean {
  return children.some(({ isCemetery }) => !isCemetery);
}
