import type { ComponentType } from 'react';

import type { FamilyTree } from '@/domain/model/FamilyTree';
import type { Person } from '@/domain/model/records';
import type { TreeOptions } from '@/storage/treeOptions';

import type { FocusActions } from './useFocusActions';

export interface TreeViewProps {
  readonly tree: FamilyTree;
  readonly focusPerson: Person;
  readonly options: TreeOptions;
  readonly actions: FocusActions;
}

export interface TreeOverlayProps extends TreeViewProps {
  readonly onDismiss: () => void;
}

export const TREE_OVERLAY_KINDS = ['list', 'print', 'key'] as const;

export type TreeOverlayKind = (typeof TREE_OVERLAY_KINDS)[number];

/** One way to look at the tree from the focus person. */
export interface TreeView {
  /** Returns the line below the view's name in the header. */
  readonly formatSubtitle: (props: TreeViewProps) => string;
  /** Fills the screen below the header. */
  readonly Content: ComponentType<TreeViewProps>;
  /** The rows below the views in the sheet. */
  readonly Options?: ComponentType<TreeViewProps>;
  /** The overflow menu has an item for each of these, which mounts it. Every view gets `print`. */
  readonly overlays: Partial<Record<TreeOverlayKind, ComponentType<TreeOverlayProps>>>;
}
