import { Dimensions, StyleSheet, type ViewStyle } from 'react-native';
import type { TestInstance } from 'test-renderer';
import { Edge, Errata, MeasureMode, type Node, type Yoga } from 'yoga-layout/load';

import { applyYogaStyle } from './applyYogaStyle';
import { measureText } from './measureText';

/** In points, from the top left corner of the window. */
interface Frame {
  readonly left: number;
  readonly top: number;
  readonly right: number;
  readonly bottom: number;
  readonly width: number;
  readonly height: number;
}

export interface LayoutBox {
  readonly style: ViewStyle;
  readonly frame: Frame;
  /** `frame` without its negative margins, by which a view overlaps others on purpose. */
  readonly marginFrame: Frame;
  /** `frame` without its padding. */
  readonly contentFrame: Frame;
}

export type Layout = ReadonlyMap<TestInstance, LayoutBox>;

const SWITCH_SIZE = { width: 51, height: 31 };

/** Lays out the host tree under `container` in the current window, as React Native does. */
export function computeLayout(yoga: Yoga, container: TestInstance): Layout {
  const config = yoga.Config.create();
  config.setErrata(Errata.All);
  // Without rounding to pixels, a frame compares exactly with the size of its text.
  config.setPointScaleFactor(0);
  const nodes = new Map<TestInstance, Node>();

  function createNode(element: TestInstance): Node {
    const node = yoga.Node.create(config);
    nodes.set(element, node);
    applyYogaStyle(node, getHostStyle(element));
    if (element.type === 'Text' || element.type === 'TextInput') {
      node.setMeasureFunc((width, widthMode) =>
        measureText(element, widthMode === MeasureMode.Undefined ? Infinity : width),
      );
    } else {
      const children = element.children.filter((child) => typeof child !== 'string');
      children.forEach((child, index) => node.insertChild(createNode(child), index));
    }
    return node;
  }

  const root = createNode(container);
  const { width, height } = Dimensions.get('window');
  root.calculateLayout(width, height);

  const layout = new Map<TestInstance, LayoutBox>();
  for (const [element, node] of nodes) {
    const origin = (element.parent && layout.get(element.parent)?.frame) ?? { left: 0, top: 0 };
    layout.set(element, { style: getHostStyle(element), ...readFrames(node, origin) });
  }
  root.freeRecursive();
  config.free();
  return layout;
}

export function isScrollView(element: TestInstance | null) {
  return element?.type === 'RCTScrollView';
}

/** Adds the styles that Jest's mocks of ScrollView and Switch leave out. */
function getHostStyle(element: TestInstance): ViewStyle {
  const { type, props, parent } = element;
  if (isScrollView(element)) {
    const flexDirection = props.horizontal ? 'row' : 'column';
    const baseStyle = { flexGrow: 1, flexShrink: 1, flexDirection, overflow: 'scroll' };
    return StyleSheet.flatten([baseStyle, props.style]);
  }
  if (parent && isScrollView(parent)) {
    const flexDirection = parent.props.horizontal ? 'row' : 'column';
    return StyleSheet.flatten([{ flexDirection }, parent.props.contentContainerStyle]);
  }
  return StyleSheet.flatten([type.endsWith('Switch') ? SWITCH_SIZE : {}, props.style]);
}

function readFrames(node: Node, origin: Pick<Frame, 'left' | 'top'>) {
  const { left, top, width, height } = node.getComputedLayout();

  function createFrame(getOutset: (edge: Edge) => number): Frame {
    const edges = {
      left: origin.left + left - getOutset(Edge.Left),
      top: origin.top + top - getOutset(Edge.Top),
      right: origin.left + left + width + getOutset(Edge.Right),
      bottom: origin.top + top + height + getOutset(Edge.Bottom),
    };
    return { ...edges, width: edges.right - edges.left, height: edges.bottom - edges.top };
  }

  return {
    frame: createFrame(() => 0),
    marginFrame: createFrame((edge) => Math.min(0, node.getComputedMargin(edge))),
    contentFrame: createFrame((edge) => -node.getComputedPadding(edge)),
  };
}
