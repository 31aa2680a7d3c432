const MIN_LABEL_HEIGHT = 16;
const MAX_LABEL_HEIGHT = 28;

interface IndexBarLayout {
  readonly barHeight: number;
  /** The indices of the sections whose initial is shown, from top to bottom. */
  readonly labeledIndices: readonly number[];
}

/** When not every initial fits, each label names the section that a touch on its centre selects. */
export function layOutIndexBar(sectionCount: number, availableHeight: number): IndexBarLayout {
  const labelCount = Math.min(sectionCount, Math.floor(availableHeight / MIN_LABEL_HEIGHT));
  return {
    barHeight: Math.min(availableHeight, labelCount * MAX_LABEL_HEIGHT),
    labeledIndices: Array.from({ length: labelCount }, (_, labelIndex) =>
      findSectionIndex((labelIndex + 0.5) / labelCount, sectionCount),
    ),
  };
}

/** `fraction` is a position on the bar: 0 at its top, 1 at its bottom, and beyond during a drag. */
export function findSectionIndex(fraction: number, sectionCount: number): number {
  return Math.max(0, Math.min(sectionCount - 1, Math.floor(fraction * sectionCount)));
}
