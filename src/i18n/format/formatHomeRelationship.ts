import { getKinshipChain } from '@/domain/analysis/relationship/getKinshipChain';
import type { Relationship } from '@/domain/analysis/relationship/Relationship';

import { getActiveLocale, i18n } from '../i18n';
import { formatCompactRelationshipLabel } from './formatRelationship';
import { capitalizeText } from './formatText';

// In both functions, the first person of `relationship` is the home person.

/** Returns "Grandmother", or "You". */
export function formatHomeRelationship(relationship: Relationship): string {
  return isSelf(relationship)
    ? i18n.t('homePerson:rowYou')
    : formatCompactRelationshipLabel(relationship);
}

/** Returns "Your grandmother", or "This is you". */
export function formatYourRelationship(relationship: Relationship): string {
  return isSelf(relationship)
    ? i18n.t('homePerson:you')
    : capitalizeText(getActiveLocale().kinship.formatYourRelative(getKinshipChain(relationship)));
}

function isSelf({ first, second }: Relationship): boolean {
  return first.person === second.person;
}
