import {
  createPrintPrivacy,
  type PrintPrivacyOptions,
} from '@/domain/analysis/privacy/createPrintPrivacy';
import { DEFAULT_PRIVACY_OPTIONS } from '@/domain/analysis/privacy/createRedactor';
import type { FamilyTree } from '@/domain/model/FamilyTree';
import { createDateKey } from '@/domain/model/GedDate';
import { runTaskToCompletion } from '@/domain/task/ChunkedTask';

/** Applies the default switches on 15 June 2026. */
export function buildPrintPrivacy(tree: FamilyTree, options: Partial<PrintPrivacyOptions> = {}) {
  return runTaskToCompletion(
    createPrintPrivacy(tree, [], {
      ...DEFAULT_PRIVACY_OPTIONS,
      todayKey: createDateKey(2026, 6, 15),
      placeholderNames: { living: 'Living', private: 'Private' },
      ...options,
    }),
  );
}
