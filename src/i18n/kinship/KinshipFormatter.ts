import type { Kinship } from '@/domain/analysis/relationship/kinship';

/** A compact name fits a narrow card. */
export type KinshipLength = 'full' | 'compact';

/**
 * The kinship terms of one language, in the forms that the catalog's sentences embed. A `chain`
 * starts at the first person: [cousin, spouse] is a cousin's wife. Results are cased as in the
 * middle of a sentence.
 */
export interface KinshipFormatter {
  /** Without an article: "wife of first cousin", "épouse du cousin germain". */
  formatName(chain: readonly Kinship[], length: KinshipLength): string;
  /** As in "B is A’s …": "first cousin’s wife", "l’épouse du cousin germain". */
  formatPredicate(chain: readonly Kinship[], length: KinshipLength): string;
  /** Compact: "your first cousin’s wife", "l’épouse de votre cousin germain". */
  formatYourRelative(chain: readonly Kinship[]): string;
  /** As in the title of a relative's birth or death: "son", "de son fils", "des Sohnes". */
  formatEventRelative(kinship: Kinship): string;
  /** The caption of `personCount` descendants. `generation` is 1 for children. */
  formatGenerationName(generation: number, personCount: number): string;
  /** Whether the full name repeats a prefix so often that the compact name should accompany it. */
  needsShortForm(kinship: Kinship): boolean;
}
