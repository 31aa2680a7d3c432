import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { RequireFile } from '@/components/file/RequireFile';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { TaskResult } from '@/components/TaskResult';
import { mediaIndex } from '@/domain/analysis/photos/mediaIndex';
import type { FamilyTree } from '@/domain/model/FamilyTree';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useTreeIndex } from '@/hooks/useTreeIndex';
import { useMediaStore } from '@/stores/StoresContext';

import { MediaBrowser } from './MediaBrowser';
import { MediaStatus } from './MediaStatus';
import { MediaSteps } from './MediaSteps';

/** The photos and documents of the whole tree. */
export function MediaScreen(): ReactNode {
  const { t } = useTranslation(['photos', 'common']);
  const hasMedia = useMediaStore(({ catalog }) => catalog.size > 0);
  const [isSearching, setIsSearching] = useState(false);
  const searchButton = hasMedia && (
    <IconButton
      icon={isSearching ? 'close' : 'search-outline'}
      label={isSearching ? t('search.close') : t('common:actions.search')}
      onPress={() => setIsSearching(!isSearching)}
    />
  );
  return (
    <Screen title={t('title')} actions={searchButton}>
      <RequireFile>
        {({ tree }) =>
          hasMedia ? (
            <MediaBrowser tree={tree} isSearching={isSearching} />
          ) : (
            <NoMediaState tree={tree} />
          )
        }
      </RequireFile>
    </Screen>
  );
}

function NoMediaState({ tree }: { readonly tree: FamilyTree }): ReactNode {
  const { t } = useTranslation('photos');
  const navigation = useAppNavigation();
  return (
    <TaskResult state={useTreeIndex(mediaIndex, tree)} progressLabel={t('reading')}>
      {({ items }) =>
        items.length > 0 ? (
          <ScreenScrollView>
            <MediaStatus />
            <MediaSteps />
          </ScreenScrollView>
        ) : (
          <EmptyState
            icon="images-outline"
            title={t('empty.title')}
            message={t('empty.message')}
            action={{ label: t('empty.action'), onPress: () => navigation.push('GedcomHelp') }}
          />
        )
      }
    </TaskResult>
  );
}
