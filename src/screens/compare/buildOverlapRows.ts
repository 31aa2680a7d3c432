import type { Finding } from '@/domain/analysis/peopleInCommon/Finding';
import type { SharedName } from '@/domain/analysis/peopleInCommon/findSharedNames';
import type { PersonInCommon, TreeOverlap } from '@/domain/analysis/peopleInCommon/findTreeOverlap';

export type OverlapSection = keyof TreeOverlap;

/** The rows of a section until the user asks for all of them. */
const PREVIEW_ROW_COUNTS: Readonly<Record<OverlapSection, number>> = {
  findings: 6,
  people: 3,
  surnames: 5,
  places: 5,
};

interface CardPosition {
  readonly isFirst: boolean;
  readonly isLast: boolean;
}

export type OverlapRow =
  | {
      readonly kind: 'heading' | 'showAll';
      readonly section: OverlapSection;
      readonly count: number;
    }
  | { readonly kind: 'nothingNew' }
  | { readonly kind: 'person'; readonly item: PersonInCommon }
  | (CardPosition & { readonly kind: 'finding'; readonly item: Finding })
  | (CardPosition & { readonly kind: 'surnames' | 'places'; readonly item: SharedName });

export function buildOverlapRows(
  { findings, people, surnames, places }: TreeOverlap,
  expandedSections: readonly OverlapSection[],
): OverlapRow[] {
  function buildSection<Item>(
    section: OverlapSection,
    items: readonly Item[],
    createRow: (item: Item, position: CardPosition) => OverlapRow,
  ): OverlapRow[] {
    const count = items.length;
    if (count === 0) return [];
    const previewCount = PREVIEW_ROW_COUNTS[section];
    // A button for one more row would take as much space as the row.
    const isComplete = expandedSections.includes(section) || count <= previewCount + 1;
    const rows = (isComplete ? items : items.slice(0, previewCount)).map((item, index, all) =>
      createRow(item, { isFirst: index === 0, isLast: index === all.length - 1 }),
    );
    const heading: OverlapRow[] = [{ kind: 'heading', section, count }];
    return heading.concat(rows, isComplete ? [] : [{ kind: 'showAll', section, count }]);
  }

  const findingRows: OverlapRow[] =
    findings.length === 0 && people.length > 0
      ? [{ kind: 'heading', section: 'findings', count: 0 }, { kind: 'nothingNew' }]
      : buildSection('findings', findings, (item, position) => ({
          kind: 'finding',
          item,
          ...position,
        }));
  return findingRows.concat(
    buildSection('people', people, (item) => ({ kind: 'person', item })),
    buildSection('surnames', surnames, (item, position) => ({
      kind: 'surnames',
      item,
      ...position,
    })),
    buildSection('places', places, (item, position) => ({ kind: 'places', item, ...position })),
  );
}
