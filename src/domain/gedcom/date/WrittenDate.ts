import type { KnownCalendar } from './calendars';
import type { Era } from '../../model/GedDate';

export const MAX_DAY = 31;

/** One date in its own calendar. It is not validated: `day` may be 31 in February. */
export interface WrittenDate {
  calendar: KnownCalendar;
  era: Era | null;
  /** Positive in both eras. For a dual year such as "FEB 1702/03", the later year. */
  year: number | null;
  month: number | null;
  day: number | null;
  /** The end of a range of years, such as "1702-1710" or "JUN 1702/03". */
  endYear: number | null;
  isDualYear: boolean;
  /** The day and month of a numeric date could be swapped, so both are null. */
  isAmbiguous: boolean;
}

export function createWrittenDate(): WrittenDate {
  return {
    calendar: 'gregorian',
    era: null,
    year: null,
    month: null,
    day: null,
    endYear: null,
    isDualYear: false,
    isAmbiguous: false,
  };
}
