import { getSize } from '@/domain/model/geometry';
import { CAMEO_PATHS, CAMEO_SIZE, getCameoColors } from '@/theme/cameos';
import { SERIF_FONT_FAMILIES } from '@/theme/fontFamilies';
import { LIGHT_PALETTE } from '@/theme/palettes';

import type { Layer, PortraitShape, Shape, TextShape } from '../Page';
import { createElement, type MarkupElement } from './markup';

// The PDF serialises these elements, and the preview renders them with react-native-svg.

export type SvgTag =
  'g' | 'defs' | 'clipPath' | 'circle' | 'rect' | 'path' | 'text' | 'image' | 'use';

export type SvgElement = MarkupElement<SvgTag>;

/** The data URI of each portrait's photo. A portrait without one gets a cameo. */
export type PortraitImages = ReadonlyMap<PortraitShape, string>;

/** Returns the definitions that the shapes of one page refer to. `pageId` is unique to the page. */
export function createDefinitions(pageId: string): SvgElement {
  const radius = CAMEO_SIZE / 2;
  const disc = createElement<SvgTag>('circle', { cx: radius, cy: radius, r: radius });
  const cameos = (['M', 'F', 'U'] as const).map((sex) => {
    const fill = getCameoColors(sex, LIGHT_PALETTE).figure;
    return createElement<SvgTag>('path', { id: `${pageId}-${sex}`, d: CAMEO_PATHS[sex], fill });
  });
  return createElement('defs', {}, [
    createElement('clipPath', { id: `${pageId}-disc` }, [disc]),
    ...cameos,
  ]);
}

/** A page has at most one layer with a clip. */
export function createLayerElement(
  { shapes, scale, offset, clip }: Layer,
  pageId: string,
  images?: PortraitImages,
): SvgElement {
  const transform = `translate(${offset.x} ${offset.y}) scale(${scale})`;
  const children = shapes.map((shape) => createShapeElement(shape, pageId, images));
  if (!clip) return createElement('g', { transform }, children);
  const id = `${pageId}-sheet`;
  const rectangle = createElement<SvgTag>('rect', { x: clip.left, y: clip.top, ...getSize(clip) });
  return createElement('g', { transform }, [
    createElement('defs', {}, [createElement('clipPath', { id }, [rectangle])]),
    createElement('g', { clipPath: `url(#${id})` }, children),
  ]);
}

function createShapeElement(shape: Shape, pageId: string, images?: PortraitImages): SvgElement {
  switch (shape.kind) {
    case 'path':
      return createElement('path', { d: shape.path, ...shape.style });
    case 'text':
      return createTextElement(shape);
    case 'portrait':
      return createPortraitElement(shape, pageId, images?.get(shape));
  }
}

function createTextElement(shape: TextShape): SvgElement {
  const { origin, rotationDegrees } = shape;
  const position =
    rotationDegrees === 0
      ? origin
      : { transform: `translate(${origin.x} ${origin.y}) rotate(${rotationDegrees})` };
  const style = {
    fontFamily: `${SERIF_FONT_FAMILIES[shape.font]}, serif`,
    fontSize: shape.fontSize,
    textAnchor: shape.anchor,
    fill: shape.color,
  };
  return createElement<SvgTag>('text', { ...position, ...style }, [shape.text]);
}

function createPortraitElement(
  { person, center, diameter }: PortraitShape,
  pageId: string,
  imageUri: string | undefined,
): SvgElement {
  const radius = diameter / 2;
  const transform = `translate(${center.x - radius} ${center.y - radius}) scale(${diameter / CAMEO_SIZE})`;
  const picture: SvgElement = imageUri
    ? createElement('image', { href: imageUri, width: CAMEO_SIZE, height: CAMEO_SIZE })
    : createElement('use', { href: `#${pageId}-${person.sex}` });
  return createElement('g', { transform }, [
    createElement('g', { clipPath: `url(#${pageId}-disc)` }, [picture]),
  ]);
}
