import { isUnsetFlag } from '../flagValues';

const UNION_STATEMENTS = ['unmarried', 'ended', 'separated', 'noChange'] as const;

/** What a status tag or an event's type states about a couple. `noChange` states nothing. */
export type UnionStatement = (typeof UNION_STATEMENTS)[number];

function createTable(
  valuesByStatement: Partial<Record<UnionStatement, readonly string[]>>,
): ReadonlyMap<string, UnionStatement> {
  return new Map(
    UNION_STATEMENTS.flatMap((statement) =>
      (valuesByStatement[statement] ?? []).map((value) => [value, statement] as const),
    ),
  );
}

/** Normalized texts that mean the same as a status and as the TYPE or value of MARR or EVEN. */
const STATEMENTS_BY_TEXT = createTable({
  unmarried: [
    ...['not married', 'never married', 'unmarried', 'unmarried couple', 'did not marry'],
    ...['partner', 'partners', 'partnership', 'unmarried partners', 'domestic partnership'],
    ...['civil union', 'civil partnership', 'registered partnership', 'pacs'],
    ...['friend', 'friends', 'single', 'cohabitation', 'living together'],
    ...['myheritage:rel partners', 'myheritage:rel friends', 'myheritage:rel other'],
    ...['nicht verheiratet', 'unverheiratet', 'illegitim', 'lebensgemeinschaft'],
    ...['non mariés', 'concubinage', 'union libre', 'niet gehuwd', 'ongehuwd', 'samenwonend'],
  ],
  ended: [
    ...['divorce', 'divorced', 'annulled', 'annulment', 'dissolved', 'dissolution'],
    ...['geschieden', 'scheidung', 'auflösung', 'divorcés', 'gescheiden'],
  ],
  separated: ['separated', 'separation', 'getrennt', 'trennung', 'séparés', 'séparation'],
  noChange: ['myheritage:rel unknown'],
});

const DISSOLUTION_PATTERN = /^marriage (annulled|dissolved|(declared|pronounced) (null|void))/;

/** Values that are too vague for an event's type. GEDKeeper's NOTMARR is its code for divorced. */
const STATEMENTS_BY_STATUS_VALUE = createTable({
  unmarried: ['other', 'engaged', 'marrnotreg'],
  ended: ['notmarr', 'ex spouse', 'former spouse'],
});

type StatusReader = (text: string) => UnionStatement | undefined;

function readStatusText(text: string): UnionStatement | undefined {
  return STATEMENTS_BY_STATUS_VALUE.get(text) ?? STATEMENTS_BY_TEXT.get(text);
}

/** "Other" as the way in which a union ended does not deny the marriage. */
function readEndingText(text: string): UnionStatement | undefined {
  const statement = readStatusText(text);
  return statement === 'unmarried' ? undefined : statement;
}

const STATUS_READERS_BY_TAG = new Map<string, StatusReader>([
  // Family Historian, Legacy, GEDKeeper, Ahnenblatt
  ['_STAT', readStatusText],
  // Family Tree Maker, Brother's Keeper
  ['_MSTAT', readStatusText],
  ['_MEND', readEndingText],
  // Ancestry
  ['_SREL', readStatusText],
  // Brother's Keeper, webtrees
  ['_NMR', (text) => (isUnsetFlag(text) ? undefined : 'unmarried')],
  ['_MARRIED', (text) => (isUnsetFlag(text) ? 'unmarried' : undefined)],
  ['_SEPR', (text) => (isUnsetFlag(text) ? undefined : 'separated')],
  // Aldfaer
  ['_ALDFAER_NOREL', () => 'unmarried'],
  // Family Echo
  ['_CURRENT', (text) => (isUnsetFlag(text) ? 'ended' : undefined)],
]);

export function isUnionStatusTag(tag: string): boolean {
  return STATUS_READERS_BY_TAG.has(tag);
}

export function parseStatusStatement(tag: string, value: string): UnionStatement | null {
  return STATUS_READERS_BY_TAG.get(tag)?.(normalizeText(value)) ?? null;
}

/** Parses the TYPE or the value of a family's MARR or EVEN. */
export function parseEventStatement(value: string | null): UnionStatement | null {
  if (value === null) return null;
  const text = normalizeText(value);
  return STATEMENTS_BY_TEXT.get(text) ?? (DISSOLUTION_PATTERN.test(text) ? 'ended' : null);
}

function normalizeText(value: string): string {
  return value
    .toLowerCase()
    .replace(/[\s_-]+/g, ' ')
    .trim();
}
