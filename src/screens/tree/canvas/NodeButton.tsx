import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ChartNode } from '@/domain/layout/Chart';

import { getNodeAccessibilityProps, type NodeActions } from './nodeAccessibility';

interface NodeButtonProps {
  readonly node: ChartNode;
  readonly label: string;
  readonly hint?: string;
  readonly actions: NodeActions;
}

/** Covers a node, and gives a screen reader `label` in place of the abbreviated caption. */
export function NodeButton({ node, label, hint, actions }: NodeButtonProps): ReactNode {
  return (
    <View
      aria-label={label}
      accessibilityHint={hint}
      style={StyleSheet.absoluteFill}
      {...getNodeAccessibilityProps(node, actions)}
    />
  );
}
