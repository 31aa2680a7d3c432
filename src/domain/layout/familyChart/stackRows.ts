import { assignLanes } from './assignLanes';
import { getBottomDistance, PORTRAIT_TOP_DISTANCE } from './nodeGeometry';
import type { Row, RowFamily, RowNode } from './Row';

/** The distance from the lowest tag of a row to its first lane. Every row has space for one tag. */
const TAG_MARGIN = 3;
/** The distance from the last lane to the portraits, or to the arches, of the next row. */
const LANE_MARGIN = 8;
const LINE_SPACING = 9;
/** Lanes or arches that would need more height than this move closer together. */
const MAX_BAND_HEIGHT = 180;

/** A row with its vertical position. */
export interface StackedRow extends Row {
  /** Counted from the top. */
  readonly index: number;
  readonly centerY: number;
  readonly childRowY: number;
  readonly getLaneY: (rowFamily: RowFamily) => number;
  readonly getArchY: (archLevel: number) => number;
}

/** Parallel horizontal lines above or below a row. */
interface Band {
  readonly height: number;
  readonly lineSpacing: number;
}

/** Spaces `rows` to fit the tags and links between them, with the focus row centred on y = 0. */
export function stackRows(
  rows: readonly Row[],
  countTags: (node: RowNode) => number,
): StackedRow[] {
  let bottomY = 0;
  const measuredRows = rows.map((row) => {
    const laneIndexes = new Map(
      assignLanes(row.families).map(({ rowFamily, laneIndex }) => [rowFamily, laneIndex]),
    );
    const archBand = measureBand(row.families.map((family) => family.archLevel));
    const laneBand = measureBand([...laneIndexes.values()]);
    const laneDistance = getBottomDistance(findMaximum(row.nodes.map(countTags), 1)) + TAG_MARGIN;
    const y = bottomY + LANE_MARGIN + archBand.height + PORTRAIT_TOP_DISTANCE;
    bottomY = y + laneDistance + laneBand.height;
    return { row, laneIndexes, archBand, laneBand, laneDistance, y };
  });
  const focusY = measuredRows.find(({ row }) => hasFocusNode(row))?.y ?? 0;

  return measuredRows.map(({ row, laneIndexes, archBand, laneBand, laneDistance, y }, index) => {
    const centerY = y - focusY;
    return {
      ...row,
      index,
      centerY,
      childRowY: (measuredRows[index + 1]?.y ?? bottomY) - focusY,
      getLaneY: (rowFamily) =>
        centerY + laneDistance + (laneIndexes.get(rowFamily) ?? 0) * laneBand.lineSpacing,
      getArchY: (archLevel) => centerY - PORTRAIT_TOP_DISTANCE - archLevel * archBand.lineSpacing,
    };
  });
}

function measureBand(lineIndexes: readonly number[]): Band {
  const maxIndex = findMaximum(lineIndexes, 0);
  const lineSpacing = Math.min(LINE_SPACING, MAX_BAND_HEIGHT / maxIndex);
  return { height: maxIndex * lineSpacing, lineSpacing };
}

/** Spreading a very large row into `Math.max` would exceed the limit on arguments. */
function findMaximum(values: readonly number[], minimum: number): number {
  return values.reduce((max, value) => Math.max(max, value), minimum);
}

function hasFocusNode(row: Row): boolean {
  return row.nodes.some((node) => node.relation === null);
}
