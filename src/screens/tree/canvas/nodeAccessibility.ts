import type { ViewProps } from 'react-native';

import type { ChartNode } from '@/domain/layout/Chart';
import { i18n } from '@/i18n/i18n';

export interface NodeActions {
  /** What a tap does: re-centers the chart, or opens the details of the focus person. */
  readonly activateNode: (node: ChartNode) => void;
  readonly openDetails: (node: ChartNode) => void;
}

type NodeAccessibilityProps = Pick<
  ViewProps,
  'accessible' | 'role' | 'accessibilityActions' | 'onAccessibilityAction' | 'onAccessibilityTap'
>;

/** Gives a screen reader the actions that a tap and a long-press have. */
export function getNodeAccessibilityProps(
  node: ChartNode,
  { activateNode, openDetails }: NodeActions,
): NodeAccessibilityProps {
  const detailsLabel = i18n.t('tree:node.openDetails');
  return {
    accessible: true,
    role: 'button',
    accessibilityActions: node.relation
      ? [
          { name: 'activate', label: i18n.t('tree:node.recenter') },
          { name: 'openDetails', label: detailsLabel },
        ]
      : [{ name: 'activate', label: detailsLabel }],
    onAccessibilityAction: ({ nativeEvent }) =>
      nativeEvent.actionName === 'activate' ? activateNode(node) : openDetails(node),
    // VoiceOver reports a double tap here instead of as the `activate` action.
    onAccessibilityTap: () => activateNode(node),
  };
}
