import type { Change, DetailedEventFacts, EventChange } from '@/domain/analysis/changes/Change';
import type { UnionStatus } from '@/domain/model/unions';
import { formatDate } from '@/i18n/format/formatDate';
import { formatEventType, isTypeInTitle, isTypeName } from '@/i18n/format/formatEvent';
import { formatPersonName, joinDetails } from '@/i18n/format/formatText';
import { i18n } from '@/i18n/i18n';

import { formatNameAndLifeSpan } from './formatFacts';

const EVENT_PARTS = ['description', 'value', 'date', 'place', 'address', 'cause'] as const;

type EventTexts = Readonly<Record<(typeof EVENT_PARTS)[number], string>>;

/** `before` is empty for an addition, and `after` for a removal. */
export interface FormattedChange {
  readonly subject: string;
  readonly before: string;
  readonly after: string;
}

export function formatChange(change: Change): FormattedChange {
  switch (change.kind) {
    case 'name':
    case 'otherNames':
      return formatValues(i18n.t(`changes:subjects.${change.kind}`), change, formatName);
    case 'address':
      return formatValues(i18n.t('changes:subjects.address'), change, (address) => address);
    case 'sex':
      return formatValues(i18n.t('changes:subjects.sex'), change, (sex) =>
        i18n.t(`person:sex.${sex}`),
      );
    case 'parents':
    case 'spouses':
    case 'children':
      return formatValues(i18n.t(`changes:subjects.${change.kind}`), change, formatNameAndLifeSpan);
    case 'parentLink': {
      const subject = i18n.t('changes:subjects.parentLink', {
        name: formatName(change.parentName),
      });
      return formatValues(subject, change, (type) => i18n.t(`changes:parentLinks.${type}`));
    }
    case 'union': {
      const subject = i18n.t('changes:subjects.union', { name: formatName(change.partnerName) });
      return formatValues(subject, change, formatUnionStatus);
    }
    case 'event': {
      const { subject: event, ...values } = formatEventChange(change);
      if (change.partnerName === null) return { subject: event, ...values };
      const name = formatName(change.partnerName);
      return { subject: i18n.t('changes:subjects.coupleEvent', { event, name }), ...values };
    }
  }
}

function formatValues<Value>(
  subject: string,
  { before, after }: { readonly before: Value | null; readonly after: Value | null },
  formatValue: (value: Value) => string,
): FormattedChange {
  return {
    subject,
    before: before === null ? '' : formatValue(before),
    after: after === null ? '' : formatValue(after),
  };
}

function formatName(fullName: string): string {
  return formatPersonName({ fullName });
}

function formatUnionStatus({ isMarriage, hasEnded }: UnionStatus): string {
  if (isMarriage) return i18n.t(`changes:unions.${hasEnded ? 'marriageEnded' : 'married'}`);
  return i18n.t(`changes:unions.${hasEnded ? 'partnershipEnded' : 'partners'}`);
}

/** An edit of one part, such as the date, shows only that part. */
function formatEventChange(change: EventChange): FormattedChange {
  const event = change.after ?? change.before;
  const type = event ? formatEventType(event) : '';
  const isTypeEdited =
    change.before !== null &&
    change.after !== null &&
    change.before.typeDescription !== change.after.typeDescription;
  if (change.before && change.after) {
    const before = formatEventTexts(change.before, isTypeEdited);
    const after = formatEventTexts(change.after, isTypeEdited);
    const [part, otherPart] = EVENT_PARTS.filter((name) => before[name] !== after[name]);
    if (part && !otherPart && part !== 'value' && part !== 'description') {
      const subject = i18n.t(`changes:eventParts.${part}`, { type });
      return { subject, before: before[part], after: after[part] };
    }
  }
  return formatValues(type, change, (facts) => {
    const texts = formatEventTexts(facts, isTypeEdited);
    return joinDetails(EVENT_PARTS.map((part) => texts[part])) || i18n.t('changes:undatedEvent');
  });
}

/** A TYPE that repeats the subject is left out, unless `isTypeEdited`. */
function formatEventTexts(facts: DetailedEventFacts, isTypeEdited: boolean): EventTexts {
  const { typeDescription, value, date, place, address, cause } = facts;
  const description = typeDescription ?? '';
  const repeatsSubject = isTypeInTitle(facts) || isTypeName(facts, description);
  return {
    description: repeatsSubject && !isTypeEdited ? '' : description,
    value: value ?? '',
    date: formatDate(date),
    place: place ?? '',
    address: address ?? '',
    cause: cause ?? '',
  };
}
