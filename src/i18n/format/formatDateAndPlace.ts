import { normalizePlaceName } from '@/domain/analysis/places/placeNames';
import type { GedEvent } from '@/domain/model/records';

import { formatDate } from './formatDate';
import { joinDetails } from './formatText';

export function formatDateAndPlace({ date, place }: GedEvent): string {
  return joinDetails([formatDate(date), normalizePlaceName(place)]);
}
