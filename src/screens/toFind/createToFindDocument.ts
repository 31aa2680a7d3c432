import type { Place } from '@/domain/analysis/places/placeIndex';
import type { PrintPrivacy } from '@/domain/analysis/privacy/createPrintPrivacy';
import { listPrintablePlaceParts } from '@/domain/analysis/privacy/listPrintablePlaceParts';
import type { PrintablePerson } from '@/domain/analysis/privacy/printableRecords';
import type { PersonScope } from '@/domain/analysis/scope/PersonScope';
import {
  buildToFindList,
  type ToFindEntry,
  type ToFindRequest,
} from '@/domain/analysis/toFind/buildToFindList';
import type { Gap } from '@/domain/analysis/toFind/Gap';
import { forEachInBatches, scaleProgress } from '@/domain/task/ChunkedTask';
import { formatPersonCaption } from '@/i18n/format/formatPersonCaption';
import { i18n } from '@/i18n/i18n';
import { createNameParagraph } from '@/printing/people/listLabelVariants';
import { PERSON_BATCH_SIZE, type ListRow, type PrintDocument } from '@/printing/PrintDocument';
import { createParagraph } from '@/printing/text/Paragraph';

import { formatGap } from './formatGap';
import { createListContent, PORTRAIT_DIAMETER } from '../shareList/createListContent';

interface ToFindDocumentOptions {
  readonly scope: PersonScope;
  readonly place?: Place;
  readonly includesNotes: boolean;
}

export function createToFindDocument(
  request: ToFindRequest,
  { scope, place, includesNotes }: ToFindDocumentOptions,
): PrintDocument {
  const noteTextsByXref = includesNotes ? request.noteTextsByXref : new Map<string, string>();
  return {
    people: [],
    *createContent({ privacy, showsPortraits }) {
      const listing = buildToFindList({ ...request, noteTextsByXref });
      const { entries } = yield* scaleProgress(listing, 0, 0.3);
      const people: PrintablePerson[] = [];
      const rows: ListRow[] = [];
      let itemCount = 0;
      let placeName: string | undefined;

      function addRow({ person: original, gaps, note }: ToFindEntry): void {
        const person = privacy.getPerson(original);
        people.push(person);
        if (!person.showsName) return;
        const items = gaps
          .flatMap((gap) => getPrintableGap(gap, person, privacy) ?? [])
          .map((gap) => createParagraph('body', formatItem(formatGap(gap, person))));
        if (note !== null) {
          items.push(createParagraph('aside', formatItem(i18n.t('toFind:note', { note }))));
        }
        if (items.length === 0) return;
        if (place && !placeName && listPrintablePlaceParts(place, person)[0] === place.name) {
          placeName = place.name;
        }
        itemCount += items.length;
        const caption = createParagraph('detail', formatPersonCaption(person));
        rows.push({
          paragraphs: [createNameParagraph(person), caption, ...items],
          portrait: showsPortraits ? { person, diameter: PORTRAIT_DIAMETER } : undefined,
        });
      }

      yield* scaleProgress(forEachInBatches(entries, addRow, PERSON_BATCH_SIZE), 0.3, 1);
      return createListContent(request.tree, scope, privacy, {
        title: placeName ? i18n.t('toFind:titleIn', { name: placeName }) : i18n.t('toFind:title'),
        total: i18n.t('toFind:itemCount', { count: itemCount }),
        rows,
        people,
      });
    },
  };
}

function formatItem(text: string): string {
  return i18n.t('toFind:item', { text });
}

/** Returns `gap` with printable records, or null if it is about something hidden. */
function getPrintableGap(gap: Gap, person: PrintablePerson, privacy: PrintPrivacy): Gap | null {
  if (gap.kind === 'name') return gap;
  if (gap.kind === 'parent') return gap.hasNonBirthParent && !person.showsLinkTypes ? null : gap;
  const owner = gap.owner.kind === 'family' ? privacy.getFamily(gap.owner) : person;
  if (owner.isHidden) return null;
  if (gap.event === null) return { ...gap, owner };
  const event = owner.events.find(({ nodeIndex }) => nodeIndex === gap.event?.nodeIndex);
  return event ? { ...gap, owner, event } : null;
}
