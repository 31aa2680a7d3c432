import type { TestInstance } from 'test-renderer';

import { isScrollView, type Layout, type LayoutBox } from './computeLayout';
import { getTextContent, measureText } from './measureText';

const TOLERANCE_POINTS = 0.5;

/** Describes each view that overflows its parent, and each text that is not shown whole. */
export function findLayoutFaults(layout: Layout): string[] {
  return [...layout].flatMap(([element, box]) =>
    [...findOverflows(layout, element, box), ...findTextFaults(element, box)].map(
      (fault) => `${element.type} "${getTextContent(element).slice(0, 40)}" ${fault}`,
    ),
  );
}

/** Skips a parent with `display: contents`, such as a gesture detector, which has no frame. */
function findFramingParent(layout: Layout, { parent }: TestInstance): TestInstance | null {
  const hasNoFrame = parent && layout.get(parent)?.style.display === 'contents';
  return hasNoFrame ? findFramingParent(layout, parent) : parent;
}

function findOverflows(layout: Layout, element: TestInstance, box: LayoutBox) {
  const parent = findFramingParent(layout, element);
  const parentFrame = parent && layout.get(parent)?.frame;
  if (!parentFrame || box.style.position === 'absolute') return [];
  const { left, top, right, bottom } = box.marginFrame;
  const overflows = {
    left: parentFrame.left - left,
    top: parentFrame.top - top,
    right: right - parentFrame.right,
    bottom: bottom - parentFrame.bottom,
  };
  if (isScrollView(parent)) overflows[parent.props.horizontal ? 'right' : 'bottom'] = 0;
  return Object.entries(overflows)
    .filter(([, points]) => points > TOLERANCE_POINTS)
    .map(([edge, points]) => `overflows its parent's ${edge} edge by ${Math.round(points)} points`);
}

function findTextFaults(element: TestInstance, { contentFrame }: LayoutBox) {
  if (element.type !== 'Text') return [];
  const { height, isTruncated, hasSplitWord } = measureText(element, contentFrame.width);
  const width = Math.round(contentFrame.width);
  if (isTruncated) return [`exceeds numberOfLines at a width of ${width} points`];
  if (hasSplitWord) return [`splits a word at a width of ${width} points`];
  if (height <= contentFrame.height + TOLERANCE_POINTS) return [];
  return [`has ${Math.round(contentFrame.height)} of the ${Math.round(height)} points it needs`];
}
