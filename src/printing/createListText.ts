import type { FamilyTree } from '@/domain/model/FamilyTree';
import { scaleProgress, type ChunkedTask } from '@/domain/task/ChunkedTask';
import { mapInBatches } from '@/domain/task/mapInBatches';

import { createDocumentPrivacy } from './createDocumentPrivacy';
import type { ListRow, PrintDocument } from './PrintDocument';

const ROW_BATCH_SIZE = 500;

/** Returns what the pages of `document` would say, as plain text. Its body must be a list. */
export function* createListText(
  tree: FamilyTree,
  document: PrintDocument,
  hidesLivingPeople: boolean,
  todayKey: number,
): ChunkedTask<string> {
  const privacyTask = createDocumentPrivacy(tree, document, {
    hidesLivingPeople,
    includesDetails: false,
    todayKey,
  });
  const privacy = yield* scaleProgress(privacyTask, 0, 0.3);
  const contentTask = document.createContent({
    privacy,
    showsPortraits: false,
    includesUserNote: false,
    todayKey,
  });
  const { heading, body, footnote } = yield* scaleProgress(contentTask, 0.3, 0.9);
  if (body.kind !== 'list') throw new TypeError(`body.kind must be "list", got "${body.kind}"`);
  const rows = yield* scaleProgress(mapInBatches(body.rows, formatRow, ROW_BATCH_SIZE), 0.9, 1);
  const blocks = [joinLines([heading.title, heading.subtitle])].concat(rows, footnote ?? []);
  return blocks.join('\n\n');
}

function formatRow({ paragraphs }: ListRow): string {
  return joinLines(paragraphs.map(({ text }) => text));
}

function joinLines(lines: readonly (string | undefined)[]): string {
  return lines.filter(Boolean).join('\n');
}
