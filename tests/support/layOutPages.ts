import {
  findRelationships,
  listFoundRelationships,
} from '@/domain/analysis/relationship/findRelationships';
import type { FamilyTree } from '@/domain/model/FamilyTree';
import type { Person } from '@/domain/model/records';
import { runTaskToCompletion } from '@/domain/task/ChunkedTask';
import {
  DEFAULT_PRINT_OPTIONS,
  layOutDocument,
  type PrintOptions,
} from '@/printing/layOutDocument';
import { createHtml } from '@/printing/output/createHtml';
import type { Page } from '@/printing/Page';
import type { PrintDocument } from '@/printing/PrintDocument';
import { createLifeSheetDocument } from '@/screens/person/print/createLifeSheetDocument';
import { createRelationshipDocument } from '@/screens/relationship/createRelationshipDocument';
import { TREE_DOCUMENTS } from '@/screens/tree/print/treeDocuments';
import { DEFAULT_TREE_OPTIONS, TREE_VIEW_KINDS, type TreeOptions } from '@/storage/treeOptions';
import { MARKER } from '@tests/privacy/buildMarkedFile';

import { buildToFindDocument } from './listDocuments';
import { TODAY_KEY } from './todayKey';

export function createTreeDocument(
  tree: FamilyTree,
  focusPerson: Person,
  changes: Partial<TreeOptions>,
  parentSetIndexes = new Map<Person, number>(),
) {
  const options = { ...DEFAULT_TREE_OPTIONS, ...changes };
  return TREE_DOCUMENTS[options.treeView]({ tree, focusPerson, options, parentSetIndexes });
}

export function listRelationshipDocuments(first: Person, second: Person) {
  const result = runTaskToCompletion(findRelationships(first, second));
  return first === second ? [] : listFoundRelationships(result).map(createRelationshipDocument);
}

/** Returns every kind of document about `person`. A new kind joins the property tests here. */
export function listDocuments(
  tree: FamilyTree,
  person: Person,
  changes: Partial<TreeOptions> = {},
) {
  return [
    ...TREE_VIEW_KINDS.map((treeView) =>
      createTreeDocument(tree, person, { ...changes, treeView }),
    ),
    ...tree.people.slice(0, 1).flatMap((first) => listRelationshipDocuments(first, person)),
    buildToFindDocument(tree, { note: '' }),
    // A default page must not hold the user's note either.
    createLifeSheetDocument(person, MARKER),
  ];
}

/** Applies the screen's defaults at `TODAY_KEY`. */
export function layOutPages(
  tree: FamilyTree,
  document: PrintDocument,
  changes: Partial<PrintOptions> = {},
) {
  const options: PrintOptions = {
    ...DEFAULT_PRINT_OPTIONS,
    paper: 'a4',
    ...changes,
  };
  return runTaskToCompletion(layOutDocument(tree, document, options, TODAY_KEY));
}

/** The HTML holds the title, which is also the name of the PDF. */
export function renderHtml(...layoutArguments: Parameters<typeof layOutPages>) {
  const { title, pageSet } = layOutPages(...layoutArguments);
  return runTaskToCompletion(createHtml(title, pageSet!, { fonts: new Map(), images: new Map() }));
}

export function listTexts({ layers }: Page) {
  return layers.flatMap(({ shapes }) =>
    shapes.flatMap((shape) => (shape.kind === 'text' ? shape.text : [])),
  );
}

/** Returns the lines of all pages, joined by spaces. */
export function getPrintedText(...layoutArguments: Parameters<typeof layOutPages>) {
  return layOutPages(...layoutArguments)
    .pageSet?.pages.flatMap(listTexts)
    .join(' ');
}
