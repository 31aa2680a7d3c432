import type { Age } from './age';
import { getEventDate, isDisproven } from './events';
import { getStage, STAGES } from './eventStages';
import { groupEventVersions } from './eventVersions';
import { isCertainlyBefore } from './isCertainlyBefore';
import {
  computeAgeAtDate,
  getLifeEnd,
  getLifeStart,
  MAX_PLAUSIBLE_AGE_YEARS,
  type LifeSpanBound,
} from './lifeSpan';
import type { GedEvent, Person } from './records';
import { sortLifeEvents } from './sortLifeEvents';

export interface LifeEvent {
  /** The preferred version of the occurrence. */
  readonly event: GedEvent;
  readonly otherVersions: readonly GedEvent[];
  /** Computed from the dates. Null for an undated or disproven event, at the start of life and after death. */
  readonly age: Age | null;
}

/**
 * Returns each occurrence of an event of `person` and their families once, in date order, among
 * `sharedEvents`: the events of other people in which `person` took part.
 */
export function getLifeEvents(person: Person, sharedEvents: readonly GedEvent[] = []): LifeEvent[] {
  const groups = [person, ...person.familyAsSpouse].flatMap(({ events }) =>
    groupEventVersions(events),
  );
  const otherVersionsByEvent = new Map(groups.map(([event, ...others]) => [event, others]));
  const start = getLifeStart(person);
  const end = getLifeEnd(person);
  // Someone else's birth or burial is an ordinary event in this life.
  const getOwnStage = (event: GedEvent): number =>
    otherVersionsByEvent.has(event) ? getStage(event) : STAGES.life;
  return sortLifeEvents([...otherVersionsByEvent.keys(), ...sharedEvents], getOwnStage).map(
    (event) => ({
      event,
      otherVersions: otherVersionsByEvent.get(event) ?? [],
      age: computeAgeAtEvent(event, getOwnStage(event), start, end),
    }),
  );
}

function computeAgeAtEvent(
  event: GedEvent,
  stage: number,
  start: LifeSpanBound | null,
  end: LifeSpanBound | null,
): Age | null {
  const isLifeStart = stage < STAGES.life && event.type === start?.type;
  if (stage === STAGES.birth || stage > STAGES.death || isLifeStart || isDisproven(event))
    return null;
  const date = getEventDate(event);
  const age = computeAgeAtDate(start, date);
  if (stage === STAGES.death || age === null) return age;
  const isPosthumous =
    isCertainlyBefore(end?.date ?? null, date) || age.years > MAX_PLAUSIBLE_AGE_YEARS;
  return isPosthumous ? null : age;
}
