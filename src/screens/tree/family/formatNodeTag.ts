import type { NodeTag } from '@/domain/layout/familyChart/FamilyChart';
import type { Sex } from '@/domain/model/records';
import { getSexContext } from '@/i18n/getSexContext';
import { i18n } from '@/i18n/i18n';

/** `sex` is that of the person whose box carries `tag`. */
export function formatNodeTag(tag: NodeTag, sex: Sex): string {
  const context = getSexContext(sex);
  switch (tag.kind) {
    case 'homePerson':
    case 'otherParents':
      return i18n.t(`tree:tags.${tag.kind}`);
    case 'pedigree':
      return i18n.t(`tree:tags.pedigree.${tag.pedigree}`, { context });
    case 'occurrences':
      return tag.count === 2
        ? i18n.t('tree:tags.twice', { context })
        : i18n.t('tree:tags.occurrences', { count: tag.count, context });
    case 'children':
    case 'moreChildren':
      return i18n.t(`tree:tags.${tag.kind}`, { count: tag.count });
  }
}
