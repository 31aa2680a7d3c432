import {
  createPrintPrivacy,
  type PrintPrivacy,
  type PrintPrivacyOptions,
} from '@/domain/analysis/privacy/createPrintPrivacy';
import type { FamilyTree } from '@/domain/model/FamilyTree';
import type { ChunkedTask } from '@/domain/task/ChunkedTask';
import { i18n } from '@/i18n/i18n';

import type { PrintDocument } from './PrintDocument';

/** Applies the rules that the pages and the text of a document share. */
export function createDocumentPrivacy(
  tree: FamilyTree,
  document: PrintDocument,
  options: Omit<PrintPrivacyOptions, 'placeholderNames'>,
): ChunkedTask<PrintPrivacy> {
  return createPrintPrivacy(tree, document.people, {
    placeholderNames: i18n.t('print:placeholderNames', { returnObjects: true }),
    ...options,
  });
}
