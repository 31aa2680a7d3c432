import { useDeferredValue, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Divider } from '@/components/Divider';
import { EncodingNotice } from '@/components/file/EncodingNotice';
import { NoFileState } from '@/components/file/RequireFile';
import { MediaImportStatus } from '@/components/photos/MediaImportStatus';
import { TabScreen } from '@/components/TabScreen';
import { useFocusStore, useOpenFileStore } from '@/stores/StoresContext';

import { PrintTreeOverlay } from './print/PrintTreeOverlay';
import { ViewSheet } from './sheet/ViewSheet';
import { TreeActions } from './TreeActions';
import type { TreeViewProps } from './TreeView';
import { TREE_VIEWS } from './treeViews';
import { useFocusActions } from './useFocusActions';
import { useTreeOptions } from './useTreeOptions';

const MIN_FILE_COUNT_FOR_PROGRESS = 50;

export function TreeScreen(): ReactNode {
  const { t } = useTranslation('tree');
  const openFile = useOpenFileStore((state) => state.openFile);
  const focusPerson = useFocusStore((state) => state.focusPerson);
  if (!openFile || !focusPerson) {
    return (
      <TabScreen title={t('title')}>
        <NoFileState />
      </TabScreen>
    );
  }
  return <OpenTreeScreen key={openFile.openId} tree={openFile.tree} focusPerson={focusPerson} />;
}

function OpenTreeScreen({
  tree,
  focusPerson,
}: Pick<TreeViewProps, 'tree' | 'focusPerson'>): ReactNode {
  const { t } = useTranslation('tree');
  const actions = useFocusActions();
  // Another view renders in time slices, while the previous one stays on the screen.
  const options = useDeferredValue(useTreeOptions());
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const { formatSubtitle, Content, Options, overlays } = TREE_VIEWS[options.treeView];
  const viewProps: TreeViewProps = { tree, focusPerson, options, actions };
  return (
    <TabScreen
      title={t(`views.${options.treeView}`)}
      subtitle={formatSubtitle(viewProps)}
      titleAction={{ label: t('views.change'), onPress: () => setIsSheetOpen(true) }}
      actions={
        <TreeActions overlays={{ ...overlays, print: PrintTreeOverlay }} viewProps={viewProps} />
      }
      isFullWidth
    >
      <EncodingNotice style={styles.notice} />
      <MediaImportStatus minFileCount={MIN_FILE_COUNT_FOR_PROGRESS} style={styles.notice} />
      <Divider />
      <Content {...viewProps} />
      {isSheetOpen && (
        <ViewSheet onDismiss={() => setIsSheetOpen(false)}>
          {Options && <Options {...viewProps} />}
        </ViewSheet>
      )}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: 12, marginBottom: 8 },
});
