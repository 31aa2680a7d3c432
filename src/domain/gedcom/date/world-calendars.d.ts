declare module 'world-calendars/dist/main' {
  interface CalendarDate {
    year(): number;
    month(): number;
    day(): number;
  }

  /** Every method throws for a date that does not exist. Years are negative for BCE. */
  interface WorldCalendar {
    monthsInYear(year: number): number;
    daysInMonth(year: number, month: number): number;
    toJD(year: number, month: number, day: number): number;
    fromJD(julianDay: number): CalendarDate;
  }

  const calendars: { instance(name: 'gregorian' | 'julian' | 'hebrew'): WorldCalendar };
  export default calendars;
}

declare module 'world-calendars/dist/calendars/*';
