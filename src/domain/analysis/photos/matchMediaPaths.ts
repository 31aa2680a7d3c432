import { isRemotePath, splitPath } from './mediaCatalog';
import { forEachInBatches, scaleProgress, type ChunkedTask } from '../../task/ChunkedTask';

/** A file that a reference can match. */
export interface MediaCandidate {
  /** Each reading of the file's path, since an archive may not state the encoding of its names. */
  readonly paths: readonly string[];
}

/** Null marks a key that several candidates have. */
type CandidateIndex<Candidate> = Map<string, Candidate | null>;

const IGNORED_SEGMENTS = ['', '.', '..'];
const NON_ASCII_CHARACTER = /[^ -~]/;
const MAX_SEGMENT_COUNT = 16;
const PATH_BATCH_SIZE = 100;

/**
 * Returns the candidate of each FILE value in `references` that has exactly one best match.
 * `baseDirectory` is the directory of the GEDCOM file among the candidates' paths.
 */
export function* matchMediaPaths<Candidate extends MediaCandidate>(
  references: readonly string[],
  candidates: readonly Candidate[],
  baseDirectory = '',
): ChunkedTask<Map<string, Candidate>> {
  const candidatesByPath: CandidateIndex<Candidate> = new Map();
  const candidatesBySuffix: CandidateIndex<Candidate> = new Map();
  const referencePathsByName: CandidateIndex<string> = new Map();
  const matches = new Map<string, Candidate>();
  const localReferences = references.filter((reference) => !isRemotePath(reference));

  function indexReference(reference: string): void {
    const segments = listSegments(reference);
    addToIndex(referencePathsByName, segments.at(-1) ?? '', segments.join('/'));
  }

  function indexCandidate(candidate: Candidate): void {
    for (const segments of candidate.paths.map(listSegments)) {
      if (!referencePathsByName.has(segments.at(-1) ?? '')) continue;
      addToIndex(candidatesByPath, segments.join('/'), candidate);
      for (const suffix of listSuffixes(segments))
        addToIndex(candidatesBySuffix, suffix, candidate);
    }
  }

  function findCandidate(reference: string): Candidate | null {
    const exactMatch = candidatesByPath.get(
      listSegments(`${baseDirectory}/${reference}`).join('/'),
    );
    if (exactMatch) return exactMatch;
    const suffix = listSuffixes(listSegments(reference)).find((key) => candidatesBySuffix.has(key));
    // A file name that several references share could show one person's face on another.
    if (suffix === undefined || referencePathsByName.get(suffix) === null) return null;
    return candidatesBySuffix.get(suffix) ?? null;
  }

  function matchReference(reference: string): void {
    const candidate = findCandidate(reference);
    if (candidate) matches.set(reference, candidate);
  }

  yield* scaleProgress(forEachInBatches(localReferences, indexReference, PATH_BATCH_SIZE), 0, 0.2);
  yield* scaleProgress(forEachInBatches(candidates, indexCandidate, PATH_BATCH_SIZE), 0.2, 0.6);
  yield* scaleProgress(forEachInBatches(localReferences, matchReference, PATH_BATCH_SIZE), 0.6, 1);
  return matches;
}

function addToIndex<Value>(index: CandidateIndex<Value>, key: string, value: Value): void {
  index.set(key, index.has(key) && index.get(key) !== value ? null : value);
}

/** Returns `["media", "ada.jpg"]` for `.\Media\Ada.jpg`. */
function listSegments(path: string): string[] {
  return (
    splitPath(path)
      .filter((segment) => !IGNORED_SEGMENTS.includes(segment))
      .slice(-MAX_SEGMENT_COUNT)
      // On Android, `normalize` calls into Java even for ASCII.
      .map((segment) => (NON_ASCII_CHARACTER.test(segment) ? segment.normalize() : segment))
      .map((segment) => segment.toLowerCase())
  );
}

/** Returns the longest suffix first. */
function listSuffixes(segments: readonly string[]): string[] {
  return segments.map((_segment, index) => segments.slice(index).join('/'));
}
