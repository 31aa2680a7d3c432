export interface StoredRecord {
  readonly id: string;
}

export type DataProblem = 'corrupt' | 'newerVersion';

/** The reason why a value is not written although the storage works. */
export type WriteRefusal = 'newerVersion' | 'valueTooLarge';

export interface LoadResult<Item> {
  /** The valid records, also when `problem` is set. */
  readonly records: readonly Item[];
  readonly problem: DataProblem | null;
}

/** The persisted records of one type. Both methods reject when the key-value storage fails. */
export interface Repository<Item extends StoredRecord> {
  load(): Promise<LoadResult<Item>>;
  /**
   * Makes the storage hold `records`, which differ from it at `changedIds`. It requires a
   * successful `load`, without which it would overwrite data that it has not seen. It writes in the
   * order of `changedIds`, and removes keys last. A refused value blocks only the removals.
   */
  save(
    records: ReadonlyMap<string, Item>,
    changedIds: readonly string[],
  ): Promise<WriteRefusal | null>;
}
