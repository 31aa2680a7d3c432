import type { Change, EventFacts } from '@/domain/analysis/changes/Change';
import { formatDate } from '@/i18n/format/formatDate';
import { formatEventType } from '@/i18n/format/formatEvent';
import { formatPersonName, joinDetails } from '@/i18n/format/formatText';
import { i18n } from '@/i18n/i18n';

/** `before` is empty for an addition, and `after` for a removal. */
export interface FormattedChange {
  readonly subject: string;
  readonly before: string;
  readonly after: string;
}

export function formatChange({ kind, before, after }: Change): FormattedChange {
  if (kind === 'event') return formatEventChange(before, after);
  return {
    subject: i18n.t(`changes:subjects.${kind}`),
    before: before === null ? '' : formatPersonName({ fullName: before }),
    after: after === null ? '' : formatPersonName({ fullName: after }),
  };
}

/** Leaves out the date or the place when only the other one differs. */
function formatEventChange(before: EventFacts | null, after: EventFacts | null): FormattedChange {
  const event = after ?? before;
  const type = event ? formatEventType(event) : '';
  const dates = {
    before: formatDate(before?.date ?? null),
    after: formatDate(after?.date ?? null),
  };
  const places = { before: before?.place ?? '', after: after?.place ?? '' };

  if (places.before === places.after)
    return { subject: i18n.t('changes:subjects.date', { type }), ...dates };
  if (dates.before === dates.after)
    return { subject: i18n.t('changes:subjects.place', { type }), ...places };
  return {
    subject: type,
    before: joinDetails([dates.before, places.before]),
    after: joinDetails([dates.after, places.after]),
  };
}
