import { getEventDate } from '@/domain/model/events';
import type { GedEvent } from '@/domain/model/records';
import { normalizePlaceName } from '@/domain/text/placeNames';

import { formatDate } from './formatDate';
import { joinDetails } from './formatText';

export function formatDateAndPlace(event: GedEvent): string {
  return joinDetails([formatDate(getEventDate(event)), normalizePlaceName(event.place)]);
}
