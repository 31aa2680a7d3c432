import {
  traceLine,
  type AncestralLine,
  type LineRole,
  type LineStep,
} from '@/domain/analysis/lineage/traceLine';
import type { PrintPrivacy } from '@/domain/analysis/privacy/createPrintPrivacy';
import { getWeakestPedigree } from '@/domain/model/pedigrees';
import { scaleProgress, type ChunkedTask } from '@/domain/task/ChunkedTask';
import { mapInBatches } from '@/domain/task/mapInBatches';
import { createPersonHeading } from '@/printing/people/createPersonHeading';
import { createNameParagraph } from '@/printing/people/listLabelVariants';
import { PERSON_BATCH_SIZE, type ListRow, type PrintDocument } from '@/printing/PrintDocument';
import { createParagraph } from '@/printing/text/Paragraph';

import type { TreeSelection } from './TreeSelection';
import { formatLifeEvents, formatLineEnd, formatStepRole } from '../line/formatLine';

const PORTRAIT_DIAMETER = 40;
const NAME_FONT_SIZE = 12;

export function createLineDocument(
  role: LineRole,
  { focusPerson, parentSetIndexes }: TreeSelection,
): PrintDocument {
  return {
    people: [],
    *createContent({ privacy, showsPortraits }) {
      const screenLine = yield* traceLine(focusPerson, role, parentSetIndexes);
      const line = yield* scaleProgress(createPrintableLine(screenLine, privacy), 0, 0.5);

      function createRow(step: LineStep): ListRow {
        const person = privacy.getPerson(step.person);
        return {
          paragraphs: [
            createParagraph('accent', step.generation > 0 ? formatStepRole(step) : null),
            createNameParagraph(person, NAME_FONT_SIZE),
            ...formatLifeEvents(person).map((text) => createParagraph('detail', text)),
          ],
          portrait: showsPortraits ? { person, diameter: PORTRAIT_DIAMETER } : undefined,
          keepsWithNext: person === line.earliestPerson,
        };
      }

      const rows = yield* scaleProgress(
        mapInBatches(line.steps, createRow, PERSON_BATCH_SIZE),
        0.5,
        1,
      );
      const endRow = { paragraphs: [createParagraph('aside', formatLineEnd(line).message)] };
      return {
        heading: createPersonHeading(`${role}Line`, privacy.getPerson(focusPerson)),
        body: { kind: 'list', rows: [...rows, endRow] },
        people: line.steps.map((step) => privacy.getPerson(step.person)),
      };
    },
  };
}

/** The line itself is traced on the screen's people, because it follows their sex. */
function* createPrintableLine(
  { role, steps, earliestPerson, cycleParent }: AncestralLine,
  { getPerson }: PrintPrivacy,
): ChunkedTask<AncestralLine> {
  let childStep: LineStep | null = null;
  function createPrintableStep(step: LineStep): LineStep {
    const showsLinkType = childStep !== null && getPerson(childStep.person).showsLinkTypes;
    const linkPedigree = showsLinkType ? step.linkPedigree : 'birth';
    const pathPedigree = getWeakestPedigree([childStep?.pathPedigree ?? 'birth', linkPedigree]);
    childStep = { ...step, person: getPerson(step.person), linkPedigree, pathPedigree };
    return childStep;
  }
  return {
    role,
    steps: yield* mapInBatches(steps, createPrintableStep, PERSON_BATCH_SIZE),
    earliestPerson: getPerson(earliestPerson),
    cycleParent: cycleParent && getPerson(cycleParent),
  };
}
