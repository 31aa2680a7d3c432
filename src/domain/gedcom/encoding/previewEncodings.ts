import { isomorphicDecode, isomorphicEncode } from '@exodus/bytes/encoding-lite.js';

import { decodeBytes, hasUndecodableBytes } from './decodeChunk';
import type { FamilyTree } from '../../model/FamilyTree';
import type { Person } from '../../model/records';
import { isUtf16, TEXT_ENCODINGS, type TextEncoding } from '../../model/TextEncoding';
import { scaleProgress, type ChunkedTask } from '../../task/ChunkedTask';

const MAX_SAMPLE_COUNT = 6;
const MAX_SEARCHED_CHUNK_COUNT = 8;
const PERSON_BATCH_SIZE = 250;
const NON_ASCII_CHARACTER = /[^\0-\x7f]/;
const NAME_LINE = /^[ \t]*1 NAME (.{1,255})$/gim;
const PLACE_LINE = /^[ \t]*2 PLAC (.{1,255})$/gim;

export interface EncodingPreview {
  readonly encoding: TextEncoding;
  /** Words of names that the encoding affects, else of places; empty when all are ASCII. */
  readonly samples: readonly string[];
}

/**
 * Lists the encodings in which a file other than UTF-16 can be read: the declared one first, and
 * those that cannot decode the samples last.
 */
export function* previewEncodings(tree: FamilyTree): ChunkedTask<EncodingPreview[]> {
  let words = yield* scaleProgress(findSampleWords(tree, NAME_LINE, getFullName), 0, 0.5);
  if (words.length === 0) {
    words = yield* scaleProgress(findSampleWords(tree, PLACE_LINE, joinPlaces), 0.5, 1);
  }
  const otherPreviews = TEXT_ENCODINGS.filter(
    (encoding) => encoding !== tree.declaredEncoding && !isUtf16(encoding),
  ).map((encoding) => createPreview(words, encoding));
  return [
    createPreview(words, tree.declaredEncoding),
    ...otherPreviews.filter((preview) => !preview.samples.some(hasUndecodableBytes)),
    ...otherPreviews.filter((preview) => preview.samples.some(hasUndecodableBytes)),
  ];
}

function createPreview(words: readonly Uint8Array[], encoding: TextEncoding): EncodingPreview {
  return { encoding, samples: words.map((word) => decodeBytes(word, encoding)) };
}

/**
 * Returns undecoded words of the lines that match `linePattern`. Each has a non-ASCII byte that the
 * earlier ones lack, because related encodings differ in only a few bytes.
 */
function* findSampleWords(
  tree: FamilyTree,
  linePattern: RegExp,
  getDecodedText: (person: Person) => string,
): ChunkedTask<Uint8Array[]> {
  const words: Uint8Array[] = [];
  const isNewByte = (byte: number): boolean =>
    byte > 0x7f && !words.some((word) => word.includes(byte));

  for (const chunk of yield* findNonAsciiChunks(tree, getDecodedText)) {
    const values = Array.from(isomorphicDecode(chunk).matchAll(linePattern), (match) => match[1]);
    const candidates = values
      .join(' ')
      .split(/[ /,]/)
      .filter((word) => NON_ASCII_CHARACTER.test(word));
    for (const candidate of new Set(candidates)) {
      const word = isomorphicEncode(candidate);
      if (word.some(isNewByte)) words.push(word);
      if (words.length === MAX_SAMPLE_COUNT) return words;
    }
    yield 1;
  }
  return words;
}

function* findNonAsciiChunks(
  tree: FamilyTree,
  getDecodedText: (person: Person) => string,
): ChunkedTask<ReadonlySet<Uint8Array>> {
  const chunks = new Set<Uint8Array>();
  for (const person of tree.people) {
    if (chunks.size === MAX_SEARCHED_CHUNK_COUNT) break;
    if (person.index % PERSON_BATCH_SIZE === 0) yield person.index / tree.people.length;
    const chunk = tree.chunks[person.chunkIndex];
    if (chunk && NON_ASCII_CHARACTER.test(getDecodedText(person))) chunks.add(chunk);
  }
  return chunks;
}

function getFullName(person: Person): string {
  return person.fullName;
}

function joinPlaces(person: Person): string {
  return person.events.map((event) => event.place).join();
}
