import { isArchive, listArchiveEntries } from './listArchiveEntries';
import { readArchiveEntry } from './readArchiveEntry';
import type { ArchiveEntry } from './readDirectoryHeader';
import { scaleProgress, type ChunkedTask } from '../../task/ChunkedTask';
import { assertFileSize, GedcomError } from '../GedcomError';

const GEDZIP_ENTRY_PATH = 'gedcom.ged';
const PROGRESS_AFTER_LISTING = 0.02;

/** Returns the GEDCOM inside a ZIP or GEDZIP archive, and `bytes` itself for any other file. */
export function* extractGedcom(bytes: Uint8Array): ChunkedTask<Uint8Array> {
  assertFileSize(bytes.length);
  if (!isArchive(bytes)) return bytes;
  const entries = yield* scaleProgress(listArchiveEntries(bytes), 0, PROGRESS_AFTER_LISTING);
  return yield* scaleProgress(
    readArchiveEntry(selectGedcomEntry(entries)),
    PROGRESS_AFTER_LISTING,
    1,
  );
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
