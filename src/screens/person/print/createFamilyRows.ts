import { listRelativeGroups, type Relative } from '@/domain/analysis/person/listRelativeGroups';
import type { PrintablePerson } from '@/domain/analysis/privacy/printableRecords';
import { scaleProgress, type ChunkedTask } from '@/domain/task/ChunkedTask';
import { mapInBatches } from '@/domain/task/mapInBatches';
import { formatLifeSpan } from '@/i18n/format/formatLifeSpan';
import { joinDetails } from '@/i18n/format/formatText';
import { createNameParagraph } from '@/printing/people/listLabelVariants';
import { PERSON_BATCH_SIZE, type ContentOptions, type ListRow } from '@/printing/PrintDocument';
import { createParagraph } from '@/printing/text/Paragraph';

import { createSectionRows } from './createTextRows';
import { formatGroupTitle, formatRelativeRole } from '../formatRelatives';

const PORTRAIT_DIAMETER = 24;
const NAME_FONT_SIZE = 10;

/** Returns a section for the parents, the siblings, and each partner with their children. */
export function* createFamilyRows(
  subject: PrintablePerson,
  { privacy, showsPortraits }: ContentOptions,
): ChunkedTask<ListRow[]> {
  function createRow(relative: Relative): ListRow {
    const person = privacy.getPerson(relative.person);
    const caption = joinDetails([formatRelativeRole(subject, relative), formatLifeSpan(person)]);
    return {
      paragraphs: [createNameParagraph(person, NAME_FONT_SIZE), createParagraph('detail', caption)],
      portrait: showsPortraits ? { person, diameter: PORTRAIT_DIAMETER } : undefined,
    };
  }

  const groups = listRelativeGroups(subject);
  const sections: ListRow[][] = [];
  for (const [index, group] of groups.entries()) {
    const task = mapInBatches(group.relatives, createRow, PERSON_BATCH_SIZE);
    const rows = yield* scaleProgress(task, index / groups.length, (index + 1) / groups.length);
    sections.push(createSectionRows(formatGroupTitle(subject, group), rows));
  }
  return sections.flat();
}
