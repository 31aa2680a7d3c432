import type { ViewStyle } from 'react-native';

import { formatPersonName } from '@/i18n/format/formatText';
import { MAX_CONTENT_WIDTH } from '@/theme/metrics';

import type { TreeViewProps } from './TreeView';

// What the views that are lists have in common.

/** The Tree tab has the full width for its charts, but a list is centred like any other. */
export const LIST_FRAME_STYLE: ViewStyle = {
  flex: 1,
  alignSelf: 'center',
  width: '100%',
  maxWidth: MAX_CONTENT_WIDTH,
};

export function formatListSubtitle({ focusPerson }: TreeViewProps): string {
  return formatPersonName(focusPerson);
}
