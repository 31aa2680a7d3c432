import { findDuplicates } from '@/domain/analysis/duplicates/findDuplicates';
import { fileProblemIndex } from '@/domain/analysis/fileProblems/fileProblemIndex';
import { matchTrees } from '@/domain/analysis/matching/matchTrees';
import { checkQuality } from '@/domain/analysis/quality/checkQuality';
import {
  findRelationships,
  listFoundRelationships,
} from '@/domain/analysis/relationship/findRelationships';
import { filterPeople } from '@/domain/analysis/search/filterPeople';
import { DEFAULT_EXPORT_OPTIONS, planExport, type ExportOptions } from '@/domain/export/planExport';
import { writeExport } from '@/domain/export/writeExport';
import { getBirthDate, getDeathDate } from '@/domain/model/events';
import type { FamilyTree } from '@/domain/model/FamilyTree';
import { createLocalDateKey, hasYear } from '@/domain/model/GedDate';
import type { Person } from '@/domain/model/records';
import { runTaskToCompletion } from '@/domain/task/ChunkedTask';
import { formatRelationshipLabel } from '@/i18n/format/formatRelationship';

interface PersonSummary extends Pick<Person, 'xref' | 'givenName' | 'surname' | 'sex'> {
  readonly birthYear: number | null;
  readonly deathYear: number | null;
  readonly birthSortKey: number | null;
}

interface RelationshipSummary {
  readonly distanceA: number | null;
  readonly distanceB: number | null;
  /** What B is to A: the blood relationships, then the link by marriage or adoption. */
  readonly labels: readonly string[];
}

export function getPersonByXref(tree: FamilyTree, xref: string | undefined): Person {
  const person = tree.peopleByXref.get(xref ?? '');
  if (!person) throw new RangeError(`xref must name a person of the file, got ${xref}`);
  return person;
}

export function summarizeTree(tree: FamilyTree): object {
  return {
    version: tree.version,
    personCount: tree.people.length,
    familyCount: tree.families.length,
    warnings: runTaskToCompletion(fileProblemIndex.load(tree)).map((group) => ({
      kind: group.kind,
      count: group.totalCount,
      xrefs: group.problems.map(({ subject }) => subject.xref),
    })),
  };
}

export function summarizePerson(person: Person): PersonSummary {
  const { xref, givenName, surname, sex } = person;
  const birthDate = getBirthDate(person);
  return {
    xref,
    givenName,
    surname,
    sex,
    birthYear: birthDate?.year ?? null,
    deathYear: getDeathDate(person)?.year ?? null,
    birthSortKey: hasYear(birthDate) ? birthDate.sortKey : null,
  };
}

export function summarizeRelationship(personA: Person, personB: Person): RelationshipSummary {
  const result = runTaskToCompletion(findRelationships(personA, personB));
  const [closest] = result.bloodRelationships;
  return {
    distanceA: closest?.first.line.length ?? null,
    distanceB: closest?.second.line.length ?? null,
    labels: listFoundRelationships(result).map(formatRelationshipLabel),
  };
}

export function searchNames(tree: FamilyTree, query: string): string[] {
  const { people } = runTaskToCompletion(
    filterPeople(tree, { query, isBroad: false, xrefs: null }),
  );
  return people.map(({ xref }) => xref);
}

export function listQualityIssues(tree: FamilyTree): object[] {
  const report = runTaskToCompletion(checkQuality(tree, createLocalDateKey(new Date())));
  return report.ruleResults.flatMap(({ ruleId, issues }) =>
    issues.map(({ person }) => ({ ruleId, xref: person.xref })),
  );
}

export function listDuplicates(tree: FamilyTree): object[] {
  const { pairs } = runTaskToCompletion(findDuplicates(tree, { maxPairCount: Infinity }));
  return pairs.map(({ first, second, nameSimilarity }) => ({
    xrefA: first.xref,
    xrefB: second.xref,
    nameSimilarity,
  }));
}

export function listMatches(tree: FamilyTree, otherTree: FamilyTree): object[] {
  const { source } = runTaskToCompletion(matchTrees(tree, otherTree));
  return tree.people.flatMap((person) => {
    const counterpart = source.getCounterpart(person);
    return counterpart ? [{ xrefA: person.xref, xrefB: counterpart.xref }] : [];
  });
}

export function exportBranch(
  tree: FamilyTree,
  root: Person,
  options: Partial<ExportOptions>,
): Uint8Array {
  const request = { ...DEFAULT_EXPORT_OPTIONS, ...options, root, currentDate: new Date() };
  return runTaskToCompletion(writeExport(runTaskToCompletion(planExport(tree, request))));
}
