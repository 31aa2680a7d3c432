import type { Person } from '@/domain/model/records';
import { getPairRecordId, getPersonRecordId } from '@/storage/recordIds';
import type { FilePreferences } from '@/storage/schemas';

import type { AnnotatedFile, AnnotatedPerson } from '../annotations/groupAnnotationsByFile';
import type { OpenFile } from '../OpenFile';

export interface CarryOverItem {
  readonly source: AnnotatedPerson;
  /** Null while the person is neither matched nor assigned. */
  readonly target: Person | null;
  /** The annotations of `source` that the open file lacks. */
  readonly missing: AnnotatedPerson;
  /** Whether `target` has a different note, to which only the user may add. */
  readonly hasNoteConflict: boolean;
}

export interface CarryOverPlan {
  readonly items: readonly CarryOverItem[];
  /** The dismissed duplicates that the open file lacks and whose two people are matched. */
  readonly missingPairs: readonly (readonly [Person, Person])[];
}

interface PlanInput extends Pick<FilePreferences, 'assignedXrefs'> {
  readonly annotatedFiles: readonly AnnotatedFile[];
  readonly source: AnnotatedFile;
  readonly openFile: OpenFile;
  readonly peopleBySourceXref: ReadonlyMap<string, Person>;
}

/** Lists what is still to be copied, so a repeated or resumed carry-over copies nothing twice. */
export function planCarryOver({
  annotatedFiles,
  source,
  openFile,
  peopleBySourceXref,
  assignedXrefs = {},
}: PlanInput): CarryOverPlan {
  const existing = annotatedFiles.find(({ fileHash }) => fileHash === openFile.fileHash);
  const existingPeople = new Map(existing?.people.map((person) => [person.xref, person]));
  const existingPairIds = new Set(existing?.dismissedDuplicates.map(({ id }) => id));
  const hasHomePerson = existing?.people.some((person) => person.isHomePerson) ?? false;

  function findTarget(sourceXref: string): Person | null {
    const assignedXref = assignedXrefs[getPersonRecordId(source.fileHash, sourceXref)] ?? '';
    return (
      openFile.tree.peopleByXref.get(assignedXref) ?? peopleBySourceXref.get(sourceXref) ?? null
    );
  }

  const items = source.people.map((person): CarryOverItem => {
    const target = findTarget(person.xref);
    const { noteText = '', isBookmarked = false } =
      (target && existingPeople.get(target.xref)) ?? {};
    const missing = {
      ...person,
      noteText: noteText.includes(person.noteText) ? '' : person.noteText,
      isBookmarked: person.isBookmarked && !isBookmarked,
      isHomePerson: person.isHomePerson && !hasHomePerson,
    };
    return {
      source: person,
      target,
      missing,
      hasNoteConflict: missing.noteText !== '' && noteText !== '',
    };
  });

  const missingPairs = source.dismissedDuplicates.flatMap(
    ({ xrefA, xrefB }): [Person, Person][] => {
      const personA = findTarget(xrefA);
      const personB = findTarget(xrefB);
      if (!personA || !personB || personA === personB) return [];
      const id = getPairRecordId(openFile.fileHash, personA.xref, personB.xref);
      return existingPairIds.has(id) ? [] : [[personA, personB]];
    },
  );
  return { items, missingPairs };
}

export function hasMissingAnnotations({ missing }: CarryOverItem): boolean {
  return missing.noteText !== '' || missing.isBookmarked || missing.isHomePerson;
}

/** Returns whether part of the item can be copied only after the user has chosen how. */
export function needsDecision(item: CarryOverItem): boolean {
  return item.target ? item.hasNoteConflict : hasMissingAnnotations(item);
}

/** Returns the part of `plan` that can be copied without a decision of the user. */
export function selectAutomaticPart({ items, missingPairs }: CarryOverPlan): CarryOverPlan {
  const automaticItems = items
    .filter((item) => item.target !== null)
    .map((item) =>
      item.hasNoteConflict ? { ...item, missing: { ...item.missing, noteText: '' } } : item,
    )
    .filter(hasMissingAnnotations);
  return { items: automaticItems, missingPairs };
}

export function isComplete({ items, missingPairs }: CarryOverPlan): boolean {
  return missingPairs.length === 0 && !items.some(hasMissingAnnotations);
}
