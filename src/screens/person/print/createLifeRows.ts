import { buildLifeTimeline } from '@/domain/analysis/person/buildLifeTimeline';
import {
  listRelativeEvents,
  type RelativeEvent,
} from '@/domain/analysis/person/listRelativeEvents';
import type { PrintablePerson } from '@/domain/analysis/privacy/printableRecords';
import { getEventDate, getPreferredEvent } from '@/domain/model/events';
import { hasYear } from '@/domain/model/GedDate';
import { getLifeEvents, type LifeEvent } from '@/domain/model/lifeEvents';
import type { ChunkedTask } from '@/domain/task/ChunkedTask';
import { mapInBatches } from '@/domain/task/mapInBatches';
import { formatDateYear, formatYear } from '@/i18n/format/formatDate';
import { joinDetails } from '@/i18n/format/formatText';
import { PERSON_BATCH_SIZE, type ContentOptions, type ListRow } from '@/printing/PrintDocument';
import { createParagraph } from '@/printing/text/Paragraph';

import { formatLifeEventRow } from '../formatLifeEventRow';
import { formatRelativeEvent } from '../formatRelatives';

/** Returns a row for each life event of `person` and each event of a relative between them. */
export function* createLifeRows(
  person: PrintablePerson,
  { privacy, todayKey }: ContentOptions,
): ChunkedTask<ListRow[]> {
  const burial = getPreferredEvent(person, 'BURI');

  function createEventRow(lifeEvent: LifeEvent): ListRow {
    const { event } = lifeEvent;
    const date = getEventDate(event);
    const location = event === burial ? person.cemetery : null;
    const summary = { location, noteExcerpt: null, citationCount: 0 };
    const { title, subtitle, ageCaption, remarks } = formatLifeEventRow(person, lifeEvent, summary);
    const notes = privacy.getTexts(event.owner).eventNotes.get(event.nodeIndex) ?? [];
    return {
      marker: hasYear(date) ? formatYear(date.year) : undefined,
      paragraphs: [
        createParagraph('name', title),
        createParagraph('detail', joinDetails([subtitle, ageCaption])),
        ...remarks.map((remark) => createParagraph('accent', remark)),
        ...notes.map((note) => createParagraph('aside', note)),
      ],
    };
  }

  function createRelativeRow(event: RelativeEvent): ListRow {
    const paragraphs = [createParagraph('aside', formatRelativeEvent(person, event))];
    return { marker: formatDateYear(event.date), paragraphs };
  }

  const relativeEvents = listRelativeEvents(person, todayKey);
  const entries = buildLifeTimeline(person, getLifeEvents(person), relativeEvents).flatMap<
    LifeEvent | RelativeEvent
  >((item) => (item.kind === 'lifeEvent' ? item.lifeEvent : item.relativeEvents));
  return yield* mapInBatches(
    entries,
    (entry) => ('relative' in entry ? createRelativeRow(entry) : createEventRow(entry)),
    PERSON_BATCH_SIZE,
  );
}
