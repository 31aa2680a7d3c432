import type { ViewStyle } from 'react-native';
import {
  Align,
  Display,
  Edge,
  FlexDirection,
  Gutter,
  Justify,
  Overflow,
  PositionType,
  Wrap,
  type Node,
} from 'yoga-layout/load';

type StyleSetter = (node: Node, value: any) => void;

const EDGES_BY_SUFFIX = {
  '': Edge.All,
  Horizontal: Edge.Horizontal,
  Vertical: Edge.Vertical,
  Top: Edge.Top,
  Right: Edge.Right,
  Bottom: Edge.Bottom,
  Left: Edge.Left,
  Start: Edge.Start,
  End: Edge.End,
};

const STYLE_SETTERS: Record<string, StyleSetter> = {
  width: (node, value) => node.setWidth(value),
  height: (node, value) => node.setHeight(value),
  minWidth: (node, value) => node.setMinWidth(value),
  minHeight: (node, value) => node.setMinHeight(value),
  maxWidth: (node, value) => node.setMaxWidth(value),
  maxHeight: (node, value) => node.setMaxHeight(value),
  aspectRatio: (node, value) => node.setAspectRatio(value),
  flex: (node, value) => node.setFlex(value),
  flexGrow: (node, value) => node.setFlexGrow(value),
  flexShrink: (node, value) => node.setFlexShrink(value),
  flexBasis: (node, value) => node.setFlexBasis(value),
  flexDirection: (node, value) => node.setFlexDirection(parseKeyword(FlexDirection, value)),
  flexWrap: (node, value) => node.setFlexWrap(parseKeyword(Wrap, value)),
  alignItems: (node, value) => node.setAlignItems(parseKeyword(Align, value)),
  alignSelf: (node, value) => node.setAlignSelf(parseKeyword(Align, value)),
  alignContent: (node, value) => node.setAlignContent(parseKeyword(Align, value)),
  justifyContent: (node, value) => node.setJustifyContent(parseKeyword(Justify, value)),
  position: (node, value) => node.setPositionType(parseKeyword(PositionType, value)),
  overflow: (node, value) => node.setOverflow(parseKeyword(Overflow, value)),
  display: (node, value) => node.setDisplay(parseKeyword(Display, value)),
  gap: (node, value) => node.setGap(Gutter.All, value),
  rowGap: (node, value) => node.setGap(Gutter.Row, value),
  columnGap: (node, value) => node.setGap(Gutter.Column, value),
};

for (const [suffix, edge] of Object.entries(EDGES_BY_SUFFIX)) {
  STYLE_SETTERS[`margin${suffix}`] = (node, value) => node.setMargin(edge, value);
  STYLE_SETTERS[`padding${suffix}`] = (node, value) => node.setPadding(edge, value);
  STYLE_SETTERS[`border${suffix}Width`] = (node, value) => node.setBorder(edge, value);
  STYLE_SETTERS[suffix.toLowerCase() || 'inset'] = (node, value) => node.setPosition(edge, value);
}

/** Sets the properties of `style` that affect layout, and ignores the others. */
export function applyYogaStyle(node: Node, style: ViewStyle) {
  for (const [property, value] of Object.entries(style)) {
    if (value !== undefined && value !== null) STYLE_SETTERS[property]?.(node, value);
  }
}

/** Maps a keyword such as "flex-start" to the member `FlexStart` of `yogaEnum`. */
function parseKeyword(yogaEnum: Record<string, string | number>, keyword: string) {
  const memberName = keyword.replaceAll('-', '');
  const member = Object.entries(yogaEnum).find(([name]) => name.toLowerCase() === memberName);
  if (!member) throw new Error(`Yoga has no member for the keyword "${keyword}"`);
  return Number(member[1]);
}
