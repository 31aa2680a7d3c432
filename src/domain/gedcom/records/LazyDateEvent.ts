import type { GedDate } from '../../model/GedDate';
import type { Family, GedEvent, Person } from '../../model/records';
import { parseDate } from '../date/parseDate';

/** An event that parses its date on first use, because the first screen needs few dates. */
export class LazyDateEvent implements GedEvent {
  constructor(
    readonly owner: Person | Family,
    readonly nodeIndex: number,
    readonly type: string,
    readonly typeDescription: string | null,
    readonly value: string | null,
    private dateOrText: GedDate | string | null,
    readonly place: string | null,
    private readonly datesByText: Map<string, GedDate>,
  ) {}

  get date(): GedDate | null {
    if (typeof this.dateOrText === 'string') {
      this.dateOrText = getOrParseDate(this.datesByText, this.dateOrText);
    }
    return this.dateOrText;
  }
}

function getOrParseDate(datesByText: Map<string, GedDate>, text: string): GedDate {
  const cachedDate = datesByText.get(text);
  if (cachedDate) return cachedDate;
  const date = parseDate(text);
  datesByText.set(text, date);
  return date;
}
