import type { Bounds } from '@/domain/model/geometry';
import type { ColorRole } from '@/theme/palettes';

import type { Markup } from './markup';

/** A chart that is ready to be put on a page. */
export interface Drawing {
  /** Also the name of the PDF. */
  readonly title: string;
  readonly subtitle: string;
  readonly legend?: readonly { readonly label: string; readonly color: ColorRole }[];
  readonly bounds: Bounds;
  /** The fewest points per chart unit at which the text is readable. */
  readonly minScale: number;
  /** Returns SVG elements in chart coordinates. */
  readonly drawContent: () => Markup[];
}
