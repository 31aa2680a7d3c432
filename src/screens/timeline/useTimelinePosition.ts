import type { ViewToken } from '@shopify/flash-list';
import { useCallback, useEffect, useEffectEvent, useRef, useState, type RefObject } from 'react';

import type { PagedListRef } from '@/components/PagedList';
import {
  isDecadeRow,
  type Timeline,
  type Decade,
  type TimelineRow,
} from '@/domain/analysis/timeline/buildTimeline';
import { getSortYear } from '@/domain/analysis/timeline/timelineIndex';

interface TimelinePosition {
  readonly listRef: RefObject<PagedListRef | null>;
  /** The year at the top of the list; null while the list shows its first row. */
  readonly currentYear: number | null;
  /** Scrolls to the first decade with events that ends in or after `year`, or else to the last. */
  readonly jumpToYear: (year: number) => void;
  readonly trackVisibleRows: (info: { viewableItems: ViewToken<TimelineRow>[] }) => void;
}

export function useTimelinePosition({ decades }: Timeline): TimelinePosition {
  const listRef = useRef<PagedListRef>(null);
  const jumpTargetRef = useRef<Decade | null>(null);
  const [currentYear, setCurrentYear] = useState<number | null>(null);

  function jumpToYear(year: number): void {
    const decade = decades.find(({ endYear }) => endYear >= year) ?? decades[decades.length - 1];
    if (!decade) return;
    jumpTargetRef.current = decade;
    setCurrentYear(getRowYear(decade));
    listRef.current?.jumpToIndex(decade.rowIndex);
  }

  const trackVisibleRows = useCallback<TimelinePosition['trackVisibleRows']>((info) => {
    const visibleRows = info.viewableItems.map((token) => token.item);
    // The last decades cannot reach the top, so a jump target stays current while it is visible.
    if (visibleRows.some((row) => row === jumpTargetRef.current)) return;
    jumpTargetRef.current = null;
    if (visibleRows[0]) setCurrentYear(getRowYear(visibleRows[0]));
  }, []);

  // A change of filters replaces the rows; the user stays in the same period.
  const restorePosition = useEffectEvent(() => {
    if (currentYear !== null) jumpToYear(currentYear);
  });
  useEffect(() => restorePosition(), [decades]);

  return { listRef, currentYear, jumpToYear, trackVisibleRows };
}

function getRowYear(row: TimelineRow): number | null {
  if (!isDecadeRow(row)) return getSortYear(row);
  return row.rowIndex === 0 ? null : row.startYear;
}
