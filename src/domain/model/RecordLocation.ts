/** The position of a level-0 record in the file, from which it is parsed on demand. */
export interface RecordLocation {
  readonly chunkIndex: number;
  /** Offset of the record's first line in the decoded text of the chunk. */
  readonly characterOffset: number;
}
