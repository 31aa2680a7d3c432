import { associationIndex } from '@/domain/analysis/evidence/associationIndex';
import { findSharedEvents } from '@/domain/analysis/evidence/listAssociations';
import { readPersonEvidence } from '@/domain/analysis/evidence/readPersonEvidence';
import { buildLifeTimeline } from '@/domain/analysis/person/buildLifeTimeline';
import { listRelativeEvents } from '@/domain/analysis/person/listRelativeEvents';
import { listRelativeGroups } from '@/domain/analysis/person/listRelativeGroups';
import { readEventSummaries } from '@/domain/analysis/person/readEventSummaries';
import type { FamilyTree } from '@/domain/model/FamilyTree';
import { createLocalDateKey } from '@/domain/model/GedDate';
import { getLifeEvents } from '@/domain/model/lifeEvents';
import type { Person } from '@/domain/model/records';
import { getUnionEvents } from '@/domain/model/unions';
import { runTaskToCompletion } from '@/domain/task/ChunkedTask';
import { formatDateYear } from '@/i18n/format/formatDate';
import { formatLifeSpan } from '@/i18n/format/formatLifeSpan';
import { formatPersonName, joinDetails } from '@/i18n/format/formatText';
import { i18n } from '@/i18n/i18n';
import { buildPersonRows } from '@/screens/evidence/buildEvidenceRows';
import { formatLifeEventRow, formatSharedEventRow } from '@/screens/person/formatLifeEventRow';
import { formatParentageText } from '@/screens/person/formatParentage';
import {
  formatAssociationSections,
  formatDetailGroups,
  formatNames,
  formatNotes,
} from '@/screens/person/formatPersonEvidence';
import { formatPersonHeaderCaption } from '@/screens/person/formatPersonHeaderCaption';
import {
  formatGroupDetail,
  formatGroupTitle,
  formatRelativeEvent,
  formatRelativeRole,
  formatUnionEvent,
} from '@/screens/person/formatRelatives';

import {
  describeAssociation,
  describeEvent,
  describeEvidenceRows,
  describeField,
  describeSection,
  indentLines,
} from './describeEvidence';

/** Returns the text of Person details, with that of each Evidence screen under the row that opens it. */
export function describePerson(tree: FamilyTree, person: Person): string {
  const associations = runTaskToCompletion(associationIndex.load(tree));
  const sections = [
    [
      formatPersonName(person),
      formatPersonHeaderCaption(person),
      formatParentageText(person),
    ].filter(Boolean),
    describeLifeEvents(tree, person),
    ...describeRelatives(person),
    ...formatAssociationSections(person, associations).map(({ title, people }) =>
      describeSection(title, people.map(describeAssociation)),
    ),
    ...describePersonEvidence(tree, person),
  ];
  return sections
    .filter((lines) => lines.length > 0)
    .map((lines) => lines.join('\n'))
    .join('\n\n');
}

function describeLifeEvents(tree: FamilyTree, person: Person): string[] {
  const associations = runTaskToCompletion(associationIndex.load(tree));
  const rolesByEvent = findSharedEvents(associations, person);
  const lifeEvents = getLifeEvents(person, [...rolesByEvent.keys()]);
  const summaries = runTaskToCompletion(readEventSummaries(tree, getLifeEvents(person)));
  const relativeEvents = listRelativeEvents(person, createLocalDateKey(new Date()));
  const lines = buildLifeTimeline(person, lifeEvents, relativeEvents).flatMap((item) => {
    if (item.kind === 'relativeEvents') {
      return item.relativeEvents.map((event) =>
        joinDetails([formatRelativeEvent(person, event), formatDateYear(event.date)]),
      );
    }
    const { lifeEvent } = item;
    const { event } = lifeEvent;
    const roles = rolesByEvent.get(event);
    const row = roles
      ? formatSharedEventRow(person, lifeEvent, roles)
      : formatLifeEventRow(person, lifeEvent, summaries.get(event));
    return [
      joinDetails([row.title, row.ageCaption]),
      ...indentLines([row.subtitle, ...row.remarks, row.excerpt]),
      ...indentLines(describeSection(i18n.t('sources:evidence.title'), describeEvent(tree, event))),
    ];
  });
  return describeSection(i18n.t('person:sections.lifeEvents'), lines);
}

function describeRelatives(person: Person): string[][] {
  return listRelativeGroups(person).map((group) => {
    const unionEvents = group.kind === 'family' ? getUnionEvents(group.family) : [];
    const lines = group.relatives.flatMap((relative) => [
      joinDetails([
        formatPersonName(relative.person),
        formatRelativeRole(person, relative),
        formatLifeSpan(relative.person),
      ]),
      ...indentLines(relative.role === 'spouse' ? unionEvents.map(formatUnionEvent) : []),
    ]);
    const title = joinDetails([formatGroupTitle(person, group), formatGroupDetail(group)]);
    return describeSection(title, lines);
  });
}

function describePersonEvidence(tree: FamilyTree, person: Person): string[][] {
  const evidence = runTaskToCompletion(readPersonEvidence(tree, person));
  const noteLines = formatNotes(person, evidence).flatMap(({ caption, text }) => [caption, text]);
  const nameLines = formatNames(evidence).flatMap(({ text, kind, fields }) => [
    joinDetails([text, kind]),
    ...indentLines(fields.flatMap(describeField)),
  ]);
  const detailLines = formatDetailGroups(person, evidence).flatMap(({ title, fields }) => {
    const lines = fields.flatMap(describeField);
    return title === null ? lines : describeSection(title, lines);
  });
  const citationLines = describeEvidenceRows(tree, buildPersonRows(person, evidence));
  return [
    describeSection(i18n.t('person:sections.fileNotes'), noteLines),
    describeSection(i18n.t('sources:person.names'), nameLines),
    describeSection(i18n.t('sources:moreDetails'), detailLines),
    describeSection(i18n.t('sources:person.sources'), citationLines),
  ];
}
