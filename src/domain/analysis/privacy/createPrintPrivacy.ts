import type { PrivacyOptions } from './createRedactor';
import {
  createPrintableFamily,
  createPrintableLink,
  createPrintablePerson,
  type PrintContext,
} from './printableRecords';
import { readPrintableTexts, type PrintableTexts } from './printableTexts';
import { getCloseXrefIndex, getRedactionIndex } from './redactionIndex';
import { memoize } from '../../memoize';
import type { FamilyTree } from '../../model/FamilyTree';
import type { ChildLink, Family, Person } from '../../model/records';
import { forEachInBatches, scaleProgress, type ChunkedTask } from '../../task/ChunkedTask';

/** Reading a record may decode a chunk. */
const BATCH_SIZE = 8;

/** Each function returns one object for a record, given that record or a printable copy of it. */
export interface PrintPrivacy extends Pick<PrintContext, 'getPerson' | 'getFamily'> {
  readonly getTexts: (record: Person | Family) => PrintableTexts;
}

export interface PrintPrivacyOptions
  extends PrivacyOptions, Pick<PrintContext, 'placeholderNames'> {
  /** From `createLocalDateKey`. */
  readonly todayKey: number;
  /** The hidden people whose names the user has chosen to show. Nothing else of them is shown. */
  readonly revealedPeople?: readonly Person[];
}

/** Reads the records of `people` and their families in advance, and any other on first use. */
export function* createPrintPrivacy(
  tree: FamilyTree,
  people: readonly Person[],
  options: PrintPrivacyOptions,
): ChunkedTask<PrintPrivacy> {
  const { hidesLivingPeople, includesDetails, placeholderNames, revealedPeople = [] } = options;
  const index = hidesLivingPeople
    ? yield* scaleProgress(getRedactionIndex(options.todayKey).load(tree), 0, 0.8)
    : null;
  const closeXrefs =
    index && includesDetails
      ? yield* scaleProgress(getCloseXrefIndex(options.todayKey).load(tree), 0.8, 0.9)
      : new Set<string>();

  const copyPerson = memoize((person: Person) => createPrintablePerson(person, context));
  const copyFamily = memoize((family: Family) => createPrintableFamily(family, context));
  const copyLink = memoize((link: ChildLink) => createPrintableLink(link, context));
  const context: PrintContext = {
    tree,
    redaction: index && { ...index, includesDetails },
    placeholderNames,
    revealedPeople,
    getPerson: (person) => copyPerson(tree.people[person.index] ?? person),
    getFamily: (family) => copyFamily(tree.families[family.index] ?? family),
    getLinks: memoize((links: readonly ChildLink[]) => links.map(copyLink)),
  };

  const getTexts = memoize((record: Person | Family) => {
    const records = record.kind === 'person' ? tree.people : tree.families;
    return readPrintableTexts(records[record.index] ?? record, { ...context, closeXrefs });
  });

  function readAhead(person: Person): void {
    context.getPerson(person);
    person.familyAsSpouse.forEach(context.getFamily);
  }
  yield* scaleProgress(forEachInBatches(people, readAhead, BATCH_SIZE), 0.9, 1);
  return { getPerson: context.getPerson, getFamily: context.getFamily, getTexts };
}
