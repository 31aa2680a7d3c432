import { getKinshipChain } from '@/domain/analysis/relationship/getKinshipChain';
import { formatYourRelationship } from '@/i18n/format/formatHomeRelationship';
import { formatGenerationName, formatRelationshipLabel } from '@/i18n/format/formatRelationship';
import { activateLanguage, getActiveLocale } from '@/i18n/i18n';
import type { Language } from '@/storage/languages';

import { findCaseRelationship, type KinshipCase } from '../builders/kinshipCases';

interface ExpectedTerms {
  readonly labels: Record<KinshipCase, string>;
  readonly predicates: [KinshipCase, string][];
  readonly yourRelatives: [KinshipCase, string][];
  readonly eventRelatives: [KinshipCase, string][];
  readonly generationNames: [generation: number, personCount: number, name: string][];
}

/** Declares the table tests of the kinship formatter of `language`. */
export function describeKinshipTerms(language: Language, terms: ExpectedTerms): void {
  beforeEach(() => activateLanguage(language));

  test.each(Object.entries(terms.labels) as [KinshipCase, string][])(
    'the label of %s is "%s"',
    (kinshipCase, expected) => {
      expect(formatRelationshipLabel(findCaseRelationship(kinshipCase))).toBe(expected);
    },
  );

  test.each(terms.predicates)('the predicate of %s is "%s"', (kinshipCase, expected) => {
    const chain = getKinshipChain(findCaseRelationship(kinshipCase));

    expect(getActiveLocale().kinship.formatPredicate(chain, 'full')).toBe(expected);
  });

  test.each(terms.yourRelatives)('the home person’s %s is "%s"', (kinshipCase, expected) => {
    expect(formatYourRelationship(findCaseRelationship(kinshipCase))).toBe(expected);
  });

  test.each(terms.eventRelatives)('an event title names %s "%s"', (kinshipCase, expected) => {
    const [kinship] = getKinshipChain(findCaseRelationship(kinshipCase));

    expect(getActiveLocale().kinship.formatEventRelative(kinship)).toBe(expected);
  });

  test.each(terms.generationNames)(
    'generation %d with %d people is "%s"',
    (generation, personCount, expected) => {
      expect(formatGenerationName(generation, personCount)).toBe(expected);
    },
  );
}
