import type { NameSet } from './NameSet';
import { getWordKey, splitWords } from './nameWords';
import { convertToPlainText } from '../../gedcom/convertToPlainText';
import type { GedNode } from '../../model/GedNode';

const SOCIAL_SECURITY_NUMBER = /(?:^|[^\w-])\d{3}-\d{2}-\d{4}(?![\w-])/;
/** A place can be named like a person, and the other values hold no prose. */
const UNSCANNED_TAGS: ReadonlySet<string> = new Set(
  'PLAC GIVN SURN TIME SEX QUAY UID _UID _FREL _MREL'.split(' '),
);

export interface FullNames {
  readonly hiddenNames: NameSet;
  /** The names of the visible people in the export. Text that holds one is taken to mean them. */
  readonly visibleNames: NameSet;
}

type GivenNames = ReadonlySet<string>;

/** Applies `hasSensitiveValue` to `node` and its substructures. */
export function containsSensitiveValue(
  node: GedNode,
  fullNames: FullNames,
  givenNames?: GivenNames,
): boolean {
  return (
    hasSensitiveValue(node, fullNames, givenNames) ||
    node.children.some((child) => containsSensitiveValue(child, fullNames, givenNames))
  );
}

/** Returns whether the value holds an SSN, a hidden person's full name or one of `givenNames`. */
export function hasSensitiveValue(
  node: GedNode,
  { hiddenNames, visibleNames }: FullNames,
  givenNames?: GivenNames,
): boolean {
  if (node.value === '' || UNSCANNED_TAGS.has(node.tag)) return false;
  if (SOCIAL_SECURITY_NUMBER.test(node.value)) return true;
  if (hiddenNames.isEmpty()) return false;
  return listTextVariants(node).some((text) => {
    const words = splitWords(text);
    if (hiddenNames.isMentionedIn(words, visibleNames)) return true;
    return givenNames !== undefined && hasGivenName(words, givenNames, visibleNames);
  });
}

function hasGivenName(
  words: readonly string[],
  givenNames: GivenNames,
  visibleNames: NameSet,
): boolean {
  return words.some(
    (word, index) =>
      givenNames.has(getWordKey(word, index, words)) && !visibleNames.hasNameAt(words, index),
  );
}

/** A path can join the words of a name in camel case, and markup can split or escape them. */
function listTextVariants({ tag, value }: GedNode): string[] {
  if (tag === 'FILE') return [value, value.replace(/([a-z])(?:%20)?([A-Z])/g, '$1 $2')];
  return /[<&]/.test(value) ? [value, convertToPlainText(value)] : [value];
}
