import { createTermScorer } from './scoreTerm';
import { forEachSearchTerm, type SearchTerm, type TermSources } from './searchTerms';
import type { GedEvent } from '../../model/records';
import { foldText } from '../../text/foldText';

export interface MatchReason {
  readonly term: SearchTerm;
  /** The folded query word that `term` matches. */
  readonly word: string;
  readonly score: number;
}

/**
 * Returns the best matching term of a person for each of the folded `words`. Among equal scores it
 * prefers the event that matches the most words: the death in 1887 at Ludlow to a birth at Ludlow.
 */
export function findMatchReasons(sources: TermSources, words: readonly string[]): MatchReason[] {
  const matches: MatchReason[] = [];
  const scorers = words.map((word) => ({ word, scoreTerm: createTermScorer(word) }));
  forEachSearchTerm(sources, (term) => {
    const key = foldText(term.text);
    for (const { word, scoreTerm } of scorers) {
      const score = scoreTerm(term.kind, key);
      if (score > 0) matches.push({ term, word, score });
    }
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
