import type { DuplicatePair } from './DuplicatePair';

/** Exceeds every score, so that a pair without a contradiction outranks all unlikely pairs. */
const LIKELY_RANK_OFFSET = 500;

interface PairRanking {
  readonly addPair: (pair: DuplicatePair) => void;
  /** Returns the retained pairs, best first, and in order of arrival among equals. */
  readonly listPairs: () => DuplicatePair[];
}

/** Retains the best `capacity` pairs in a bucket queue, so that neither operation sorts. */
export function createPairRanking(capacity: number): PairRanking {
  const pairsByRank: DuplicatePair[][] = [];
  let lowestRank = Infinity;
  let pairCount = 0;

  function addPair(pair: DuplicatePair): void {
    const rank = pair.contradiction ? pair.score : pair.score + LIKELY_RANK_OFFSET;
    if (pairCount === capacity && rank <= lowestRank) return;
    (pairsByRank[rank] ??= []).push(pair);
    lowestRank = Math.min(lowestRank, rank);
    if (pairCount < capacity) pairCount++;
    else removeWorstPair();
  }

  function removeWorstPair(): void {
    pairsByRank[lowestRank]?.pop();
    while (!pairsByRank[lowestRank]?.length) lowestRank++;
  }

  return { addPair, listPairs: () => pairsByRank.slice().reverse().flat() };
}
