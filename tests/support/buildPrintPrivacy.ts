import {
  createPrintPrivacy,
  type PrintPrivacyOptions,
} from '@/domain/analysis/privacy/createPrintPrivacy';
import { DEFAULT_PRIVACY_OPTIONS } from '@/domain/analysis/privacy/createRedactor';
import type { FamilyTree } from '@/domain/model/FamilyTree';
import { runTaskToCompletion } from '@/domain/task/ChunkedTask';

import { TODAY_KEY } from './todayKey';

/** Applies the default switches at `TODAY_KEY`. */
export function buildPrintPrivacy(tree: FamilyTree, options: Partial<PrintPrivacyOptions> = {}) {
  return runTaskToCompletion(
    createPrintPrivacy(tree, [], {
      ...DEFAULT_PRIVACY_OPTIONS,
      todayKey: TODAY_KEY,
      placeholderNames: { living: 'Living', private: 'Private' },
      ...options,
    }),
  );
}
