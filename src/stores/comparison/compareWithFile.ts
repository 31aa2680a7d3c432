import { compareTrees, type TreeComparison } from '@/domain/analysis/comparison/compareTrees';
import { parseGedcom } from '@/domain/gedcom/parseGedcom';
import type { FamilyTree } from '@/domain/model/FamilyTree';
import type { TextEncoding } from '@/domain/model/TextEncoding';
import { scaleProgress, type ChunkedTask } from '@/domain/task/ChunkedTask';
import { runChunkedTask, type RunOptions } from '@/domain/task/runChunkedTask';
import type { ExternalFile } from '@/services/FileService';
import type { Services } from '@/services/Services';

import { selectChosenEncoding } from '../createFilePreferencesStore';
import type { Stores } from '../createStores';
import { readStoredGedcom } from '../fileImport/importedCopies';
import { rethrowWithReason } from '../fileImport/ImportError';
import { openTreeFile, readTreeFile } from '../fileImport/readTreeFile';

const PARSING_PROGRESS = 0.4;

export type ComparedFile =
  | { readonly kind: 'recent'; readonly fileHash: string; readonly fileName: string }
  | ({ readonly kind: 'picked' } & ExternalFile);

export interface FileComparison {
  readonly comparison: TreeComparison;
  readonly fileName: string;
  readonly personCount: number;
  /** Whether the file's names may be decoded wrongly, which hides matches. */
  readonly hasUncertainEncoding: boolean;
}

interface ComparisonRequest extends RunOptions {
  readonly file: ComparedFile;
  readonly tree: FamilyTree;
}

interface GedcomContent {
  readonly fileHash: string;
  readonly fileName: string;
  readonly bytes: Uint8Array;
}

/**
 * Compares `tree` with a file, which is neither opened nor stored. `getFailureReason` names the
 * cause of a rejection.
 */
export async function compareWithFile(
  stores: Stores,
  services: Services,
  { file, tree, ...runOptions }: ComparisonRequest,
): Promise<FileComparison> {
  const content = await readGedcom(services, file, runOptions.signal);
  const encoding = selectChosenEncoding(stores.filePreferences.getState(), content.fileHash);
  return runChunkedTask(parseAndCompare(content, encoding, tree), runOptions);
}

async function readGedcom(
  services: Services,
  file: ComparedFile,
  signal: AbortSignal | undefined,
): Promise<GedcomContent> {
  if (file.kind === 'recent') {
    const reading = readStoredGedcom(services, file.fileHash);
    return { ...file, bytes: await reading.catch(rethrowWithReason('copyUnavailable')) };
  }
  const source = await openTreeFile(services.files, file).catch(rethrowWithReason('unreadable'));
  const { fileName, bytes } = await readTreeFile(source, { signal }).finally(source.close);
  return { fileHash: await services.hashing.computeSha256(bytes), fileName, bytes };
}

function* parseAndCompare(
  { fileName, bytes }: GedcomContent,
  encoding: TextEncoding | null,
  tree: FamilyTree,
): ChunkedTask<FileComparison> {
  const parsing = parseGedcom(bytes, { encoding });
  const otherTree = yield* scaleProgress(parsing, 0, PARSING_PROGRESS);
  return {
    comparison: yield* scaleProgress(compareTrees(otherTree, tree), PARSING_PROGRESS, 1),
    fileName,
    personCount: otherTree.people.length,
    hasUncertainEncoding: encoding === null && otherTree.encodingNoticeCause !== null,
  };
}
