import { parseQuality } from '@/domain/analysis/evidence/readCitation';
import type { Detail, DetailLine } from '@/domain/analysis/evidence/readDetails';
import { getFileName } from '@/domain/analysis/photos/mediaCatalog';
import { parseDate } from '@/domain/gedcom/date/parseDate';
import type { DetailLabel } from '@/domain/gedcom/details/detailLabels';
import { getTagKind, isEventTag } from '@/domain/gedcom/records/eventTags';

import { i18n } from '../i18n';
import { formatAgeText } from './formatAge';
import { formatDate } from './formatDate';
import { formatEventType, formatRecordPeople } from './formatEvent';
import { formatCode, formatRoleValue } from './formatEvidence';
import { joinWithCommas } from './formatText';

const COORDINATE = /^([NSEW])\s*(\d+(?:\.(\d+))?)$/;
/** The limit of Intl.NumberFormat. */
const MAX_FRACTION_DIGITS = 20;

/** A card lists these first, in this order, and everything else under "More details". */
const MAIN_LABELS: readonly DetailLabel[] = [
  ...(['age', 'husbandAge', 'wifeAge', 'cause', 'cemetery'] as const),
  ...(['publication', 'page', 'callNumber', 'entryDate', 'transcription'] as const),
  ...(['address', 'phone', 'email', 'agency', 'note', 'webAddress'] as const),
];

/** A qualifier with such a label often repeats the place or address above it. */
const NAME_LABELS: readonly DetailLabel[] = ['name', 'placeRecord'];

const VALUE_FORMATTERS: Partial<Record<DetailLabel, (text: string) => string>> = {
  age: formatAgeText,
  husbandAge: formatAgeText,
  wifeAge: formatAgeText,
  date: formatDateValue,
  entryDate: formatDateValue,
  reminderDate: formatDateValue,
  completionDate: formatDateValue,
  latitude: formatCoordinate,
  longitude: formatCoordinate,
  absentEvent: formatEventTag,
  citedEvent: formatEventTag,
  quality: formatQuality,
  role: formatRoleValue,
  file: getFileName,
  type: formatCode,
  status: formatCode,
  restriction: formatCode,
  mediaType: formatCode,
  adoptedBy: formatCode,
  relationshipToParents: formatCode,
  relationshipToFather: formatCode,
  relationshipToMother: formatCode,
};

/** One labelled value, as a screen shows it. */
export interface Field {
  readonly label: string;
  readonly text: string;
  /** Lines such as "Type: Parish number". */
  readonly qualifiers: readonly string[];
  readonly isQuotation: boolean;
}

export interface CardFields {
  readonly mainFields: readonly Field[];
  readonly moreFields: readonly Field[];
}

export function createField(label: Exclude<DetailLabel, 'event'>, text: string): Field {
  return { label: i18n.t(`sources:fields.${label}`), text, qualifiers: [], isQuotation: false };
}

export function formatDetail(detail: Detail): Field {
  const qualifiers = detail.qualifiers.filter(
    ({ label, text }) => !NAME_LABELS.includes(label) || text !== detail.text,
  );
  return {
    label: formatLabel(detail),
    text: formatValue(detail),
    qualifiers: qualifiers.map(formatQualifier).filter((line) => line !== ''),
    isQuotation: detail.label === 'transcription',
  };
}

export function formatCardFields(details: readonly Detail[]): CardFields {
  const mainDetails = MAIN_LABELS.flatMap((main) => details.filter(({ label }) => label === main));
  const moreDetails = details.filter(({ label }) => !MAIN_LABELS.includes(label));
  return { mainFields: mainDetails.map(formatDetail), moreFields: moreDetails.map(formatDetail) };
}

function formatQualifier(line: DetailLine): string {
  const value = formatValue(line);
  if (line.label === 'other') return value;
  const label = formatLabel(line);
  return value === '' ? label : i18n.t('sources:qualifier', { label, value });
}

function formatLabel({ label, tag }: DetailLine): string {
  return label === 'event' ? formatEventTag(tag) : i18n.t(`sources:fields.${label}`);
}

function formatValue({ label, text, record }: DetailLine): string {
  if (record) return formatRecordPeople(record);
  if (text === '') return '';
  // The Y of a death dated "Living" asserts nothing.
  if (label === 'deathPlaceholder' && text === 'Y') return '';
  if (text === 'Y' || text === 'N') return i18n.t(`sources:answers.${text}`);
  return VALUE_FORMATTERS[label]?.(text) ?? text;
}

function formatDateValue(text: string): string {
  return formatDate(parseDate(text));
}

/** Returns "52.1616° N" for "N52.1616". */
function formatCoordinate(text: string): string {
  const [, hemisphere, degrees, fraction = ''] = COORDINATE.exec(text) ?? [];
  if (!hemisphere) return text;
  return i18n.t(`sources:coordinates.${hemisphere}`, {
    degrees: Number(degrees),
    minimumFractionDigits: Math.min(fraction.length, MAX_FRACTION_DIGITS),
    defaultValue: text,
  });
}

/** Returns "Birth, Marriage" for "BIRT, MARR", and other text as written. */
function formatEventTag(text: string): string {
  const tags = text.split(/,\s*/);
  if (!tags.every(isEventTag)) return formatCode(text);
  const names = tags.map((tag) => formatEventType({ typeDescription: null, ...getTagKind(tag) }));
  return joinWithCommas(names);
}

function formatQuality(text: string): string {
  const quality = parseQuality(text);
  return quality ? i18n.t(`sources:qualities.${quality}`) : text;
}
