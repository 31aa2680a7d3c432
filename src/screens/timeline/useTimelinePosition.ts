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

  function scrollToYear(year: number): Decade | null {
    const decade = decades.find(({ endYear }) => endYear >= year) ?? decades[decades.length - 1];
    if (!decade) return null;
    jumpTargetRef.current = decade;
    listRef.current?.jumpToIndex(decade.rowIndex);
    return decade;
  }

  function jumpToYear(year: number): void {
    const decade = scrollToYear(year);
    if (decade) setCurrentYear(getRowYear(decade));
  }

  const trackVisibleRows = useCallback<TimelinePosition['trackVisibleRows']>((info) => {
    const visibleRows = info.viewableItems.map((token) => token.item);
    // The last decades cannot reach the top, so a jump target is current while it is visible.
    const currentRow = visibleRows.find((row) => row === jumpTargetRef.current) ?? visibleRows[0];
    if (currentRow) setCurrentYear(getRowYear(currentRow));
  }, []);

  // A change of filters replaces the rows; the user stays in the same period.
  const restorePosition = useEffectEvent(() => {
    if (currentYear !== null) scrollToYear(currentYear);
  });
  useEffect(() => restorePosition(), [decades]);

  return { listRef, currentYear, jumpToYear, trackVisibleRows };
}

function getRowYear(row: TimelineRow): number | null {
  if (!isDecadeRow(row)) return getSortYear(row);
  return row.rowIndex === 0 ? null : row.startYear;
}
