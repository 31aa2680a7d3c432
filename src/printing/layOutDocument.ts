import {
  DEFAULT_PRIVACY_OPTIONS,
  type PrivacyOptions,
} from '@/domain/analysis/privacy/createRedactor';
import type { FamilyTree } from '@/domain/model/FamilyTree';
import { scaleProgress, type ChunkedTask } from '@/domain/task/ChunkedTask';
import type { Paper } from '@/storage/printPapers';

import { createDocumentPrivacy } from './createDocumentPrivacy';
import type { PageSet } from './Page';
import { paginateContent } from './pages/paginateContent';
import type { PrintDocument } from './PrintDocument';

export interface PrintOptions extends PrivacyOptions {
  readonly paper: Paper;
  readonly showsNamedPair: boolean;
  readonly showsPortraits: boolean;
  readonly includesUserNote: boolean;
}

export const DEFAULT_PRINT_OPTIONS: Omit<PrintOptions, 'paper'> = {
  ...DEFAULT_PRIVACY_OPTIONS,
  showsNamedPair: false,
  showsPortraits: true,
  includesUserNote: false,
};

export interface DocumentLayout {
  readonly title: string;
  /** Null when the document is too large for the paper. */
  readonly pageSet: PageSet | null;
  /** The number of people on the pages whose details are hidden. */
  readonly hiddenCount: number;
  /** Whether the name of someone in the document's `namedPair` is hidden. */
  readonly hasHiddenPair: boolean;
}

/** The pipeline from a document to its pages. `todayKey` is from `createLocalDateKey`. */
export function* layOutDocument(
  tree: FamilyTree,
  document: PrintDocument,
  { paper, showsNamedPair, showsPortraits, includesUserNote, ...privacyOptions }: PrintOptions,
  todayKey: number,
): ChunkedTask<DocumentLayout> {
  const namedPair = document.namedPair ?? [];
  const privacyTask = createDocumentPrivacy(tree, document, {
    ...privacyOptions,
    todayKey,
    revealedPeople: showsNamedPair ? namedPair : [],
  });
  const privacy = yield* scaleProgress(privacyTask, 0, 0.5);
  const content = yield* scaleProgress(
    document.createContent({ privacy, showsPortraits, includesUserNote, todayKey }),
    0.5,
    0.8,
  );
  const pageSet = yield* scaleProgress(paginateContent(content, paper), 0.8, 1);
  return {
    title: content.heading.title,
    pageSet,
    hiddenCount: new Set(content.people.filter((person) => person.isHidden)).size,
    hasHiddenPair: namedPair.some((person) => !privacy.getPerson(person).showsName),
  };
}
