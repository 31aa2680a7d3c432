import { createElement, memo, useId, type ElementType, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, ClipPath, Defs, G, Image, Path, Rect, Svg, Text, Use } from 'react-native-svg';

import { FirstDecodablePhoto } from '@/components/photos/FirstDecodablePhoto';
import type { Size } from '@/domain/model/geometry';
import { simplifyLayer } from '@/printing/output/simplifyLayer';
import {
  createDefinitions,
  createLayerElement,
  type SvgElement,
  type SvgTag,
} from '@/printing/output/svgElements';
import type { Page } from '@/printing/Page';
import { listPortraitPhotos } from '@/printing/people/listPortraitPhotos';
import type { OpenFile } from '@/stores/OpenFile';
import { useMediaStore } from '@/stores/StoresContext';
import { FLOATING_SHADOW } from '@/theme/metrics';
import { LIGHT_PALETTE } from '@/theme/palettes';

const COMPONENTS: Readonly<Record<SvgTag, ElementType>> = {
  g: G,
  defs: Defs,
  clipPath: ClipPath,
  circle: Circle,
  rect: Rect,
  path: Path,
  text: Text,
  image: Image,
  use: Use,
};

interface PagePreviewProps {
  readonly page: Page;
  readonly pageSize: Size;
  /** Screen points per point of the page. */
  readonly scale: number;
  readonly file: OpenFile;
  readonly label: string;
}

/** Draws `page` as one `Svg` of its size on the screen, with its photos on top. */
export const PagePreview = memo(function PagePreview({
  page,
  pageSize: { width, height },
  scale,
  file,
  label,
}: PagePreviewProps): ReactNode {
  const pageId = useId().replace(/\W/g, '');
  const layers = page.layers.map((layer) => simplifyLayer(layer, scale));
  const elements = layers.map((layer) => createLayerElement(layer, pageId));
  const catalog = useMediaStore((state) => state.catalog);
  const portraits = layers.flatMap((layer) =>
    listPortraitPhotos(layer, { tree: file.tree, catalog }),
  );
  const size = { width: width * scale, height: height * scale };
  return (
    <View accessible role="img" aria-label={label} style={[styles.paper, size]}>
      <Svg {...size} viewBox={`0 0 ${width} ${height}`} pointerEvents="none">
        {[createDefinitions(pageId), ...elements].map(renderElement)}
      </Svg>
      {portraits.map(({ photos, center, diameter }, index) => {
        const side = diameter * scale;
        const position = { left: center.x * scale - side / 2, top: center.y * scale - side / 2 };
        return (
          <View key={index} style={[styles.photo, position, { borderRadius: side / 2 }]}>
            <FirstDecodablePhoto
              photos={photos}
              size={{ width: side, height: side }}
              fallback={null}
            />
          </View>
        );
      })}
    </View>
  );
});

function renderElement({ tag, attributes, children }: SvgElement, key: number): ReactNode {
  const nodes = children.map((child, index) =>
    typeof child === 'string' ? child : renderElement(child, index),
  );
  return createElement(COMPONENTS[tag], { key, ...attributes }, ...nodes);
}

const styles = StyleSheet.create({
  paper: { backgroundColor: LIGHT_PALETTE.surface, boxShadow: FLOATING_SHADOW },
  photo: { position: 'absolute', overflow: 'hidden' },
});
