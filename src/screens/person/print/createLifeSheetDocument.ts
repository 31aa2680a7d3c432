import { listRelativeGroups } from '@/domain/analysis/person/listRelativeGroups';
import type { PrintablePerson } from '@/domain/analysis/privacy/printableRecords';
import type { Person } from '@/domain/model/records';
import { scaleProgress, type ChunkedTask } from '@/domain/task/ChunkedTask';
import { i18n } from '@/i18n/i18n';
import { createPersonHeading, formatLifeLine } from '@/printing/people/createPersonHeading';
import type { ContentOptions, ListRow, PrintDocument } from '@/printing/PrintDocument';
import { createParagraph } from '@/printing/text/Paragraph';

import { createFamilyRows } from './createFamilyRows';
import { createLifeRows } from './createLifeRows';
import { createSectionRows, createTextRows } from './createTextRows';
import { formatParentageText } from '../formatParentage';
import { formatPersonHeaderCaption } from '../formatPersonHeaderCaption';

const PORTRAIT_DIAMETER = 64;
const PARENTAGE_FONT_SIZE = 11;

/** The life, family, notes and sources of one person. `userNote` is empty without a note. */
export function createLifeSheetDocument(screenPerson: Person, userNote: string): PrintDocument {
  return {
    people: [screenPerson, ...listRelatives(screenPerson)],
    offersDetails: true,
    offersUserNote: userNote !== '',
    *createContent(options) {
      const { privacy, includesUserNote } = options;
      const person = privacy.getPerson(screenPerson);
      const heading = createPersonHeading('lifeSheet', person);
      if (person.isHidden) {
        const paragraphs = [createParagraph('aside', i18n.t('print:lifeSheet.hidden'))];
        return { heading, body: { kind: 'list', rows: [{ paragraphs }] }, people: [person] };
      }
      const rows = yield* createRows(person, includesUserNote ? userNote : '', options);
      return {
        heading: { ...heading, subtitle: formatLifeLine(person) },
        body: { kind: 'list', rows },
        people: [person, ...listRelatives(person).map(privacy.getPerson)],
      };
    },
  };
}

function listRelatives(person: Person): Person[] {
  return listRelativeGroups(person).flatMap(({ relatives }) =>
    relatives.map((relative) => relative.person),
  );
}

function* createRows(
  person: PrintablePerson,
  userNote: string,
  options: ContentOptions,
): ChunkedTask<ListRow[]> {
  const parentage = person.showsLinkTypes ? formatParentageText(person) : null;
  const introductionRow: ListRow = {
    paragraphs: [
      createParagraph('body', formatPersonHeaderCaption(person)),
      createParagraph('aside', parentage, PARENTAGE_FONT_SIZE),
    ],
    portrait: options.showsPortraits ? { person, diameter: PORTRAIT_DIAMETER } : undefined,
  };
  const textRows = yield* scaleProgress(createTextRows(person, userNote, options.privacy), 0, 0.2);
  const lifeRows = yield* scaleProgress(createLifeRows(person, options), 0.2, 0.6);
  const familyRows = yield* scaleProgress(createFamilyRows(person, options), 0.6, 1);
  const lifeSection = createSectionRows(i18n.t('person:links.life'), lifeRows);
  return [introductionRow, ...lifeSection, ...familyRows, ...textRows];
}
