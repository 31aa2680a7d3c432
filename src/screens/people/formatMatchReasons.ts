import type { MatchReason } from '@/domain/analysis/search/findMatchReasons';
import { getEventDate } from '@/domain/model/events';
import type { GedEvent } from '@/domain/model/records';
import { getCoupleStatus } from '@/domain/model/unions';
import { foldText } from '@/domain/text/foldText';
import { splitPlaceParts } from '@/domain/text/placeNames';
import { formatDateYear } from '@/i18n/format/formatDate';
import { formatEventType } from '@/i18n/format/formatEvent';
import { formatPersonName, joinDetails } from '@/i18n/format/formatText';
import { i18n } from '@/i18n/i18n';

/** Returns why a person matched, as in "Spouse of John Smith · Burial: 1887, Ludlow". */
export function formatMatchReasons(reasons: readonly MatchReason[]): string {
  if (reasons.length === 0) return '';
  const words = reasons.map((reason) => reason.word);
  const texts = new Set(reasons.map((reason) => formatReason(reason, words)));
  return joinDetails([...texts]) || i18n.t('people:broader.reasons.name');
}

/** Returns null for a match in the displayed name, which the row highlights. */
function formatReason(reason: MatchReason, words: readonly string[]): string | null {
  const { term, isSimilarSpelling } = reason;
  switch (term.kind) {
    case 'name':
      if (!isSimilarSpelling) return null;
      return i18n.t('people:broader.reasons.similarName', { name: term.text });
    case 'otherName':
      return i18n.t('people:broader.reasons.otherName', { name: term.name });
    case 'spouseSurname': {
      const { isMarriage } = getCoupleStatus(term.person, term.spouse);
      return i18n.t(`people:broader.reasons.${isMarriage ? 'spouseSurname' : 'partnerSurname'}`, {
        name: formatPersonName(term.spouse),
      });
    }
    default:
      return formatEventReason(term.event, words);
  }
}

/** Names the event with its year and the parts of its place that the query mentions. */
function formatEventReason(event: GedEvent, words: readonly string[]): string {
  const placeParts = splitPlaceParts(event.place).filter((part) =>
    words.some((word) => foldText(part).includes(word)),
  );
  return i18n.t('people:broader.reasons.event', {
    type: formatEventType(event),
    details: [formatDateYear(getEventDate(event)), ...placeParts].filter(Boolean).join(', '),
  });
}
