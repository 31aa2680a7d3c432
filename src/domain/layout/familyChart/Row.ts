import type { Family, Pedigree, Person } from '../../model/records';
import type { ChartRelation } from '../Chart';

export interface RowNode {
  readonly person: Person;
  readonly relation: ChartRelation | null;
  /** The horizontal centre. */
  x: number;
}

export interface RowChild {
  readonly node: RowNode;
  readonly pedigree: Pedigree;
}

/** A family as the chart draws it: its partners in one row and its children in the next. */
export interface RowFamily {
  /** Null for two parents whom the file does not record as a couple. */
  readonly family: Family | null;
  /** The partner through whom the chart reached the family; null for a family without partners. */
  readonly partnerNode: RowNode | null;
  readonly spouseNode: RowNode | null;
  /** The number of nodes between the partners. Their link arches over those nodes. */
  readonly archLevel: number;
  /** Where the line to the children leaves the row. */
  stemX: number;
  /** From left to right. */
  children: RowChild[];
}

/** One generation, or a run of adjacent nodes in it. Both lists are ordered from left to right. */
export interface Row {
  readonly nodes: readonly RowNode[];
  readonly families: readonly RowFamily[];
}
