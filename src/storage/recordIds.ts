/** 48 bits. A person has a link for each export, so a whole hash would be most of their record. */
const FILE_KEY_LENGTH = 12;

/** Returns the prefix of the content hash by which links refer to a file. */
export function getFileKey(fileHash: string): string {
  return fileHash.slice(0, FILE_KEY_LENGTH);
}

/** Returns the same key for both orders of two ids or xrefs. */
export function getPairKey(first: string, second: string): string {
  return first < second ? `${first} ${second}` : `${second} ${first}`;
}
