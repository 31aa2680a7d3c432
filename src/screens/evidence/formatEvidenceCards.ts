import type { Citation } from '@/domain/analysis/evidence/readCitation';
import type { FactVersion } from '@/domain/analysis/evidence/readFactVersion';
import type { Repository } from '@/domain/analysis/evidence/readSource';
import { getEventDate } from '@/domain/model/events';
import { normalizePlaceName } from '@/domain/text/placeNames';
import { formatAgeText } from '@/i18n/format/formatAge';
import { formatDate } from '@/i18n/format/formatDate';
import { createField, formatCardFields, type CardFields } from '@/i18n/format/formatDetails';
import { isTypeInTitle } from '@/i18n/format/formatEvent';
import { formatCitationTitle, formatCode } from '@/i18n/format/formatEvidence';
import { joinDetails } from '@/i18n/format/formatText';
import { i18n } from '@/i18n/i18n';

interface FactCardTexts extends CardFields {
  readonly date: string;
  readonly place: string;
}

interface CitationCardTexts extends CardFields {
  readonly title: string;
  readonly author: string | null;
  readonly quality: string | null;
}

export function formatFactCard({ event, details }: FactVersion): FactCardTexts {
  const { mainFields, moreFields } = formatCardFields(details);
  const type = event.typeDescription && formatCode(event.typeDescription);
  // An age that the file gives as the event's value is in no detail.
  const ageText = details.some(({ label }) => label === 'age') ? null : event.qualifiers?.ageText;
  return {
    date: formatDate(getEventDate(event)) || i18n.t('sources:evidence.noDate'),
    place: normalizePlaceName(event.place),
    mainFields: [
      ...(event.value ? [createField('description', event.value)] : []),
      ...(type && !isTypeInTitle(event) ? [createField('type', type)] : []),
      ...(ageText ? [createField('age', formatAgeText(ageText))] : []),
      ...mainFields,
    ],
    moreFields,
  };
}

export function formatCitationCard(citation: Citation): CitationCardTexts {
  const { source, description, quality, repositories, details } = citation;
  const { mainFields, moreFields } = formatCardFields(details);
  const repositoryTexts = repositories.map(formatRepository).filter((text) => text !== '');
  return {
    title: formatCitationTitle(citation),
    author: source?.author ?? null,
    quality: quality && i18n.t(`sources:qualities.${quality}`),
    mainFields: [
      ...(description ? [createField('description', description)] : []),
      ...mainFields,
      ...repositoryTexts.map((text) => createField('repository', text)),
    ],
    moreFields,
  };
}

/** Returns "County archive · P/4". The source's own screen has the rest. */
function formatRepository({ name, details }: Repository): string {
  const callNumbers = details.filter(({ label }) => label === 'callNumber');
  return joinDetails([name, ...callNumbers.map(({ text }) => text)]);
}
