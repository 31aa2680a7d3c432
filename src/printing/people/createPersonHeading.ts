import type { PrintablePerson } from '@/domain/analysis/privacy/printableRecords';
import { getEventDate, getPreferredEvent } from '@/domain/model/events';
import { formatDate } from '@/i18n/format/formatDate';
import { formatLifeSpan } from '@/i18n/format/formatLifeSpan';
import { formatPersonName, formatShortPlace } from '@/i18n/format/formatText';
import { i18n } from '@/i18n/i18n';
import type { catalog } from '@/i18n/locales/en/catalog';

import type { Heading } from '../PrintDocument';

/** Returns the heading of a document about `person`. It names them only if their name is shown. */
export function createPersonHeading(
  kind: keyof typeof catalog.print.headings,
  person: PrintablePerson,
): Heading {
  if (!person.showsName) {
    const title = i18n.t(`print:headings.${kind}.unnamed`);
    return { title, headline: title };
  }
  const name = formatPersonName(person);
  return {
    title: i18n.t(`print:headings.${kind}.title`, { name }),
    overline: i18n.t(`print:headings.${kind}.overline`),
    headline: name,
  };
}

/** Returns "12 March 1904, Bristol – 2 November 1989, Bath", or as much of it as is known. */
export function formatLifeLine(person: PrintablePerson): string {
  const birth = formatOccasion(person, 'BIRT');
  const death = formatOccasion(person, 'DEAT');
  if (birth && death) return i18n.t('print:page.life', { birth, death });
  if (birth) return i18n.t('print:page.birth', { occasion: birth });
  return death ? i18n.t('print:page.death', { occasion: death }) : formatLifeSpan(person);
}

function formatOccasion(person: PrintablePerson, type: string): string {
  const event = getPreferredEvent(person, type);
  const date = formatDate(getEventDate(event));
  const place = formatShortPlace(event?.place ?? null);
  return date && place ? i18n.t('print:page.occasion', { date, place }) : date;
}
