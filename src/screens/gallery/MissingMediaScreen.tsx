import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CardSegment, RowGroup } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { RequireFile } from '@/components/file/RequireFile';
import { MenuRow } from '@/components/MenuRow';
import { PagedList } from '@/components/PagedList';
import { MediaImportStatus } from '@/components/photos/MediaImportStatus';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { TaskResult } from '@/components/TaskResult';
import { findMediaUri, isRemotePath } from '@/domain/analysis/photos/mediaCatalog';
import { mediaIndex, type MediaItem } from '@/domain/analysis/photos/mediaIndex';
import type { FamilyTree } from '@/domain/model/FamilyTree';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useTreeIndex } from '@/hooks/useTreeIndex';
import { formatNumber } from '@/i18n/format/formatText';
import { useMediaStore } from '@/stores/StoresContext';

import { AddMediaButtons } from './AddMediaButtons';
import { MediaSteps } from './MediaSteps';
import { MissingRow } from './MissingRow';

export function MissingMediaScreen(): ReactNode {
  const { t } = useTranslation('photos');
  return (
    <Screen title={t('missing.title')}>
      <RequireFile>{({ tree }) => <MissingMedia tree={tree} />}</RequireFile>
    </Screen>
  );
}

function MissingMedia({ tree }: { readonly tree: FamilyTree }): ReactNode {
  const { t } = useTranslation('photos');
  return (
    <TaskResult state={useTreeIndex(mediaIndex, tree)} progressLabel={t('reading')}>
      {({ items }) => <MissingList items={items} />}
    </TaskResult>
  );
}

function MissingList({ items }: { readonly items: readonly MediaItem[] }): ReactNode {
  const { t } = useTranslation('photos');
  const navigation = useAppNavigation();
  const catalog = useMediaStore((state) => state.catalog);
  const isImporting = useMediaStore(({ activeImport }) => activeImport !== null);
  const [areStepsShown, setAreStepsShown] = useState(false);
  const groups = useMemo(() => {
    const absentItems = items.filter(({ filePath }) => findMediaUri(catalog, filePath) === null);
    const local = absentItems.filter(({ filePath }) => !isRemotePath(filePath));
    const remote = absentItems.filter(({ filePath }) => isRemotePath(filePath));
    return { local, remote, all: [...local, ...remote] };
  }, [items, catalog]);

  if (groups.all.length === 0) {
    return (
      <EmptyState
        icon="checkmark-circle-outline"
        iconColor="success"
        title={t('missing.none')}
        action={{ label: t('missing.noneAction'), onPress: () => navigation.goBack() }}
      />
    );
  }
  const header = (
    <View style={styles.header}>
      <MediaImportStatus />
      {!isImporting && groups.local.length > 0 && <AddMediaButtons />}
      {!isImporting && (
        <RowGroup>
          <MenuRow
            icon="help-circle-outline"
            title={t('missing.showSteps')}
            isExpanded={areStepsShown}
            onPress={() => setAreStepsShown(!areStepsShown)}
          />
        </RowGroup>
      )}
      {areStepsShown && <MediaSteps />}
    </View>
  );
  return (
    <PagedList
      data={groups.all}
      resetKey={items}
      header={header}
      renderItem={({ item }) => {
        const groupName = isRemotePath(item.filePath) ? 'remote' : 'local';
        const group = groups[groupName];
        return (
          <>
            {item === group[0] && (
              <View style={styles.groupTitle}>
                <Section title={t(`missing.${groupName}`)} detail={formatNumber(group.length)} />
              </View>
            )}
            <CardSegment isFirst={item === group[0]} isLast={item === group.at(-1)}>
              <MissingRow item={item} />
            </CardSegment>
          </>
        );
      }}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: 12, paddingTop: 4 },
  groupTitle: { paddingTop: 20, paddingBottom: 8 },
});
