import { parseDate } from './date/parseDate';
import { readRecord } from './readRecord';
import type { FamilyTree } from '../model/FamilyTree';
import { hasYear, type DateWithYear } from '../model/GedDate';
import { findChild, getChildValue } from '../model/GedNode';

const TIME_PATTERN = /^(\d{1,2}):(\d\d)(?::(\d\d))?(?:\.\d+)?Z?$/;

export interface ExportTime {
  readonly date: DateWithYear;
  /** Null without a valid TIME. */
  readonly secondOfDay: number | null;
}

/** Reads HEAD.DATE and its TIME. Returns null unless the date has a day. */
export function readExportTime(tree: FamilyTree): ExportTime | null {
  const header = readRecord(tree, { chunkIndex: 0, characterOffset: 0 });
  const node = header.tag === 'HEAD' ? findChild(header, 'DATE') : null;
  const date = node ? parseDate(node.value) : null;
  if (!node || !hasYear(date) || date.day === null) return null;
  return { date, secondOfDay: parseSecondOfDay(getChildValue(node, 'TIME') ?? '') };
}

function parseSecondOfDay(time: string): number | null {
  const [, hours, minutes, seconds = '0'] = TIME_PATTERN.exec(time) ?? [];
  return hours ? (Number(hours) * 60 + Number(minutes)) * 60 + Number(seconds) : null;
}
