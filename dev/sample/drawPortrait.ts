import { CAMEO_PATHS, CAMEO_SIZE } from '@/theme/cameos';

const INK_COLOR = '#2B2118';
const PAPER_COLOR = '#F1E5C6';
const FRAME_COLOR = '#8A6A32';
const OVAL = 'cx="50" cy="50" rx="41" ry="46"';

/** Shapes that are added to a cameo, in its coordinates. */
const ACCESSORY_PATHS = {
  topHat:
    'M24 30C35 25 62 22 77 26C77 29 72 29 68 29L30 34C26 34 23 33 24 30ZM31 29L29 6C40 2 56 1 67 3L67 26Z',
  wideHat: 'M12 36C25 20 62 12 84 22C80 29 70 28 64 28C48 30 28 42 12 36ZM32 26C32 10 58 5 65 20Z',
  bowler:
    'M21 33C36 27 62 23 78 25C78 28 73 29 68 29.5L29 36C25 37 21 36 21 33ZM28 32C25 6 66 1 69 27Z',
  flatCap: 'M25 36C22 18 46 10 62 15C70 17 76 22 82 28C76 31 70 30 66 30Z',
  cloche: 'M24 50C19 26 35 13 52 13C66 13 72 23 72 30L77 35C60 34 42 42 24 54Z',
  beard: 'M54 60L69.5 60C72 65 72 73 68 78C63 78 58 76 54 74Z',
  highCollar: 'M38 68L57 69L59 80L63 83L61 87L35 82Z',
} as const;

export interface PortraitDesign {
  readonly sex: 'M' | 'F';
  readonly accessories: readonly (keyof typeof ACCESSORY_PATHS)[];
  readonly matColor: string;
  readonly isFacingLeft?: boolean;
}

/** Returns the SVG markup of a silhouette in an oval mat. */
export function drawPortrait(design: PortraitDesign): string {
  return drawMat(design.matColor, drawFigure(design, 'translate(7 10) scale(0.88)'));
}

/** Returns the SVG markup of two silhouettes that face each other. */
export function drawCouple(left: PortraitDesign, right: PortraitDesign): string {
  const figures = [
    drawFigure(left, 'translate(4 29) scale(0.54)'),
    drawFigure({ ...right, isFacingLeft: true }, 'translate(42 29) scale(0.54)'),
    `<rect y="82.5" width="100" height="18" fill="${INK_COLOR}"/>`,
  ];
  return drawMat(left.matColor, figures.join(''));
}

function drawFigure({ sex, accessories, isFacingLeft }: PortraitDesign, transform: string): string {
  const paths = [CAMEO_PATHS[sex], ...accessories.map((name) => ACCESSORY_PATHS[name])];
  const mirror = isFacingLeft ? `translate(${CAMEO_SIZE} 0) scale(-1 1)` : '';
  const shapes = paths.map((pathData) => `<path d="${pathData}"/>`).join('');
  return `<g fill="${INK_COLOR}" transform="${transform} ${mirror}">${shapes}</g>`;
}

function drawMat(matColor: string, content: string): string {
  return `<svg viewBox="0 0 100 100">
    <clipPath id="oval"><ellipse ${OVAL}/></clipPath>
    <rect width="100" height="100" fill="${matColor}"/>
    <ellipse ${OVAL} fill="${PAPER_COLOR}"/>
    <g clip-path="url(#oval)">${content}</g>
    <ellipse ${OVAL} fill="none" stroke="${FRAME_COLOR}" stroke-width="1.4"/>
  </svg>`;
}
