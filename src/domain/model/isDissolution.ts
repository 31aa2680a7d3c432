import type { GedEvent } from './records';

/** Returns whether `event` is a divorce, an annulment, or a custom event that stands for one. */
export function isDissolution(event: GedEvent): boolean {
  const { type, owner } = event;
  if (type === 'DIV' || type === 'ANUL') return true;
  return owner.kind === 'family' && owner.statedUnion.dissolutions.includes(event);
}
