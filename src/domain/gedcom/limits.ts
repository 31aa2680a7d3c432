const BYTES_PER_MEGABYTE = 1024 * 1024;

/** Applies to the GEDCOM, alone or inside an archive. */
export const MAX_FILE_BYTES = 50 * BYTES_PER_MEGABYTE;
/** Applies to an archive's own size, and to the total that it states for its unpacked entries. */
export const MAX_ARCHIVE_BYTES = 4096 * BYTES_PER_MEGABYTE;
export const MAX_ARCHIVE_ENTRY_COUNT = 50_000;
/** The central directory is read whole. This allows about 670 bytes for each entry. */
export const MAX_ARCHIVE_DIRECTORY_BYTES = 32 * BYTES_PER_MEGABYTE;
export const MAX_NESTING_LEVEL = 99;
export const MAX_WARNINGS_PER_KIND = 500;
