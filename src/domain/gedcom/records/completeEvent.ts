import { findDescribedKind } from './eventDescriptions';
import { KINDS_BY_VENDOR_TAG } from './eventTags';
import { addQualifiers } from './parseEventQualifier';
import type { Mutable } from './TreeDraft';
import { isGenericEventType } from '../../model/events';
import type { GedEvent } from '../../model/records';

/** Ancestry writes the age from a death record as the value of DEAT. */
const AGE_VALUE = /^Age(?: at Death)?: *([^;\n]+)$/;

/** Replaces a vendor's way of writing `event`, whose `type` is still its tag, by the standard one. */
export function completeEvent(event: Mutable<GedEvent>): void {
  if (event.typeDescription === event.type) event.typeDescription = null;
  const vendorKind = KINDS_BY_VENDOR_TAG.get(event.type);
  if (vendorKind !== undefined) {
    event.type = vendorKind.type;
    event.typeDescription ??= vendorKind.typeDescription ?? null;
  }
  if (event.typeDescription !== null && isGenericEventType(event.type)) {
    applyDescription(event, event.typeDescription);
  }
  if (event.value !== null && event.type === 'DEAT') applyAgeValue(event, event.value);
}

function applyDescription(event: Mutable<GedEvent>, description: string): void {
  const kind = findDescribedKind(description);
  if (kind === undefined) return;
  event.type = kind.type;
  event.typeDescription = kind.typeDescription ?? null;
  if (kind.isAlternative) addQualifiers(event, { mark: 'alternative' });
}

function applyAgeValue(event: Mutable<GedEvent>, value: string): void {
  const ageText = AGE_VALUE.exec(value)?.[1];
  if (ageText === undefined || event.qualifiers?.ageText !== undefined) return;
  event.value = null;
  event.isAsserted = true;
  addQualifiers(event, { ageText });
}
