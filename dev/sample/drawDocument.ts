const PAPER_COLOR = '#F0E7CF';
const INK_COLOR = '#4A3B24';
const RULE_COLOR = '#BBA578';
const RULE_COUNT = 8;
const FIRST_RULE_Y = 42;
const RULE_SPACING = 9;

export const HEADING_FONT_FAMILY = 'Heading';
export const SCRIPT_FONT_FAMILY = 'Script';

export interface DocumentDesign {
  readonly heading: string;
  readonly subheading: string;
  /** One for each rule, from the top. They must not hold XML markup characters. */
  readonly lines: readonly string[];
}

/** Returns the SVG markup of a ruled register page. */
export function drawDocument({ heading, subheading, lines }: DocumentDesign): string {
  const rules = Array.from({ length: RULE_COUNT }, (_, index) => {
    const y = FIRST_RULE_Y + index * RULE_SPACING;
    return `<path d="M11 ${y}H89" stroke="${RULE_COLOR}" stroke-width="0.4"/>
      <text x="12" y="${y - 1.4}" font-size="4.2">${lines[index] ?? ''}</text>`;
  });
  return `<svg viewBox="0 0 100 120" fill="${INK_COLOR}" font-family="${SCRIPT_FONT_FAMILY}">
    <rect width="100" height="120" fill="${PAPER_COLOR}"/>
    <rect x="5" y="6" width="90" height="108" fill="none" stroke="${RULE_COLOR}" stroke-width="0.6"/>
    <g text-anchor="middle">
      <text x="50" y="21" font-size="9" font-family="${HEADING_FONT_FAMILY}">${heading}</text>
      <text x="50" y="29" font-size="4">${subheading}</text>
    </g>
    ${rules.join('')}
  </svg>`;
}
