export interface ChartBar {
  readonly label: string;
  /** Secondary text after the label, such as the region of a town. */
  readonly detail?: string;
  readonly value: number;
  /** Unique in its chart. */
  readonly accessibilityLabel: string;
  readonly onPress?: () => void;
}

/** At least 1, so that it can be a divisor. */
export function getMaxValue(bars: readonly ChartBar[]): number {
  return Math.max(1, ...bars.map((bar) => bar.value));
}
