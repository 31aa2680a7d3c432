import type { RowFamily } from './Row';

/** Horizontal lines that come closer to each other than this take different lanes. */
const LINE_CLEARANCE = 12;

/** A family with children, and the lane of the horizontal line that leads to them. */
interface LaneAssignment {
  readonly rowFamily: RowFamily;
  /** Lane 0 is nearest to the parents. */
  laneIndex: number;
}

/**
 * Stems and child groups have the same order, so no two lines cross if a line that passes below
 * its neighbour's stem takes a lower lane than that neighbour.
 */
export function assignLanes(families: readonly RowFamily[]): LaneAssignment[] {
  const assignments = families
    .filter((rowFamily) => rowFamily.children.length > 0)
    .map((rowFamily) => ({ rowFamily, laneIndex: 0 }));

  lowerPassingLines(assignments, ({ children }, neighbor) =>
    children.some(({ node }) => node.x < neighbor.stemX + LINE_CLEARANCE),
  );
  lowerPassingLines([...assignments].reverse(), ({ children }, neighbor) =>
    children.some(({ node }) => node.x > neighbor.stemX - LINE_CLEARANCE),
  );
  return assignments;
}

function lowerPassingLines(
  assignments: readonly LaneAssignment[],
  passesBelow: (rowFamily: RowFamily, neighbor: RowFamily) => boolean,
): void {
  assignments.forEach((assignment, index) => {
    const previous = assignments[index - 1];
    if (previous && passesBelow(assignment.rowFamily, previous.rowFamily)) {
      assignment.laneIndex = Math.max(assignment.laneIndex, previous.laneIndex + 1);
    }
  });
}
