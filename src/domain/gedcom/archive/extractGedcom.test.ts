import { Zip, ZipDeflate, zipSync } from 'fflate';

import { extractGedcom } from './extractGedcom';
import { bindSource, sliceRange, type ByteRange } from './ReadingTask';
import { DIRECTORY_HEADER, END_RECORD, EXTRA_BLOCK_HEADER, type ZipField } from './zipFormat';
import { runTaskToCompletion } from '../../task/ChunkedTask';
import type { GedcomErrorCode } from '../GedcomError';
import { MAX_ARCHIVE_BYTES, MAX_ARCHIVE_ENTRY_COUNT, MAX_FILE_BYTES } from '../limits';

const GEDCOM_TEXT = Array.from({ length: 5000 }, (_, index) => `0 @I${index}@ INDI\n`).join('');
const GEDCOM_BYTES = Buffer.from(GEDCOM_TEXT);
const OTHER_BYTES = Buffer.from('other');

function createTask(bytes: Uint8Array) {
  return bindSource(extractGedcom(bytes.length), (range) => sliceRange(bytes, range));
}

function extractText(archive: Uint8Array) {
  return Buffer.from(runTaskToCompletion(createTask(archive)).bytes).toString();
}

function expectRefusal(archive: Uint8Array, code: GedcomErrorCode) {
  expect(() => extractText(archive)).toThrow(expect.objectContaining({ code }));
}

/** Returns a copy of `archive` with another value in the directory header of its last entry. */
function setHeaderField(archive: Uint8Array, field: ZipField, value: number) {
  const copy = Buffer.from(archive);
  copy.writeUIntLE(value, copy.lastIndexOf('PK\x01\x02') + field.offset, field.size);
  return copy;
}

function buildZip64Archive() {
  const sizeBlock = Buffer.alloc(8);
  sizeBlock.writeUInt32LE(GEDCOM_BYTES.length);
  const archive = setHeaderField(
    zipSync({ 'tree.ged': [GEDCOM_BYTES, { extra: { 2: sizeBlock } }] }),
    DIRECTORY_HEADER.unpackedSize,
    0xffffffff,
  );
  const endOffset = archive.length - END_RECORD.size;
  // fflate refuses to write the id 1 of a ZIP64 block, so it replaces the id 2 here.
  archive.writeUInt16LE(1, endOffset - sizeBlock.length - EXTRA_BLOCK_HEADER.size);
  const zip64EndRecord = Buffer.alloc(56);
  zip64EndRecord.write('PK\x06\x06');
  zip64EndRecord.writeUInt32LE(1, 32);
  zip64EndRecord.writeUInt32LE(endOffset - archive.lastIndexOf('PK\x01\x02'), 40);
  zip64EndRecord.writeUInt32LE(archive.lastIndexOf('PK\x01\x02'), 48);
  const locator = Buffer.alloc(20);
  locator.write('PK\x06\x07');
  locator.writeUInt32LE(endOffset, 8);
  const endRecord = archive.subarray(endOffset).fill(0xff, 8, 20);
  return Buffer.concat([archive.subarray(0, endOffset), zip64EndRecord, locator, endRecord]);
}

test('passes a plain file through', () => {
  expect(extractText(GEDCOM_BYTES)).toBe(GEDCOM_TEXT);
});

test('reads no data of the other entries', () => {
  const archive = zipSync({ 'a.jpg': new Uint8Array(2e6), 'tree.ged': GEDCOM_BYTES }, { level: 0 });
  let readByteCount = 0;
  function readRange(range: ByteRange) {
    readByteCount += range.length;
    return sliceRange(archive, range);
  }

  runTaskToCompletion(bindSource(extractGedcom(archive.length), readRange));

  expect(readByteCount).toBeLessThan(200_000);
});

test('gives a name without the UTF-8 flag its CP437 reading too', () => {
  const archive = Buffer.from(zipSync({ 'tree.ged': GEDCOM_BYTES, 'M_ller.jpg': OTHER_BYTES }));
  archive[archive.lastIndexOf('_ller')] = 0x81;

  const listing = runTaskToCompletion(createTask(archive)).archive;

  expect(listing?.otherEntries[0]?.paths).toContain('Müller.jpg');
});

describe('extracts', () => {
  test.each([
    ['the only .ged entry', { 'export/Venn Tree.GED': GEDCOM_BYTES, 'tam.jpg': OTHER_BYTES }],
    ['gedcom.ged among several', { 'old.ged': OTHER_BYTES, 'gedcom.ged': GEDCOM_BYTES }],
    [
      'the entry beside macOS metadata',
      { '__MACOSX/._tree.ged': OTHER_BYTES, 'tree.ged': GEDCOM_BYTES },
    ],
  ])('%s', (_description, entries) => {
    expect(extractText(zipSync(entries))).toBe(GEDCOM_TEXT);
  });

  test('an uncompressed entry', () => {
    expect(extractText(zipSync({ 'tree.ged': GEDCOM_BYTES }, { level: 0 }))).toBe(GEDCOM_TEXT);
  });

  test('a streamed entry, whose local header has no sizes', () => {
    const parts: Uint8Array[] = [];
    const zip = new Zip((_error, part) => parts.push(part));
    const entry = new ZipDeflate('tree.ged');
    zip.add(entry);
    entry.push(GEDCOM_BYTES, true);
    zip.end();

    expect(extractText(Buffer.concat(parts))).toBe(GEDCOM_TEXT);
  });

  test('an entry whose offset exceeds 31 bits', () => {
    const gapLength = 3e9;
    const tail = setHeaderField(
      zipSync({ 'tree.ged': GEDCOM_BYTES }),
      DIRECTORY_HEADER.localHeaderOffset,
      gapLength,
    );
    const fieldOffset = tail.length - END_RECORD.size + END_RECORD.directoryOffset.offset;
    tail.writeUInt32LE(gapLength + tail.readUInt32LE(fieldOffset), fieldOffset);
    // The gap has a local header's signature, then zeros.
    function readRange({ offset, length }: ByteRange) {
      const zeros = Buffer.alloc(offset === 0 ? 0 : Math.max(0, gapLength - offset));
      return Buffer.concat([zeros, tail.subarray(Math.max(0, offset - gapLength))]).subarray(
        0,
        length,
      );
    }

    const { bytes } = runTaskToCompletion(
      bindSource(extractGedcom(gapLength + tail.length), readRange),
    );

    expect(Buffer.from(bytes).toString()).toBe(GEDCOM_TEXT);
  });

  test('an entry of a ZIP64 archive', () => {
    expect(extractText(buildZip64Archive())).toBe(GEDCOM_TEXT);
  });
});

describe('refuses an archive', () => {
  const archive = zipSync({ 'tree.ged': GEDCOM_BYTES });

  test('without a .ged entry', () => {
    expectRefusal(zipSync({ 'tam.jpg': OTHER_BYTES }), 'archiveWithoutGedcom');
  });

  test('with several .ged entries', () => {
    expectRefusal(
      zipSync({ 'a.ged': OTHER_BYTES, 'b.ged': OTHER_BYTES }),
      'archiveWithSeveralGedcoms',
    );
  });

  test('that is truncated', () => {
    expectRefusal(archive.subarray(0, 1000), 'archiveCorrupt');
  });

  test('with too many entries', () => {
    const copy = Buffer.from(archive);
    const fieldOffset = copy.length - END_RECORD.size + END_RECORD.entryCount.offset;
    copy.writeUInt16LE(MAX_ARCHIVE_ENTRY_COUNT + 1, fieldOffset);

    expectRefusal(copy, 'archiveTooLarge');
  });

  test('whose entries together state more than the limit', () => {
    const twoEntries = zipSync({ 'tree.ged': GEDCOM_BYTES, 'tam.jpg': OTHER_BYTES });

    expectRefusal(
      setHeaderField(twoEntries, DIRECTORY_HEADER.unpackedSize, MAX_ARCHIVE_BYTES - 2),
      'archiveTooLarge',
    );
  });

  test.each([
    ['is encrypted', 'flags', 1, 'archiveUnsupported'],
    ['uses LZMA', 'compressionMethod', 14, 'archiveUnsupported'],
    ['has a wrong checksum', 'crc32', 1, 'archiveCorrupt'],
    ['overstates its size', 'unpackedSize', GEDCOM_BYTES.length + 1, 'archiveCorrupt'],
    ['exceeds the file limit', 'unpackedSize', MAX_FILE_BYTES + 1, 'tooLarge'],
    ['starts beyond the end', 'localHeaderOffset', 1e9, 'archiveCorrupt'],
  ] as const)('whose entry %s', (_description, fieldName, value, code) => {
    expectRefusal(setHeaderField(archive, DIRECTORY_HEADER[fieldName], value), code);
  });

  test('whose entry understates its size, before inflating the rest of it', () => {
    const largeArchive = zipSync({ 'tree.ged': new Uint8Array(8_000_000) }, { level: 1 });
    const task = createTask(setHeaderField(largeArchive, DIRECTORY_HEADER.unpackedSize, 1000));
    task.next();

    expect(() => task.next()).toThrow(expect.objectContaining({ code: 'archiveCorrupt' }));
  });
});
