import { scoreTerm } from './scoreTerm';
import { forEachSearchTerm, type SearchTerm } from './searchTerms';
import type { TermIndex } from './termIndex';
import type { GedEvent, Person } from '../../model/records';
import { foldText } from '../../text/foldText';

export interface MatchReason {
  readonly term: SearchTerm;
  /** The folded query word that `term` matches. */
  readonly word: string;
  readonly score: number;
  readonly isSimilarSpelling: boolean;
}

/**
 * Returns the best matching term of `person` for each of the folded `words`. Among equal scores it
 * prefers the event that matches the most words: the death in 1887 at Ludlow to a birth at Ludlow.
 */
export function findMatchReasons(
  index: TermIndex,
  person: Person,
  words: readonly string[],
): MatchReason[] {
  const matches: MatchReason[] = [];
  forEachSearchTerm(person, index.otherNamesByPerson.get(person) ?? [], (term) => {
    matches.push(...matchTerm(term, words));
  });

  const matchCountsByEvent = new Map<GedEvent, number>();
  function countEventMatches(term: SearchTerm): number {
    return 'event' in term ? (matchCountsByEvent.get(term.event) ?? 0) : 0;
  }
  for (const { term } of matches) {
    if ('event' in term) matchCountsByEvent.set(term.event, countEventMatches(term) + 1);
  }

  matches.sort(
    (first, second) =>
      second.score - first.score || countEventMatches(second.term) - countEventMatches(first.term),
  );
  return words.flatMap((word) => matches.find((match) => match.word === word) ?? []);
}

function matchTerm(term: SearchTerm, words: readonly string[]): MatchReason[] {
  const key = foldText(term.text);
  return words.flatMap((word) => {
    const score = scoreTerm(term.kind, key, word);
    return score > 0 ? { term, word, score, isSimilarSpelling: !key.includes(word) } : [];
  });
}
