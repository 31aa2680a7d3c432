export interface StoredRecord {
  readonly id: string;
}

export type DataProblem = 'corrupt' | 'newerVersion';

export interface LoadResult<Item> {
  /** The valid records, also when `problem` is set. */
  readonly records: readonly Item[];
  readonly problem: DataProblem | null;
}

/** The persisted records of one type. */
export interface Repository<Item extends StoredRecord> {
  /** Rejects when the key-value storage cannot be read. */
  load(): Promise<LoadResult<Item>>;
  /**
   * Makes the storage hold `records`, which differ from it at `changedIds`. It requires a
   * successful `load`, without which it would overwrite data that it has not seen.
   */
  save(records: ReadonlyMap<string, Item>, changedIds: readonly string[]): Promise<void>;
}
