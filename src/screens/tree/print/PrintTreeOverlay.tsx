import { useState, type ReactNode } from 'react';

import { useParentSetIndexes } from '@/hooks/useParentSetIndexes';

import { TREE_DOCUMENTS } from './treeDocuments';
import { PrintScreen } from '../../print/PrintScreen';
import type { TreeOverlayProps } from '../TreeView';

/** Prints what the Tree tab shows at the moment when it opens. */
export function PrintTreeOverlay({ onDismiss, ...viewProps }: TreeOverlayProps): ReactNode {
  const parentSetIndexes = useParentSetIndexes();
  const [document] = useState(() =>
    TREE_DOCUMENTS[viewProps.options.treeView]({ ...viewProps, parentSetIndexes }),
  );
  return <PrintScreen document={document} onDismiss={onDismiss} />;
}
