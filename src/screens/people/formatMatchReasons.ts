import type { MatchReason } from '@/domain/analysis/search/findMatchReasons';
import type { SearchTerm } from '@/domain/analysis/search/searchTerms';
import { getEventDate } from '@/domain/model/events';
import type { GedEvent } from '@/domain/model/records';
import { getCoupleStatus } from '@/domain/model/unions';
import { createMatchExcerpt } from '@/domain/text/createMatchExcerpt';
import { foldText } from '@/domain/text/foldText';
import { splitPlaceParts } from '@/domain/text/placeNames';
import { formatDateYear } from '@/i18n/format/formatDate';
import { formatEventTypeWithRank, formatEventValue } from '@/i18n/format/formatEvent';
import { formatPersonName, joinDetails, joinWithCommas } from '@/i18n/format/formatText';
import { getSexContext } from '@/i18n/getSexContext';
import { i18n } from '@/i18n/i18n';

/** Returns why a person matched, as in "Spouse of John Smith · Burial: 1887, Ludlow". */
export function formatMatchReasons(reasons: readonly MatchReason[]): string {
  const texts: (string | null)[] = [];
  for (const reason of reasons) {
    // One excerpt can show several words.
    const isShown = texts.some((text) => text && foldText(text).includes(reason.word));
    if (!isShown) texts.push(formatReason(reason, reasons));
  }
  return joinDetails([...new Set(texts)]);
}

/** Returns the folded words to highlight: a year stands for the range that it matched. */
export function listMatchedWords(reasons: readonly MatchReason[]): string[] {
  return reasons.map(({ term, word }) =>
    term.kind === 'year' ? term.text.replace('-', '') : word,
  );
}

/** Returns null for a match in the displayed name, which the row highlights. */
function formatReason({ term, word }: MatchReason, reasons: readonly MatchReason[]): string | null {
  switch (term.kind) {
    case 'name':
      if (foldText(term.text).includes(word)) return null;
      return i18n.t('people:broader.reasons.similarName', { name: term.text });
    case 'otherName':
      return i18n.t('people:broader.reasons.otherName', { name: term.name });
    case 'spouseSurname': {
      const { isMarriage } = getCoupleStatus(term.person, term.spouse);
      return i18n.t(`people:broader.reasons.${isMarriage ? 'spouseSurname' : 'partnerSurname'}`, {
        name: formatPersonName(term.spouse),
        context: getSexContext(term.person.sex),
      });
    }
    case 'note':
    case 'userNote':
      return i18n.t(`people:broader.reasons.${term.kind}`, {
        excerpt: createMatchExcerpt(term.text, word),
      });
    case 'detail':
      return i18n.t('people:broader.reasons.event', {
        type: i18n.t(`sources:fields.${term.label}`),
        details: createMatchExcerpt(term.text, word),
      });
    default:
      return formatEventReason(term.event, reasons);
  }
}

/** Names the event with its year, and with the value and the parts of its place that matched. */
function formatEventReason(event: GedEvent, reasons: readonly MatchReason[]): string {
  const isInEvent = (term: SearchTerm): boolean => 'event' in term && term.event === event;
  const factReason = reasons.find(({ term }) => term.kind === 'fact' && isInEvent(term));
  const value = formatEventValue(event);
  const placeParts = splitPlaceParts(event.place).filter((part) =>
    reasons.some(({ word }) => foldText(part).includes(word)),
  );
  const details = [
    factReason && value && createMatchExcerpt(value, factReason.word),
    formatDateYear(getEventDate(event)),
    ...placeParts,
  ].filter(Boolean);
  const type = formatEventTypeWithRank(event);
  if (details.length === 0) return type;
  return i18n.t('people:broader.reasons.event', { type, details: joinWithCommas(details) });
}
