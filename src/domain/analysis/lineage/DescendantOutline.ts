import type { Pedigree, Person } from '../../model/records';

/** One child under one parent. */
export interface OutlineRow {
  readonly person: Person;
  /** 1 for a child of the root person. */
  readonly generation: number;
  /** The type of the link to the parent. */
  readonly pedigree: Pedigree;
  /** Null for a child of the root person. */
  readonly parentRow: OutlineRow | null;
  /**
   * Only a `descendant` is counted and has child rows. A `repeat` is counted in another row, or is
   * the root person. A `nonDescendant` is a stepchild, a foster child or the like.
   */
  readonly kind: 'descendant' | 'repeat' | 'nonDescendant';
  /** For a `repeat`, the parent under whom the person is counted; null for the root person. */
  readonly countedUnder: Person | null;
  /** Grouped by marriage, in birth order. */
  readonly childRows: readonly OutlineRow[];
}

export interface DescendantOutline {
  readonly rootPerson: Person;
  /** Every row, each directly before the rows below it. */
  readonly rows: readonly OutlineRow[];
  /** The number of children, of grandchildren and so on. Everyone is in their nearest generation. */
  readonly generationCounts: readonly number[];
  readonly descendantCount: number;
  /** The row in which each descendant is counted. */
  readonly rowsByPerson: ReadonlyMap<Person, OutlineRow>;
}
