import { buildDescendantOutline } from '@/domain/analysis/lineage/buildDescendantOutline';
import type { DescendantOutline, OutlineRow } from '@/domain/analysis/lineage/DescendantOutline';
import type { PrintPrivacy } from '@/domain/analysis/privacy/createPrintPrivacy';
import type { PrintablePerson } from '@/domain/analysis/privacy/printableRecords';
import { getLinealKinship, getSpouseKinship } from '@/domain/analysis/relationship/kinship';
import type { Person } from '@/domain/model/records';
import { forEachInBatches, scaleProgress, type ChunkedTask } from '@/domain/task/ChunkedTask';
import { mapInBatches } from '@/domain/task/mapInBatches';
import { formatLifeSpan } from '@/i18n/format/formatLifeSpan';
import { formatPersonCaption } from '@/i18n/format/formatPersonCaption';
import { formatKinshipLabel } from '@/i18n/format/formatRelationship';
import { formatNumber, formatPersonName, joinDetails } from '@/i18n/format/formatText';
import { i18n } from '@/i18n/i18n';
import { createPersonHeading } from '@/printing/people/createPersonHeading';
import { createNameParagraph } from '@/printing/people/listLabelVariants';
import { PERSON_BATCH_SIZE, type ListRow, type PrintDocument } from '@/printing/PrintDocument';
import { createParagraph } from '@/printing/text/Paragraph';

import type { TreeSelection } from './TreeSelection';
import { formatCountNote, listPartners } from '../descendants/formatOutline';

const PORTRAIT_DIAMETER = 24;

export function createDescendantsDocument({ focusPerson }: TreeSelection): PrintDocument {
  return {
    people: [],
    *createContent({ privacy, showsPortraits }) {
      yield* scaleProgress(readDescendants(focusPerson, privacy), 0, 0.5);
      const rootPerson = privacy.getPerson(focusPerson);
      // The order and the link types of the screen's outline would disclose births and adoptions.
      const outline = yield* scaleProgress(buildDescendantOutline(rootPerson), 0.5, 0.5);
      const people: PrintablePerson[] = [];

      function createRow(row: OutlineRow | null): ListRow {
        const person = privacy.getPerson(row?.person ?? rootPerson);
        const partners = row?.kind === 'repeat' ? [] : listPartners(person).map(privacy.getPerson);
        people.push(person, ...partners);
        return {
          paragraphs: [
            createNameParagraph(person),
            createParagraph('detail', formatPersonCaption(person)),
            createParagraph('accent', row && formatRemark(row)),
            ...partners.map((partner) => createParagraph('aside', formatPartner(person, partner))),
          ],
          marker: row ? formatNumber(row.generation) : undefined,
          indentLevel: row?.generation ?? 0,
          portrait: showsPortraits ? { person, diameter: PORTRAIT_DIAMETER } : undefined,
        };
      }

      const rowsTask = mapInBatches([null, ...outline.rows], createRow, PERSON_BATCH_SIZE);
      const rows = yield* scaleProgress(rowsTask, 0.5, 1);
      const heading = createPersonHeading('descendants', rootPerson);
      return {
        heading: { ...heading, subtitle: formatTotals(outline) },
        body: { kind: 'list', rows },
        people,
      };
    },
  };
}

/** Reads their records in smaller steps than the outline's search would. */
function* readDescendants(rootPerson: Person, privacy: PrintPrivacy): ChunkedTask<void> {
  const { rows } = yield* scaleProgress(buildDescendantOutline(rootPerson), 0, 0);
  function readRecords({ person }: OutlineRow): void {
    privacy.getPerson(person);
    person.familyAsSpouse.forEach(privacy.getFamily);
  }
  yield* forEachInBatches(rows, readRecords, PERSON_BATCH_SIZE);
}

function formatPartner(person: PrintablePerson, partner: PrintablePerson): string {
  return i18n.t('print:descendants.partner', {
    term: formatKinshipLabel(getSpouseKinship(person, partner)),
    person: joinDetails([formatPersonName(partner), formatLifeSpan(partner)]),
  });
}

function formatRemark(row: OutlineRow): string {
  const { person, pedigree } = row;
  return joinDetails([
    pedigree === 'birth' ? null : formatKinshipLabel(getLinealKinship(person, 'child', pedigree)),
    formatCountNote(row),
  ]);
}

function formatTotals({ descendantCount, generationCounts }: DescendantOutline): string {
  const count = generationCounts.length;
  return joinDetails([
    i18n.t('print:descendants.count', { count: descendantCount }),
    count > 0 ? i18n.t('lineage:generationCount', { count }) : null,
  ]);
}
