import type { PrintPrivacy } from '@/domain/analysis/privacy/createPrintPrivacy';
import type { PrintablePerson } from '@/domain/analysis/privacy/printableRecords';
import { findScopeRoot, type PersonScope } from '@/domain/analysis/scope/PersonScope';
import type { FamilyTree } from '@/domain/model/FamilyTree';
import { formatScope } from '@/i18n/format/formatScope';
import { joinDetails } from '@/i18n/format/formatText';
import { i18n } from '@/i18n/i18n';
import type { ListRow, PrintContent } from '@/printing/PrintDocument';

export const PORTRAIT_DIAMETER = 24;

interface PeopleList {
  readonly title: string;
  /** The number of items, in words. */
  readonly total: string;
  readonly rows: readonly ListRow[];
  /** Includes those without `showsName`. They get no row, since a row would tell where they were. */
  readonly people: readonly PrintablePerson[];
}

/** Gives a list of people its heading, and a footnote that states how many it leaves out. */
export function createListContent(
  tree: FamilyTree,
  scope: PersonScope,
  privacy: PrintPrivacy,
  { title, total, rows, people }: PeopleList,
): PrintContent {
  const root = findScopeRoot(tree, scope, null);
  const namesScope = scope.kind !== 'everyone' && (!root || privacy.getPerson(root).showsName);
  const subtitle = joinDetails([namesScope ? formatScope(tree, scope) : null, total]);
  const omittedCount = new Set(people.filter(({ showsName }) => !showsName)).size;
  return {
    heading: { title, headline: title, subtitle },
    body: { kind: 'list', rows },
    footnote: omittedCount > 0 ? i18n.t('share:list.omitted', { count: omittedCount }) : undefined,
    people,
  };
}
