const BYTES_PER_MEGABYTE = 1024 * 1024;

/** Applies to a plain file, to an archive, and to the GEDCOM inside an archive. */
export const MAX_FILE_BYTES = 50 * BYTES_PER_MEGABYTE;
export const MAX_ARCHIVE_UNPACKED_BYTES = 200 * BYTES_PER_MEGABYTE;
export const MAX_ARCHIVE_ENTRY_COUNT = 10_000;
export const MAX_NESTING_LEVEL = 99;
export const MAX_WARNINGS_PER_KIND = 500;
