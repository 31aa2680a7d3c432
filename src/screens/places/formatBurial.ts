import { getEventDate } from '@/domain/model/events';
import type { GedEvent } from '@/domain/model/records';
import { formatDate } from '@/i18n/format/formatDate';
import { i18n } from '@/i18n/i18n';

/** Returns "Buried 3 May 1900", or null without a date. */
export function formatBurialDate(burial: GedEvent): string | null {
  const date = formatDate(getEventDate(burial));
  return date === '' ? null : i18n.t('places:burials.date', { date });
}
