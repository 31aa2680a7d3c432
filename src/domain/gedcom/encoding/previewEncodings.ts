import { isomorphicDecode, isomorphicEncode } from '@exodus/bytes/encoding-lite.js';

import type { FamilyTree } from '../../model/FamilyTree';
import type { Person } from '../../model/records';
import { isUtf16, TEXT_ENCODINGS, type TextEncoding } from '../../model/TextEncoding';
import { scaleProgress, type ChunkedTask } from '../../task/ChunkedTask';
import { splitName } from '../splitName';
import { decodeBytes, hasUndecodableBytes } from './decodeChunk';

const SAMPLE_COUNT = 3;
const PERSON_BATCH_SIZE = 250;
const NON_ASCII_CHARACTER = /[^\0-\x7f]/;
const NAME_LINE = /^[ \t]*1 NAME (.{1,80})/gim;
const PLACE_LINE = /^[ \t]*2 PLAC (.{1,120})/gim;

export interface EncodingPreview {
  readonly encoding: TextEncoding;
  /** Names that the encoding affects, else such places; empty when all of them are ASCII. */
  readonly samples: readonly string[];
}

/**
 * Lists the encodings in which a file other than UTF-16 can be read: the declared one first, and
 * those that cannot decode the samples last.
 */
export function* previewEncodings(tree: FamilyTree): ChunkedTask<EncodingPreview[]> {
  const names = yield* scaleProgress(
    findSamples(tree, NAME_LINE, (person) => person.fullName),
    0,
    0.5,
  );
  const samples =
    names.length > 0
      ? names
      : yield* scaleProgress(findSamples(tree, PLACE_LINE, joinPlaces), 0.5, 1);
  const createPreview = (encoding: TextEncoding): EncodingPreview => ({
    encoding,
    samples: samples.map((bytes) => splitName(decodeBytes(bytes, encoding)).fullName),
  });
  const otherPreviews = TEXT_ENCODINGS.filter(
    (encoding) => encoding !== tree.declaredEncoding && !isUtf16(encoding),
  ).map(createPreview);
  return [
    createPreview(tree.declaredEncoding),
    ...otherPreviews.filter((preview) => !preview.samples.some(hasUndecodableBytes)),
    ...otherPreviews.filter((preview) => preview.samples.some(hasUndecodableBytes)),
  ];
}

/** Returns the undecoded values of the first `linePattern` lines that are not ASCII. */
function* findSamples(
  tree: FamilyTree,
  linePattern: RegExp,
  getDecodedText: (person: Person) => string,
): ChunkedTask<Uint8Array[]> {
  const values = new Set<string>();
  let searchedChunk: Uint8Array | undefined;
  for (const person of tree.people) {
    if (values.size >= SAMPLE_COUNT) break;
    if (person.index % PERSON_BATCH_SIZE === 0) yield person.index / tree.people.length;
    const chunk = tree.chunks[person.chunkIndex];
    if (chunk && chunk !== searchedChunk && NON_ASCII_CHARACTER.test(getDecodedText(person))) {
      searchedChunk = chunk;
      for (const [, value = ''] of isomorphicDecode(chunk).matchAll(linePattern)) {
        if (NON_ASCII_CHARACTER.test(value)) values.add(value);
      }
    }
  }
  return [...values].slice(0, SAMPLE_COUNT).map((value) => isomorphicEncode(value));
}

function joinPlaces(person: Person): string {
  return person.events.map((event) => event.place).join();
}
