import { assignLanes, type LaneAssignment } from './assignLanes';
import { NODE_SIZE } from './FamilyChart';
import type { Row } from './Row';

/** The vertical distance between a node and the nearest lane. */
const LANE_MARGIN = 14;
const LINE_SPACING = 9;
/** Lanes or arches that would need more height than this move closer together. */
const MAX_BAND_HEIGHT = 63;

/** A row with its vertical position. */
export interface StackedRow extends Row {
  readonly centerY: number;
  readonly childRowY: number;
  readonly lanes: readonly LaneAssignment[];
  readonly getLaneY: (laneIndex: number) => number;
  readonly getArchY: (archLevel: number) => number;
}

/** Parallel horizontal lines above or below a row. */
interface Band {
  readonly height: number;
  readonly lineSpacing: number;
}

/** Spaces `rows` to fit the links between them, with the focus node's row centred on y = 0. */
export function stackRows(rows: readonly Row[]): StackedRow[] {
  let bottomY = 0;
  const measuredRows = rows.map((row) => {
    const lanes = assignLanes(row.families);
    const archBand = measureBand(row.families.map((family) => family.archLevel));
    const laneBand = measureBand(lanes.map((lane) => lane.laneIndex));
    const y = bottomY + LANE_MARGIN + archBand.height + NODE_SIZE.height / 2;
    bottomY = y + NODE_SIZE.height / 2 + LANE_MARGIN + laneBand.height;
    return { row, lanes, archBand, laneBand, y };
  });
  const focusY = measuredRows.find(({ row }) => hasFocusNode(row))?.y ?? 0;

  return measuredRows.map(({ row, lanes, archBand, laneBand, y }, index) => {
    const centerY = y - focusY;
    const topY = centerY - NODE_SIZE.height / 2;
    return {
      ...row,
      lanes,
      centerY,
      childRowY: (measuredRows[index + 1]?.y ?? bottomY) - focusY,
      getLaneY: (laneIndex) =>
        topY + NODE_SIZE.height + LANE_MARGIN + laneIndex * laneBand.lineSpacing,
      getArchY: (archLevel) =>
        topY - (LANE_MARGIN - LINE_SPACING) - archLevel * archBand.lineSpacing,
    };
  });
}

function measureBand(lineIndexes: readonly number[]): Band {
  const maxIndex = lineIndexes.reduce((max, index) => Math.max(max, index), 0);
  const lineSpacing = Math.min(LINE_SPACING, MAX_BAND_HEIGHT / maxIndex);
  return { height: maxIndex * lineSpacing, lineSpacing };
}

function hasFocusNode(row: Row): boolean {
  return row.nodes.some((node) => node.relation === null);
}
