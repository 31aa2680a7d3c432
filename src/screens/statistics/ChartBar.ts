export interface ChartBar {
  readonly label: string;
  /** Secondary text after the label, such as the region of a town. */
  readonly detail?: string;
  readonly value: number;
  /** Unique in its chart. */
  readonly accessibilityLabel: string;
  readonly onPress?: () => void;
}

export function getMaxValue(bars: readonly ChartBar[]): number {
  return Math.max(...bars.map((bar) => bar.value));
}
