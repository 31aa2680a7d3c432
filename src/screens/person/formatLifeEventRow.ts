import type { Role } from '@/domain/analysis/evidence/readAssociations';
import type { EventSummary } from '@/domain/analysis/person/readEventSummaries';
import { getEventDate, isDisproven } from '@/domain/model/events';
import { hasConflict } from '@/domain/model/eventVersions';
import { hasYear } from '@/domain/model/GedDate';
import type { LifeEvent } from '@/domain/model/lifeEvents';
import {
  areAgesInConflict,
  getRecordedAgeText,
  parseRecordedAge,
} from '@/domain/model/recordedAge';
import type { GedEvent, Person } from '@/domain/model/records';
import { getEventPeople } from '@/domain/model/relatives';
import { shortenPlaceName } from '@/domain/text/shortenPlaceName';
import { formatAge } from '@/i18n/format/formatAge';
import { formatDate, formatYear } from '@/i18n/format/formatDate';
import { formatDateAndPlace } from '@/i18n/format/formatDateAndPlace';
import {
  formatEventPeople,
  formatEventType,
  formatEventTypeWithRank,
  formatEventValue,
} from '@/i18n/format/formatEvent';
import { formatRole } from '@/i18n/format/formatEvidence';
import { formatShortPlace, joinDetails } from '@/i18n/format/formatText';
import { i18n } from '@/i18n/i18n';

import { formatLifeEventTitle } from './formatLifeEventTitle';

/** A longer value is prose, which goes under the title. */
const MAX_TITLE_VALUE_LENGTH = 60;
const MAX_LISTED_VERSION_COUNT = 3;
/** Facts copied from FamilySearch have it in place of a missing date or place. */
const UNKNOWN_PLACEHOLDER = '<unknown>';

export interface LifeEventTexts {
  readonly title: string;
  /** The value if the title lacks it, the date, the cemetery or address, and the short place. */
  readonly subtitle: string;
  readonly ageCaption: string | null;
  /** Lines about a recorded age and the other versions of the fact. */
  readonly remarks: readonly string[];
  readonly excerpt: string | null;
}

/** `summary` is undefined until the records are read. */
export function formatLifeEventRow(
  person: Person,
  lifeEvent: LifeEvent,
  summary: EventSummary | undefined,
): LifeEventTexts {
  const { event } = lifeEvent;
  const type = formatEventTypeWithRank(event);
  const value = formatEventValue(event);
  const isValueInTitle =
    value !== null && value.length <= MAX_TITLE_VALUE_LENGTH && event.type !== 'MARR';
  const label = isValueInTitle ? i18n.t('events:labelWithValue', { type, value }) : type;
  const { ageCaption, ageRemark } = formatAges(person, lifeEvent);
  return {
    title: formatLifeEventTitle(person, event, label),
    subtitle: [formatDateAndLocation(event, summary?.location), isValueInTitle ? null : value]
      .filter(Boolean)
      .join('\n'),
    ageCaption,
    remarks: [...(ageRemark ? [ageRemark] : []), ...formatOtherVersions(lifeEvent)],
    excerpt: summary?.noteExcerpt ? i18n.t('events:row.note', { text: summary.noteExcerpt }) : null,
  };
}

/** Describes someone else's event, in which the person had `roles`. */
export function formatSharedEventRow(
  person: Person,
  { event, age }: LifeEvent,
  roles: readonly Role[],
): LifeEventTexts {
  const type = formatEventType(event);
  const name = getEventPeople(event).length > 0 ? formatEventPeople(event) : null;
  return {
    title: name === null ? type : i18n.t('sources:person.sharedEvent', { type, name }),
    subtitle: formatDateAndLocation(event, null),
    ageCaption: age && formatAge(age),
    remarks: roles.map((role) =>
      i18n.t('sources:person.sharedEventRole', { role: formatRole(role, person.sex) }),
    ),
    excerpt: null,
  };
}

/** Leaves out a date that only repeats the year column, and a location that the place holds. */
function formatDateAndLocation(event: GedEvent, location: string | null | undefined): string {
  const date = getEventDate(event);
  const dateText = formatDate(date);
  const place = shortenPlaceName(event.place);
  const details = [
    hasYear(date) && dateText === formatYear(date.year) ? null : dateText,
    location && !place.includes(location) ? location : null,
    place,
  ];
  return joinDetails(details.filter((detail) => detail !== UNKNOWN_PLACEHOLDER));
}

/** A recorded age takes the place of the computed one, which a remark gives if it differs. */
function formatAges(
  person: Person,
  { event, age }: LifeEvent,
): { ageCaption: string | null; ageRemark: string | null } {
  const ageText = getRecordedAgeText(event, person);
  const recordedAge = ageText === null ? null : parseRecordedAge(ageText);
  if (recordedAge === null) {
    return {
      ageCaption: age && formatAge(age),
      ageRemark: ageText && i18n.t('events:row.recordedAge', { age: ageText }),
    };
  }
  const isContradicted = age !== null && areAgesInConflict(recordedAge, age);
  return {
    ageCaption: formatAge(recordedAge, person.sex),
    ageRemark: isContradicted ? i18n.t('events:row.computedAge', { age: formatAge(age) }) : null,
  };
}

/** Returns a line for each version whose date or place the preferred one does not state. */
function formatOtherVersions({ event, otherVersions }: LifeEvent): string[] {
  const preferredText = formatDateAndPlace(event);
  const lines = otherVersions.flatMap((version) => {
    const shortDetails = joinDetails([
      formatDate(getEventDate(version)),
      formatShortPlace(version.place),
    ]);
    const doesShortFormDiffer = !preferredText.includes(shortDetails);
    if (!doesShortFormDiffer && !hasConflict([event, version])) return [];
    const details = doesShortFormDiffer ? shortDetails : formatDateAndPlace(version);
    return i18n.t(isDisproven(version) ? 'events:row.disproven' : 'events:row.alternative', {
      details,
    });
  });
  const distinctLines = [...new Set(lines)];
  const count = distinctLines.length - MAX_LISTED_VERSION_COUNT;
  if (count <= 0) return distinctLines;
  const moreLine = i18n.t('events:row.moreVersions', { count });
  return [...distinctLines.slice(0, MAX_LISTED_VERSION_COUNT), moreLine];
}
