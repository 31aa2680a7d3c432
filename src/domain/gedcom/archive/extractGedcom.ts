import { isArchive, listArchiveEntries } from './listArchiveEntries';
import type { ArchiveEntry } from './readDirectoryHeader';
import type { ReadingTask } from './ReadingTask';
import { unpackEntry } from './unpackEntry';
import { SIGNATURE_FIELD } from './zipFormat';
import { assertFileSize, GedcomError } from '../GedcomError';

const GEDZIP_ENTRY_PATH = 'gedcom.ged';

export interface ArchiveListing {
  readonly gedcomEntry: ArchiveEntry;
  readonly otherEntries: readonly ArchiveEntry[];
}

export interface ExtractedGedcom {
  readonly bytes: Uint8Array;
  /** Null for a plain file. */
  readonly archive: ArchiveListing | null;
}

/** Reads the GEDCOM inside a ZIP or GEDZIP archive, or all of any other file of `byteCount` bytes. */
export function* extractGedcom(byteCount: number): ReadingTask<ExtractedGedcom> {
  if (!isArchive(yield { offset: 0, length: SIGNATURE_FIELD.size })) {
    assertFileSize(byteCount);
    return { bytes: yield { offset: 0, length: byteCount }, archive: null };
  }
  const entries = yield* listArchiveEntries(byteCount);
  const gedcomEntry = selectGedcomEntry(entries);
  assertFileSize(gedcomEntry.byteCount);

  const bytes = new Uint8Array(gedcomEntry.byteCount);
  yield* unpackEntry(gedcomEntry, (part, offset) => bytes.set(part, offset));
  const otherEntries = entries.filter((entry) => entry !== gedcomEntry);
  return { bytes, archive: { gedcomEntry, otherEntries } };
}

/** Returns the directory from which the GEDCOM's relative paths start. */
export function getBaseDirectory({ gedcomEntry: { path } }: ArchiveListing): string {
  return path.slice(0, path.lastIndexOf('/') + 1);
}

function selectGedcomEntry(entries: readonly ArchiveEntry[]): ArchiveEntry {
  const gedzipEntry = entries.find(({ path }) => path === GEDZIP_ENTRY_PATH);
  if (gedzipEntry) return gedzipEntry;

  const gedcomEntries = entries.filter(({ path }) => path.toLowerCase().endsWith('.ged'));
  const [entry] = gedcomEntries;
  if (entry && gedcomEntries.length === 1) return entry;
  throw new GedcomError(
    entry ? 'archiveWithSeveralGedcoms' : 'archiveWithoutGedcom',
    `The archive must have 1 .ged entry, got ${gedcomEntries.length}`,
  );
}
