import type { FamilyDraft, Mutable, TreeDraft } from './TreeDraft';
import { parseEventStatement, type UnionStatement } from './unionStatements';
import { getEventDate } from '../../model/events';
import { isCertainlyBefore } from '../../model/isCertainlyBefore';
import type { GedEvent } from '../../model/records';
import { PARTNERSHIP_EVENT_TYPE } from '../../model/relatives';

/** Users of a program without a status field type this as the marriage's date, place or note. */
export const UNMARRIED_TEXT = /^\(?(?:not |never |un)married\.?\)?$/i;

/**
 * Sets `family.statedUnion` from `statuses`, the statements of its status tags, and from its
 * events. Afterwards no event is a bare status, and an unmarried couple has no MARR event.
 */
export function completeUnion(
  draft: TreeDraft,
  family: FamilyDraft,
  statuses: readonly UnionStatement[],
): void {
  const { events } = family;
  if (statuses.length === 0 && !events.some(getEventStatement)) return;

  const findEvents = (statement: UnionStatement): GedEvent[] =>
    events.filter((event) => getEventStatement(event) === statement);
  const isUnmarried =
    statuses.includes('unmarried') ||
    findEvents('unmarried').some((event) => !isFollowedByWedding(event));
  const isSeparated = statuses.includes('separated') || findEvents('separated').length > 0;
  const endEvents = findEvents('ended');
  family.statedUnion = {
    isUnmarried,
    // A separation ends a partnership, but not a marriage.
    hasEnded:
      statuses.includes('ended') || endEvents.some(isWedding) || (isUnmarried && isSeparated),
    dissolutions: endEvents.filter((event) => !isWedding(event)),
  };

  family.events = events.filter((event: Mutable<GedEvent>) => {
    const statement = getEventStatement(event);
    const isPartnership = statement === 'unmarried' || (isUnmarried && event.type === 'MARR');
    if (!isPartnership && statement !== 'noChange') return true;
    if (statement) event.typeDescription = null;
    if (isPartnership) event.type = PARTNERSHIP_EVENT_TYPE;
    return [event.dateText, event.place].some((text) => text && !UNMARRIED_TEXT.test(text));
  });
  draft.eventCount -= events.length - family.events.length;
}

function getEventStatement(event: GedEvent): UnionStatement | null {
  const { type, typeDescription, value, dateText, place } = event;
  if (type !== 'MARR' && type !== 'EVEN') return null;
  if (UNMARRIED_TEXT.test(dateText ?? place ?? '')) return 'unmarried';
  return parseEventStatement(typeDescription) ?? parseEventStatement(value);
}

function isWedding(event: GedEvent): boolean {
  return event.type === 'MARR' && getEventStatement(event) !== 'unmarried';
}

function isFollowedByWedding(event: GedEvent): boolean {
  return event.owner.events.some(
    (other) => isWedding(other) && isCertainlyBefore(getEventDate(event), getEventDate(other)),
  );
}
