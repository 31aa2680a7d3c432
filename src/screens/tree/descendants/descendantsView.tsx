import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { TaskResult } from '@/components/TaskResult';
import { buildDescendantOutline } from '@/domain/analysis/lineage/buildDescendantOutline';
import { getFollowedParents } from '@/domain/analysis/lineage/getFollowedParents';
import { getSetLinks } from '@/domain/model/parents';
import { useChunkedTask } from '@/hooks/useChunkedTask';
import { useParentSetIndexes } from '@/hooks/useParentSetIndexes';
import { formatShortName } from '@/i18n/format/formatNames';
import { formatPersonName } from '@/i18n/format/formatText';

import { OutlineList } from './OutlineList';
import { formatListSubtitle, LIST_FRAME_STYLE } from '../listView';
import type { TreeView, TreeViewProps } from '../TreeView';

export const DESCENDANTS_VIEW: TreeView = {
  formatSubtitle: formatListSubtitle,
  Content: DescendantsContent,
  overlays: {},
};

function DescendantsContent(props: TreeViewProps): ReactNode {
  const { t } = useTranslation('lineage');
  const { focusPerson } = props;
  const task = useChunkedTask(
    useCallback(() => buildDescendantOutline(focusPerson), [focusPerson]),
  );
  return (
    <View style={LIST_FRAME_STYLE}>
      <TaskResult state={task} progressLabel={t('descendants.progress')}>
        {(outline) =>
          outline.rows.length > 0 ? (
            <OutlineList outline={outline} />
          ) : (
            <NoChildrenState {...props} />
          )
        }
      </TaskResult>
    </View>
  );
}

/** Offers the descendants of a parent, among whom the focus person is. */
function NoChildrenState({ focusPerson, actions }: TreeViewProps): ReactNode {
  const { t } = useTranslation('lineage');
  const [link] = getSetLinks(getFollowedParents(focusPerson, useParentSetIndexes()));
  return (
    <EmptyState
      icon="people-outline"
      title={t('descendants.empty.title')}
      message={t('descendants.empty.message', { name: formatPersonName(focusPerson) })}
      action={
        link && {
          label: t('descendants.empty.action', { name: formatShortName(link.parent) }),
          onPress: () => actions.recenterChart(link.parent),
        }
      }
    />
  );
}
