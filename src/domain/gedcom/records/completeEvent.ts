import { findDescribedKind } from './eventDescriptions';
import { addQualifiers } from './parseEventQualifier';
import type { Mutable } from './TreeDraft';
import { isGenericEventType } from '../../model/events';
import type { GedEvent } from '../../model/records';

/** Ancestry writes the age from a death record as the value of DEAT. */
const AGE_VALUE = /^Age(?: at Death)?: *([^;\n]+)$/;

/** Gives a generic event the type that `description`, its TYPE, stands for. */
export function applyTypeDescription(
  event: Mutable<GedEvent>,
  description: string,
  tag: string,
): void {
  if (description === tag) event.typeDescription = null;
  const kind = isGenericEventType(event.type) ? findDescribedKind(description) : undefined;
  if (kind === undefined) return;
  event.type = kind.type;
  event.typeDescription = kind.typeDescription ?? null;
  if (kind.isAlternative) addQualifiers(event, { mark: 'alternative' });
}

/** Moves the age out of `value`, the value of a death. */
export function applyAgeValue(event: Mutable<GedEvent>, value: string): void {
  const ageText = AGE_VALUE.exec(value)?.[1];
  if (ageText === undefined || event.qualifiers?.ageText !== undefined) return;
  event.value = null;
  event.isAsserted = true;
  addQualifiers(event, { ageText });
}
