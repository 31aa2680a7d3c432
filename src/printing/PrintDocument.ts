import type { PrintPrivacy } from '@/domain/analysis/privacy/createPrintPrivacy';
import type { PrintablePerson } from '@/domain/analysis/privacy/printableRecords';
import type { Bounds } from '@/domain/model/geometry';
import type { Person } from '@/domain/model/records';
import type { ChunkedTask } from '@/domain/task/ChunkedTask';

import type { Shape } from './Page';
import type { Paragraph } from './text/Paragraph';

/** Something that `PrintScreen` can print. */
export interface PrintDocument {
  /** The people whose records are read, in small steps, before `createContent` runs. */
  readonly people: readonly Person[];
  /** Offers "Show these two names" while one of them is hidden. */
  readonly namedPair?: readonly [Person, Person];
  /** Offers "Include notes, sources and other facts" while living people are hidden. */
  readonly offersDetails?: boolean;
  /** Offers "Include my note". */
  readonly offersUserNote?: boolean;
  /** All content about a person or a family must come from `options.privacy`. */
  readonly createContent: (options: ContentOptions) => ChunkedTask<PrintContent>;
}

export interface ContentOptions {
  readonly privacy: PrintPrivacy;
  readonly showsPortraits: boolean;
  readonly includesUserNote: boolean;
  /** From `createLocalDateKey`. */
  readonly todayKey: number;
}

export interface PrintContent {
  readonly heading: Heading;
  readonly body: Drawing | List;
  /** A line at the bottom of each page. */
  readonly footnote?: string;
  /** A smaller line below it, which explains a mark. */
  readonly note?: string;
  readonly legend?: readonly { readonly label: string; readonly color: string }[];
  /** Everyone whom the pages show. */
  readonly people: readonly PrintablePerson[];
}

export interface Heading {
  /** The name of the PDF, and the heading of further pages: "Ancestors of Eleanor Ashby". */
  readonly title: string;
  /** The small line above `headline`: "The ancestors of". */
  readonly overline?: string;
  readonly headline: string;
  readonly subtitle?: string;
}

/** Shapes with the rectangle that encloses them. */
export interface Figure {
  readonly bounds: Bounds;
  readonly shapes: readonly Shape[];
}

/** A chart in units of its own. It is scaled to the paper, and tiled if its text needs that. */
export interface Drawing {
  readonly kind: 'drawing';
  /** Lines and areas, which the edge of a sheet may cut. */
  readonly background: readonly Figure[];
  /** Everything that holds text or a portrait. A sheet shows an item whole or not at all. */
  readonly items: readonly Figure[];
  /** One of `items`. The preview opens on its sheet, since a corner of a chart can be nearly blank. */
  readonly focusItem?: Figure;
}

/** Rows that flow over as many pages as they need. Font sizes are in points. */
export interface List {
  readonly kind: 'list';
  readonly rows: readonly ListRow[];
}

export interface ListRow {
  /** Usually from `createParagraph`. An empty one takes no space. */
  readonly paragraphs: readonly Paragraph[];
  /** A short text in a column at the left, such as a year or a generation. */
  readonly marker?: string;
  readonly portrait?: { readonly person: PrintablePerson; readonly diameter: number };
  readonly indentLevel?: number;
  /** Keeps a heading off the bottom of a page. */
  readonly keepsWithNext?: boolean;
}

/** The number of people whom a document draws or lists in one step of its task. */
export const PERSON_BATCH_SIZE = 5;
