import type { PersonScope } from '@/domain/analysis/scope/PersonScope';
import type { FamilyTree } from '@/domain/model/FamilyTree';

import { formatPersonName } from './formatText';
import { i18n } from '../i18n';

/** Returns the name of `scope`, as in "My ancestors" or "Descendants of Ada Ashby". */
export function formatScope(tree: FamilyTree, scope: PersonScope): string {
  const root = 'xref' in scope ? tree.peopleByXref.get(scope.xref) : undefined;
  if (!root) return i18n.t(`people:scope.${scope.kind}.title`);
  return i18n.t(`people:scope.${scope.kind === 'ancestors' ? 'ancestors' : 'descendants'}.named`, {
    name: formatPersonName(root),
  });
}
