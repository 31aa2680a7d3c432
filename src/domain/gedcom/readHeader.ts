import { findCharsetEncoding, findEncodingSignature } from './encoding/declaredEncoding';
import { decodeChunk } from './encoding/decodeChunk';
import { GedcomError } from './GedcomError';
import { findNextRecordOffset } from './lines/findNextRecordOffset';
import { LineReader } from './lines/LineReader';
import { readNode } from './lines/readNode';
import type { FamilyTree } from '../model/FamilyTree';
import { findChild, getChildValue, type GedNode } from '../model/GedNode';
import type { TextEncoding } from '../model/TextEncoding';

const DEFAULT_VERSION = '5.5.1';
const DEFAULT_MAJOR_VERSION = 5;
const FIRST_LINE_SEARCH_BYTE_COUNT = 4096;
const EMPTY_HEADER: GedNode = { tag: 'HEAD', value: '', pointer: null, children: [] };

export interface Header extends Pick<
  FamilyTree,
  | 'version'
  | 'majorVersion'
  | 'producer'
  | 'declaredCharset'
  | 'declaredEncoding'
  | 'encoding'
  | 'encodingNoticeCause'
> {
  readonly bomByteCount: number;
}

/** Reads the metadata in HEAD. Throws a `GedcomError` unless it starts like GEDCOM. */
export function readHeader(bytes: Uint8Array, chosenEncoding: TextEncoding | null): Header {
  const signature = findEncodingSignature(bytes);
  const bomByteCount = signature?.bomByteCount ?? 0;
  const content = bytes.subarray(bomByteCount);
  // Tags and HEAD.CHAR are ASCII, which every encoding without a signature shares with UTF-8.
  const initialEncoding = signature?.encoding ?? 'utf-8';
  const hasHeader = readFirstTag(content, initialEncoding) === 'HEAD';

  const initialNode = hasHeader ? readFirstRecord(content, initialEncoding) : EMPTY_HEADER;
  const charsetNode = findChild(initialNode, 'CHAR');
  const knownEncoding =
    signature || !charsetNode?.value.trim() ? initialEncoding : findCharsetEncoding(charsetNode);
  const declaredEncoding = knownEncoding ?? 'utf-8';
  const encoding = chosenEncoding ?? declaredEncoding;

  const node = hasHeader ? readFirstRecord(content, encoding) : EMPTY_HEADER;
  const version = getVersion(node);
  return {
    version,
    majorVersion: Number.parseInt(version, 10) || DEFAULT_MAJOR_VERSION,
    producer: getProducer(node),
    declaredCharset: getChildValue(node, 'CHAR'),
    declaredEncoding,
    encoding,
    encodingNoticeCause: chosenEncoding || signature ? null : getCharsetNoticeCause(knownEncoding),
    bomByteCount,
  };
}

function readFirstTag(content: Uint8Array, encoding: TextEncoding): string {
  const text = decodeChunk(content.subarray(0, FIRST_LINE_SEARCH_BYTE_COUNT), encoding);
  const reader = new LineReader(text, DEFAULT_MAJOR_VERSION);
  if (!reader.hasLine() && content.length <= FIRST_LINE_SEARCH_BYTE_COUNT) {
    throw new GedcomError('empty', 'The file has no text');
  }
  if (reader.line.level !== 0 || (reader.line.tag !== 'HEAD' && reader.line.xref === null)) {
    throw new GedcomError(
      'notGedcom',
      'The first line is neither "0 HEAD" nor a record with an xref',
    );
  }
  return reader.line.tag;
}

function readFirstRecord(content: Uint8Array, encoding: TextEncoding): GedNode {
  const endOffset = findNextRecordOffset(content, encoding, 0);
  const text = decodeChunk(content.subarray(0, endOffset), encoding);
  return readNode(new LineReader(text, DEFAULT_MAJOR_VERSION));
}

function getCharsetNoticeCause(encoding: TextEncoding | null): Header['encodingNoticeCause'] {
  if (encoding === null) return 'unknownCharset';
  return encoding === 'utf-8' ? null : 'legacyCharset';
}

function getVersion(header: GedNode): string {
  const gedcomNode = findChild(header, 'GEDC');
  const version = (gedcomNode && getChildValue(gedcomNode, 'VERS')) ?? DEFAULT_VERSION;
  // From 7.0 on, a patch version changes only the wording of the standard.
  return /^7\.\d+/.exec(version)?.[0] ?? version;
}

function getProducer(header: GedNode): string | null {
  const sourceNode = findChild(header, 'SOUR');
  if (!sourceNode) return null;
  const name = getChildValue(sourceNode, 'NAME') ?? sourceNode.value.trim();
  if (name === '') return null;
  // Family Tree Maker repeats its name in VERS.
  const version = getChildValue(sourceNode, 'VERS')?.match(/\d[\w.]*/)?.[0];
  return version === undefined || name.includes(version) ? name : `${name} ${version}`;
}
