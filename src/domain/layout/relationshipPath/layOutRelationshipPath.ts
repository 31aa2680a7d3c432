import type { PathLink, PathNode, RelationshipPath } from './RelationshipPath';
import {
  isLineal,
  type Relationship,
  type RelationshipSide,
} from '../../analysis/relationship/Relationship';
import { truncateRelationship } from '../../analysis/relationship/truncateRelationship';
import { getCenter, getSize, translateBounds, type Bounds, type Point } from '../../model/geometry';
import type { Person } from '../../model/records';

const PATH_NODE_HEIGHT = 76;
const COLUMN_GAP = 28;
const ROW_GAP = 28;
/** Leaves space for the link that forks below the common ancestors. */
const FORK_ROW_GAP = 48;

interface Box {
  readonly person: Person | null;
  readonly bounds: Bounds;
}

interface Part {
  readonly boxes: readonly Box[];
  readonly links: readonly PathLink[];
}

/**
 * Lays out two columns under the common ancestors, or one column for a lineal relationship.
 * A person who is linked by marriage stands beside their spouse, or below if that space is taken.
 */
export function layOutRelationshipPath(
  relationship: Relationship,
  width: number,
  nodeHeight: number = PATH_NODE_HEIGHT,
): RelationshipPath {
  const { first, second, commonAncestors } = relationship;
  const nodeWidth = (width - COLUMN_GAP) / 2;
  const leftCell = { left: 0, top: 0, right: nodeWidth, bottom: nodeHeight };
  const rightCell = translateBounds(leftCell, width - nodeWidth, 0);
  const middleCell = translateBounds(leftCell, (width - nodeWidth) / 2, 0);
  const [ancestor = null, ancestorPartner] = commonAncestors;

  if (isLineal(relationship)) {
    const cell = (first.spouse && rightCell) ?? (second.spouse && leftCell) ?? middleCell;
    const origin = getBottomCenter(cell);
    const spouseColumn = cell === rightCell ? leftCell : rightCell;
    // Two spouses of one person cannot both stand beside them.
    const secondSpouseColumn = first.spouse === second.spouse ? null : spouseColumn;
    return joinParts(relationship, width, [
      layOutSide(first, { cell, origin, topGap: ROW_GAP, spouseColumn }),
      { boxes: [{ person: ancestor, bounds: cell }], links: [] },
      layOutSide(second, {
        cell,
        origin,
        topGap: ROW_GAP,
        spouseColumn: secondSpouseColumn,
      }),
    ]);
  }

  const ancestorPart: Part = ancestorPartner
    ? {
        boxes: [
          { person: ancestor, bounds: leftCell },
          { person: ancestorPartner, bounds: rightCell },
        ],
        links: [linkSpouses(leftCell, rightCell)],
      }
    : { boxes: [{ person: ancestor, bounds: middleCell }], links: [] };
  const origin = ancestorPartner ? getCenter(middleCell) : getBottomCenter(middleCell);
  return joinParts(relationship, width, [
    layOutSide(first, { cell: leftCell, origin, topGap: FORK_ROW_GAP, spouseColumn: null }),
    ancestorPart,
    layOutSide(second, { cell: rightCell, origin, topGap: FORK_ROW_GAP, spouseColumn: null }),
  ]);
}

interface SidePosition {
  /** The cell of the top row under which the line descends. */
  readonly cell: Bounds;
  /** Where the link from the common ancestors starts. */
  readonly origin: Point;
  readonly topGap: number;
  /** A cell of the column that is free for a spouse. */
  readonly spouseColumn: Bounds | null;
}

/** Returns the boxes from the top down. */
function layOutSide(
  side: RelationshipSide,
  { cell, origin, topGap, spouseColumn }: SidePosition,
): Part {
  const boxes: Box[] = [];
  const links: PathLink[] = [];
  let previousBounds = cell;
  for (const { person, pedigree } of [...side.line].reverse()) {
    const isTop = previousBounds === cell;
    const bounds = getBoundsBelow(previousBounds, isTop ? topGap : ROW_GAP);
    const start = isTop ? origin : getBottomCenter(previousBounds);
    const end = { x: getCenter(bounds).x, y: bounds.top };
    const forkY = bounds.top - topGap / 2;
    const corners =
      start.x === end.x
        ? []
        : [
            { x: start.x, y: forkY },
            { x: end.x, y: forkY },
          ];
    boxes.push({ person, bounds });
    links.push({
      kind: pedigree === 'birth' ? 'birth' : 'nonBirth',
      points: [start, ...corners, end],
    });
    previousBounds = bounds;
  }
  if (side.spouse) {
    const bounds = spouseColumn
      ? translateBounds(spouseColumn, 0, previousBounds.top)
      : getBoundsBelow(previousBounds, ROW_GAP);
    boxes.push({ person: side.person, bounds });
    links.push(linkSpouses(previousBounds, bounds));
  }
  return { boxes, links };
}

function joinParts(
  relationship: Relationship,
  width: number,
  [firstPart, ancestorPart, secondPart]: readonly [Part, Part, Part],
): RelationshipPath {
  const { first, second } = relationship;
  const boxes = [...firstPart.boxes].reverse().concat(ancestorPart.boxes, secondPart.boxes);
  const nodes = boxes.map(({ person, bounds }): PathNode => ({
    person,
    bounds,
    relationship:
      person && person !== first.person ? truncateRelationship(relationship, person) : null,
    isEndpoint: person === first.person || person === second.person,
  }));
  const height = Math.max(...boxes.map((box) => box.bounds.bottom));
  return {
    width,
    height,
    nodes,
    links: [...firstPart.links, ...secondPart.links, ...ancestorPart.links],
  };
}

/** `second` is beside `first` or directly below it. */
function linkSpouses(first: Bounds, second: Bounds): PathLink {
  const { x, y } = getCenter(first);
  const points =
    first.top === second.top
      ? [
          { x: Math.min(first.right, second.right), y },
          { x: Math.max(first.left, second.left), y },
        ]
      : [
          { x, y: first.bottom },
          { x, y: second.top },
        ];
  return { kind: 'spouse', points };
}

function getBoundsBelow(bounds: Bounds, gap: number): Bounds {
  return translateBounds(bounds, 0, getSize(bounds).height + gap);
}

function getBottomCenter(bounds: Bounds): Point {
  return { x: getCenter(bounds).x, y: bounds.bottom };
}
