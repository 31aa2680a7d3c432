import { getLinealKinship } from '@/domain/analysis/relationship/kinship';
import { getMainParents, getSetLinks } from '@/domain/model/parents';
import { comparePedigrees } from '@/domain/model/pedigrees';
import type { Person } from '@/domain/model/records';
import { formatKinshipLabel } from '@/i18n/format/formatRelationship';
import { formatPersonName } from '@/i18n/format/formatText';
import { i18n } from '@/i18n/i18n';

/** Encloses each name, so that the sentence can be split around it. French elision skips it. */
const NAME_DELIMITER = '\u2063';

/**
 * Returns "Son of X and Y" as its texts and parents, or nothing without a main parent. Of a birth
 * parent and an adoptive one it names the first, since one relation must hold for both.
 */
export function formatParentage(person: Person): (string | Person)[] {
  const links = getSetLinks(getMainParents(person));
  const [pedigree] = links.map((link) => link.pedigree).sort(comparePedigrees);
  if (pedigree === undefined) return [];
  const parents = links.filter((link) => link.pedigree === pedigree).map(({ parent }) => parent);
  const relation = formatKinshipLabel(getLinealKinship(person, 'child', pedigree));
  const [first, second] = parents.map(
    (parent) => NAME_DELIMITER + formatPersonName(parent) + NAME_DELIMITER,
  );
  const key = parents.length === 1 ? 'oneParent' : 'twoParents';
  return i18n
    .t(`person:parentage.${key}`, { relation, first, second })
    .split(NAME_DELIMITER)
    .filter((_, index) => index % 2 === 0)
    .flatMap((text, index) => [text, ...parents.slice(index, index + 1)]);
}

export function formatParentageText(person: Person): string {
  return formatParentage(person)
    .map((part) => (typeof part === 'string' ? part : formatPersonName(part)))
    .join('');
}
