import { completeUnion, UNMARRIED_TEXT } from './completeUnion';
import type { TreeDraft } from './TreeDraft';
import type { FamilyTree } from '../../model/FamilyTree';
import { findChildren } from '../../model/GedNode';
import type { GedEvent } from '../../model/records';
import type { ChunkedTask } from '../../task/ChunkedTask';
import { readNotes } from '../readNotes';
import { forEachRecord } from '../readRecord';

/**
 * Marks a couple as unmarried when their MARR holds only a note whose first line is "Not married".
 * It runs after the parse, because the note can be a later record.
 */
export function applyMarriageNotes(tree: FamilyTree, draft: TreeDraft): ChunkedTask<void> {
  return forEachRecord(tree, [...draft.familiesWithMarriageNote], (record, family) => {
    if (family.events.some(isRecordedWedding)) return;
    const firstLines = findChildren(record, 'MARR')
      .flatMap((marriage) => readNotes(tree, marriage))
      .flatMap((note) => note.split('\n', 1));
    if (!firstLines.some((line) => UNMARRIED_TEXT.test(line.trim()))) return;
    completeUnion(
      draft,
      family,
      family.statedUnion.hasEnded ? ['unmarried', 'ended'] : ['unmarried'],
    );
  });
}

function isRecordedWedding({ type, dateText, place }: GedEvent): boolean {
  return type === 'MARR' && (dateText !== null || place !== null);
}
