import type { GedDate } from './GedDate';
import type { GedEvent } from './records';

/** The order in which events happen. Every type that is not listed belongs to `life`. */
export const STAGES = {
  birth: 0,
  christening: 1,
  life: 2,
  death: 3,
  funeral: 4,
  cremation: 5,
  burial: 6,
  probate: 7,
};

const STAGES_BY_TYPE: ReadonlyMap<string, number> = new Map([
  ['BIRT', STAGES.birth],
  ['CHR', STAGES.christening],
  ['BAPM', STAGES.christening],
  ['DEAT', STAGES.death],
  ['CAUSE_OF_DEATH', STAGES.funeral],
  ['FUNERAL', STAGES.funeral],
  ['OBITUARY', STAGES.funeral],
  ['CREM', STAGES.cremation],
  ['BURI', STAGES.burial],
  ['PROB', STAGES.probate],
  ['YAHRZEIT', STAGES.probate],
]);

export function getStage(event: GedEvent): number {
  return STAGES_BY_TYPE.get(event.type) ?? STAGES.life;
}

/**
 * Returns the key at which `date` sorts: behind each of `earlierStageDates`, the dates of the same
 * person's events of an earlier stage, that its bounds allow it to follow.
 */
export function computeOrderKey(date: GedDate, earlierStageDates: readonly GedDate[]): number {
  let orderKey = date.sortKey;
  for (const { earliestKey, sortKey } of earlierStageDates) {
    if (earliestKey <= date.latestKey && sortKey > orderKey) orderKey = sortKey;
  }
  return orderKey;
}
