import type { SearchTermKind } from './searchTerms';
import { memoize } from '../../memoize';
import type { Person } from '../../model/records';
import { foldText } from '../../text/foldText';

/** One distinct term and the people who have it. */
export interface TermEntry {
  readonly kind: SearchTermKind;
  /** The folded text of the term. */
  readonly key: string;
  /** For each occurrence of the term, the person's index in `InvertedIndex.people`. */
  readonly sortedIndices: number[];
}

export interface InvertedIndex {
  /** Everyone, by surname and then by given name. */
  readonly people: readonly Person[];
  readonly entries: readonly TermEntry[];
}

/** Returns a getter of the entry for a term's text, which appends each new entry to `entries`. */
export function createEntryGetter(
  kind: SearchTermKind,
  entries: TermEntry[],
): (text: string) => TermEntry {
  return memoize((text: string) => {
    const entry: TermEntry = { kind, key: foldText(text), sortedIndices: [] };
    entries.push(entry);
    return entry;
  });
}
