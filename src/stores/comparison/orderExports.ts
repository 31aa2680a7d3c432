import { readExportTime, type ExportTime } from '@/domain/gedcom/readExportTime';
import type { FamilyTree } from '@/domain/model/FamilyTree';
import type { GedDate } from '@/domain/model/GedDate';

export interface DatedExport {
  readonly tree: FamilyTree;
  /** The timestamp of the first opening. Undefined for a file that was never opened. */
  readonly addedAt: string | undefined;
}

/** The date that decided the order. */
export type ExportDate =
  | { readonly kind: 'exported'; readonly date: GedDate }
  | { readonly kind: 'added'; readonly timestamp: string };

export interface ExportOrder {
  readonly isOpenFileOlder: boolean;
  /** Both are null when nothing decides the order. */
  readonly openFileDate: ExportDate | null;
  readonly otherFileDate: ExportDate | null;
}

/** Orders by the headers' dates, else by first opening, else takes `openFile` for the newer one. */
export function orderExports(openFile: DatedExport, otherFile: DatedExport): ExportOrder {
  const openTime = readExportTime(openFile.tree);
  const otherTime = readExportTime(otherFile.tree);
  if (openTime && otherTime && compareExportTimes(openTime, otherTime) !== 0) {
    return {
      isOpenFileOlder: compareExportTimes(openTime, otherTime) < 0,
      openFileDate: { kind: 'exported', date: openTime.date },
      otherFileDate: { kind: 'exported', date: otherTime.date },
    };
  }
  if (openFile.addedAt && otherFile.addedAt) {
    return {
      isOpenFileOlder: Date.parse(openFile.addedAt) < Date.parse(otherFile.addedAt),
      openFileDate: { kind: 'added', timestamp: openFile.addedAt },
      otherFileDate: { kind: 'added', timestamp: otherFile.addedAt },
    };
  }
  return { isOpenFileOlder: false, openFileDate: null, otherFileDate: null };
}

function compareExportTimes(first: ExportTime, second: ExportTime): number {
  const dateDifference = first.date.sortKey - second.date.sortKey;
  if (dateDifference !== 0 || first.secondOfDay === null || second.secondOfDay === null)
    return dateDifference;
  return first.secondOfDay - second.secondOfDay;
}
