import type { NodeTag } from '@/domain/layout/familyChart/FamilyChart';
import { i18n } from '@/i18n/i18n';

export function formatNodeTag(tag: NodeTag): string {
  switch (tag.kind) {
    case 'homePerson':
    case 'otherParents':
      return i18n.t(`tree:tags.${tag.kind}`);
    case 'pedigree':
      return i18n.t(`tree:tags.pedigree.${tag.pedigree}`);
    case 'occurrences':
      return i18n.t(tag.count === 2 ? 'tree:tags.twice' : 'tree:tags.occurrences', {
        count: tag.count,
      });
    case 'children':
    case 'moreChildren':
      return i18n.t(`tree:tags.${tag.kind}`, { count: tag.count });
  }
}
