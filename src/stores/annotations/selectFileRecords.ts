import type { Annotation } from '@/storage/schemas';

import type { RecordState } from '../createRecordStore';

/** Returns a new array, so a component wraps its selector in `useShallow`. */
export function selectFileRecords<Item extends Annotation>(
  { records }: RecordState<Item>,
  fileHash: string,
): Item[] {
  return [...records.values()].filter((record) => record.fileHash === fileHash);
}
