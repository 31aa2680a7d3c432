import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { RequireFile } from '@/components/file/RequireFile';
import { IconButton } from '@/components/IconButton';
import { useMapAssets } from '@/components/map/useMapAssets';
import { Screen } from '@/components/Screen';
import { TaskResult } from '@/components/TaskResult';
import type { FamilyTree } from '@/domain/model/FamilyTree';
import { useAppNavigation, useOpenTab } from '@/hooks/useAppNavigation';
import type { RootScreenProps, RootStackParamList } from '@/navigation/routes';

import { FamilyMap } from './FamilyMap';

export function MapScreen({ route }: RootScreenProps<'Map'>): ReactNode {
  const { t } = useTranslation('map');
  const [isList, setIsList] = useState(false);
  return (
    <Screen
      isFullWidth
      title={t('title')}
      actions={
        <IconButton
          icon={isList ? 'map-outline' : 'list-outline'}
          label={t(isList ? 'showMap' : 'showList')}
          onPress={() => setIsList(!isList)}
        />
      }
    >
      <RequireFile>
        {({ tree }) => <LocatedMap tree={tree} params={route.params} isList={isList} />}
      </RequireFile>
    </Screen>
  );
}

interface LocatedMapProps {
  readonly tree: FamilyTree;
  readonly params: RootStackParamList['Map'];
  readonly isList: boolean;
}

function LocatedMap({ tree, params, isList }: LocatedMapProps): ReactNode {
  const { t } = useTranslation('map');
  const state = useMapAssets(tree);
  return (
    <TaskResult state={state} progressLabel={t('locating')}>
      {(assets) =>
        assets.locations.locatedPlaces.length > 0 ? (
          <FamilyMap
            tree={tree}
            assets={assets}
            isList={isList}
            initialScope={params?.scope}
            initialPoints={params?.points}
          />
        ) : (
          <NoLocationsState hasPlaces={assets.locations.unplacedPlaces.length > 0} />
        )
      }
    </TaskResult>
  );
}

function NoLocationsState({ hasPlaces }: { readonly hasPlaces: boolean }): ReactNode {
  const { t } = useTranslation('map');
  const navigation = useAppNavigation();
  const openTab = useOpenTab();
  const key = hasPlaces ? 'noLocations' : 'noPlaces';
  return (
    <EmptyState
      icon="map-outline"
      title={t(`${key}.title`)}
      message={t(`${key}.message`)}
      action={{
        label: t(`${key}.action`),
        onPress: () => (hasPlaces ? navigation.navigate('UnplacedPlaces') : openTab('People')),
      }}
    />
  );
}
