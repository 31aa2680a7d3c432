import type { OutlineRow } from '@/domain/analysis/lineage/DescendantOutline';
import type { Person } from '@/domain/model/records';
import { getFamiliesInMarriageOrder, getSpouseInFamily } from '@/domain/model/relatives';
import { formatLifeSpan } from '@/i18n/format/formatLifeSpan';
import { formatShortName } from '@/i18n/format/formatNames';
import { formatPersonName, formatPersonNames, joinDetails } from '@/i18n/format/formatText';
import { getSexContext } from '@/i18n/getSexContext';
import { i18n } from '@/i18n/i18n';

/** Returns, for example, "born 1962 · adopted". */
export function formatRowSubtitle({ person, pedigree }: OutlineRow): string {
  const context = getSexContext(person.sex);
  const linkType =
    pedigree === 'birth' ? null : i18n.t(`lineage:descendants.links.${pedigree}`, { context });
  return joinDetails([formatLifeSpan(person), linkType]);
}

/** Returns the spouses and partners, each once, in the order of the marriages. */
export function listPartners(person: Person): Person[] {
  const partners = getFamiliesInMarriageOrder(person).flatMap(
    (family) => getSpouseInFamily(person, family) ?? [],
  );
  return [...new Set(partners)];
}

export function formatPartners(person: Person): string {
  return formatPersonNames(listPartners(person));
}

/** Returns why the row is not counted; null for a row that is. */
export function formatCountNote({ kind, person, countedUnder }: OutlineRow): string | null {
  const context = getSexContext(person.sex);
  switch (kind) {
    case 'descendant':
      return null;
    case 'nonDescendant':
      return i18n.t('lineage:descendants.notCounted', { context });
    case 'repeat':
      return countedUnder
        ? i18n.t('lineage:descendants.countedUnder', {
            name: formatPersonName(countedUnder),
            context,
          })
        : i18n.t('lineage:descendants.ownDescendant', { context });
  }
}

/** Returns "Generation 6, under Ruth", for a row that is too deep to be indented further. */
export function formatRowPosition({ generation, parentRow }: OutlineRow): string | null {
  if (!parentRow) return null;
  const name = formatShortName(parentRow.person);
  return i18n.t('lineage:descendants.position', { generation, name });
}
