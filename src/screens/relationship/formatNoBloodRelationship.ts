import {
  MAX_GENERATION_COUNT,
  type BloodSearchResult,
} from '@/domain/analysis/relationship/findBloodRelationships';
import { i18n } from '@/i18n/i18n';

export function formatNoBloodRelationship(result: BloodSearchResult): string {
  return result.hasReachedGenerationLimit
    ? i18n.t('relationship:unrelated.titleAtLimit', { generationCount: MAX_GENERATION_COUNT })
    : i18n.t('relationship:unrelated.title');
}
