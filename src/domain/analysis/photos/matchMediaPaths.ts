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
  const referenceSuffixes = new Set<string>();
  const matches = new Map<string, Candidate>();
  const localReferences = references.filter((reference) => !isRemotePath(reference));

  function indexReference(reference: string): void {
    const segments = listSegments(reference);
    addToIndex(referencePathsByName, segments.at(-1) ?? '', segments.join('/'));
    for (const suffix of listSuffixes(segments)) referenceSuffixes.add(suffix);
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
    const suffixes = listSuffixes(listSegments(reference));
    const suffix = suffixes.find((key) => candidatesBySuffix.has(key));
    // A file name that several references share could show one person's face on another.
    if (suffix === undefined || referencePathsByName.get(suffix) === null) return null;
    const candidate = candidatesBySuffix.get(suffix);
    if (!candidate) return null;
    const isWholeReference = suffix === suffixes[0];
    return isWholeReference || !hasCloserReference(candidate, suffix) ? candidate : null;
  }

  /** "Ben/Photos/1.jpg" belongs to the reference that names Ben, not to "Ada/Photos/1.jpg". */
  function hasCloserReference({ paths }: Candidate, suffix: string): boolean {
    return paths
      .flatMap((path) => listSuffixes(listSegments(path)))
      .some((key) => key.length > suffix.length && referenceSuffixes.has(key));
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

/** Returns how many segments at the end of `path` equal those of `reference`. */
export function countEqualSegments(reference: string, path: string): number {
  const pathSuffixes = listSuffixes(listSegments(path));
  return listSuffixes(listSegments(reference)).filter((key) => pathSuffixes.includes(key)).length;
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
