import { getBirthPlace } from '@/domain/model/events';
import type { Person } from '@/domain/model/records';

import { formatLifeSpan } from './formatLifeSpan';
import { formatShortPlace, joinDetails } from './formatText';

/** Returns the details that tell namesakes apart, as in "1904–1989 · Bristol". */
export function formatPersonCaption(person: Person): string {
  return joinDetails([formatLifeSpan(person), formatShortPlace(getBirthPlace(person))]);
}
