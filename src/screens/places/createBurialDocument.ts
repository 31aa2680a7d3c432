import { listBurials, sortBurials, type Burial } from '@/domain/analysis/places/listBurials';
import type { Place } from '@/domain/analysis/places/placeIndex';
import { listPrintablePlaceParts } from '@/domain/analysis/privacy/listPrintablePlaceParts';
import type { PrintablePerson } from '@/domain/analysis/privacy/printableRecords';
import type { PersonScope } from '@/domain/analysis/scope/PersonScope';
import type { FamilyTree } from '@/domain/model/FamilyTree';
import { forEachInBatches, scaleProgress } from '@/domain/task/ChunkedTask';
import { foldText } from '@/domain/text/foldText';
import { PART_SEPARATOR } from '@/domain/text/placeNames';
import { formatLifeSpan } from '@/i18n/format/formatLifeSpan';
import { joinDetails } from '@/i18n/format/formatText';
import { i18n } from '@/i18n/i18n';
import { createNameParagraph } from '@/printing/people/listLabelVariants';
import { PERSON_BATCH_SIZE, type ListRow, type PrintDocument } from '@/printing/PrintDocument';
import { createParagraph } from '@/printing/text/Paragraph';

import { formatBurialDate } from './formatBurial';
import { createListContent, PORTRAIT_DIAMETER } from '../shareList/createListContent';

/** Two sites that differ only in a hidden part have one `key`. */
interface PrintableSite {
  readonly key: string;
  readonly parts: readonly string[];
}

/** `place` is already narrowed to `scope`. */
export function createBurialDocument(
  tree: FamilyTree,
  place: Place,
  scope: PersonScope,
): PrintDocument {
  return {
    people: [],
    *createContent({ privacy, showsPortraits }) {
      const people: PrintablePerson[] = [];
      const burials: Burial<PrintableSite>[] = [];
      const rows: ListRow[] = [];
      let placeName: string | undefined;
      let previousKey: string | undefined;

      function addBurial(burial: Burial): void {
        const person = privacy.getPerson(burial.person);
        people.push(person);
        const event = person.events.find(({ nodeIndex }) => nodeIndex === burial.event.nodeIndex);
        if (!event || !person.showsName) return;
        const parts = listPrintablePlaceParts(burial.site, person);
        if (parts.includes(place.name)) placeName = place.name;
        burials.push({ person, event, site: { key: foldText(parts.join(PART_SEPARATOR)), parts } });
      }

      function addRows({ site, event, ...burial }: Burial<PrintableSite>): void {
        if (site.key !== previousKey) rows.push(createSiteRow(site));
        previousKey = site.key;
        const person = privacy.getPerson(burial.person);
        const caption = joinDetails([formatLifeSpan(person), formatBurialDate(event)]);
        rows.push({
          paragraphs: [createNameParagraph(person), createParagraph('detail', caption)],
          portrait: showsPortraits ? { person, diameter: PORTRAIT_DIAMETER } : undefined,
        });
      }

      const originals = yield* scaleProgress(listBurials(tree, place), 0, 0.2);
      yield* scaleProgress(forEachInBatches(originals, addBurial, PERSON_BATCH_SIZE), 0.2, 0.7);
      const sortedBurials = yield* scaleProgress(sortBurials(tree, burials), 0.7, 0.8);
      yield* scaleProgress(forEachInBatches(sortedBurials, addRows, PERSON_BATCH_SIZE), 0.8, 1);
      return createListContent(tree, scope, privacy, {
        title: placeName
          ? i18n.t('places:burials.titleIn', { name: placeName })
          : i18n.t('places:burials.title'),
        total: i18n.t('places:burials.count', { count: burials.length }),
        rows,
        people,
      });
    },
  };
}

function createSiteRow({ parts: [name, ...outerParts] }: PrintableSite): ListRow {
  const paragraphs = [
    createParagraph('heading', name ?? i18n.t('places:burials.otherSites')),
    createParagraph('aside', outerParts.join(PART_SEPARATOR)),
  ];
  return { paragraphs, keepsWithNext: true };
}
