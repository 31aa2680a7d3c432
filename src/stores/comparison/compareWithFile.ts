import { compareTrees, type TreeComparison } from '@/domain/analysis/comparison/compareTrees';
import { parseGedcom } from '@/domain/gedcom/parseGedcom';
import { scaleProgress, type ChunkedTask } from '@/domain/task/ChunkedTask';
import { runChunkedTask, type RunOptions } from '@/domain/task/runChunkedTask';
import type { ExternalFile } from '@/services/FileService';
import type { Services } from '@/services/Services';
import { getFileKey } from '@/storage/recordIds';

import { orderExports, type ExportOrder } from './orderExports';
import { selectChosenEncoding } from '../createFilePreferencesStore';
import type { Stores } from '../createStores';
import { readStoredGedcom } from '../fileImport/importedCopies';
import { rethrowWithReason } from '../fileImport/ImportError';
import { openTreeFile, readTreeFile } from '../fileImport/readTreeFile';
import type { OpenFile } from '../OpenFile';

const PARSING_PROGRESS = 0.4;

export type ComparedFile =
  | { readonly kind: 'recent'; readonly fileHash: string; readonly fileName: string }
  | ({ readonly kind: 'picked' } & ExternalFile);

export interface FileComparison {
  readonly comparison: TreeComparison;
  readonly fileName: string;
  readonly personCount: number;
  readonly order: ExportOrder;
  /** Whether the file's names may be decoded wrongly, which hides matches. */
  readonly hasUncertainEncoding: boolean;
}

interface ComparisonRequest extends RunOptions {
  readonly file: ComparedFile;
  readonly openFile: OpenFile;
}

interface GedcomContent {
  readonly fileHash: string;
  readonly fileName: string;
  readonly bytes: Uint8Array;
}

/**
 * Compares `openFile` with a file, which is neither opened nor stored. `getFailureReason` names the
 * cause of a rejection.
 */
export async function compareWithFile(
  stores: Stores,
  services: Services,
  { file, openFile, ...runOptions }: ComparisonRequest,
): Promise<FileComparison> {
  const { fileHash, fileName, bytes } = await readGedcom(services, file, runOptions.signal);
  const encoding = selectChosenEncoding(stores.filePreferences.getState(), fileHash);
  const getAddedAt = (hash: string): string | undefined =>
    stores.knownFiles.getState().records.get(getFileKey(hash))?.addedAt;

  function* parseAndCompare(): ChunkedTask<FileComparison> {
    const otherTree = yield* scaleProgress(parseGedcom(bytes, { encoding }), 0, PARSING_PROGRESS);
    const order = orderExports(
      { tree: openFile.tree, addedAt: getAddedAt(openFile.fileHash) },
      { tree: otherTree, addedAt: getAddedAt(fileHash) },
    );
    const comparing = compareTrees(otherTree, openFile.tree, order.isOpenFileOlder);
    return {
      comparison: yield* scaleProgress(comparing, PARSING_PROGRESS, 1),
      fileName,
      personCount: otherTree.people.length,
      order,
      hasUncertainEncoding: encoding === null && otherTree.encodingNoticeCause !== null,
    };
  }
  return runChunkedTask(parseAndCompare(), runOptions);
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
