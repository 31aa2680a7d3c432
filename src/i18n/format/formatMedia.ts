import { getFileName } from '@/domain/analysis/photos/mediaCatalog';
import type { MediaItem } from '@/domain/analysis/photos/mediaIndex';
import type { MediaReference } from '@/domain/analysis/photos/readMediaLink';
import { parseDate } from '@/domain/gedcom/date/parseDate';
import { getEventDate } from '@/domain/model/events';

import { i18n } from '../i18n';
import { formatDate } from './formatDate';
import { formatEventType } from './formatEvent';
import { joinDetails } from './formatText';

const EXTENSION = /\.([a-z0-9]{1,4})$/i;

export function formatMediaTitle({ caption, filePath }: MediaReference): string {
  return caption || getFileName(filePath).replace(EXTENSION, '') || i18n.t('photos:untitled');
}

/** Returns "PDF" for "will.pdf", or null without an extension. */
export function formatFileType({ filePath }: MediaReference): string | null {
  return EXTENSION.exec(filePath)?.[1]?.toUpperCase() ?? null;
}

/**
 * Returns the date of `media`, or else "Marriage · 1922" when one event alone links `item`. An event
 * that only cites it gives no date, since a record can be much later than what it states.
 */
export function formatMediaDate(media: MediaReference, item: MediaItem | undefined): string {
  if (media.dateText !== null) return formatDate(parseDate(media.dateText));
  const events = (item?.uses ?? []).flatMap(({ event, isEvidence }) =>
    event && !isEvidence ? event : [],
  );
  const labels = new Set(
    events.map((event) => joinDetails([formatEventType(event), formatDate(getEventDate(event))])),
  );
  return labels.size === 1 ? [...labels].join('') : '';
}
