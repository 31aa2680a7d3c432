import { ALTERNATE_FLAG, hashNameKey, SLOT_HASH_MASK, type Gazetteer } from './gazetteerFormat';
import { createNameKey } from './nameKeys';
import { readEntry, type GazetteerEntry } from './readEntry';

export interface NameMatch extends GazetteerEntry {
  /** Whether the name is a translation, a former name or a short form. */
  readonly isAlternate: boolean;
  /** Identifies the pair of name and row. */
  readonly slotIndex: number;
}

/** Returns the towns and areas of which `words`, a result of `joinFoldedWords`, is a name. */
export function findEntries(gazetteer: Gazetteer, words: string): NameMatch[] {
  const { bucketOffsets, slots, slotChecks } = gazetteer;
  const { bucket, slotHash, check } = hashNameKey(createNameKey(words));
  const matches: NameMatch[] = [];
  const endIndex = bucketOffsets[bucket + 1] ?? 0;
  for (let index = bucketOffsets[bucket] ?? 0; index < endIndex; index++) {
    const slot = slots[index] ?? 0;
    if ((slot & SLOT_HASH_MASK) !== slotHash || slotChecks[index] !== check) continue;
    const entry = readEntry(gazetteer, slot & (ALTERNATE_FLAG - 1));
    const isAlternate = (slot & ALTERNATE_FLAG) !== 0;
    matches.push(Object.assign(entry, { isAlternate, slotIndex: index }));
  }
  return matches;
}
