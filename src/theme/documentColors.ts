/** A drawn document is paper in both themes, like the scans beside it. */
export const DOCUMENT_COLORS = {
  paper: '#F0E7CF',
  ink: '#4A3B24',
  rule: '#BBA578',
  badge: '#0A1628',
  onBadge: '#FFFFFF',
} as const;
