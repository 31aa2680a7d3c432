import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { NoFileState } from '@/components/file/RequireFile';
import { Screen } from '@/components/Screen';
import { TaskResult } from '@/components/TaskResult';
import { findPlace, placeIndex } from '@/domain/analysis/places/placeIndex';
import type { FamilyTree } from '@/domain/model/FamilyTree';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useTreeIndex } from '@/hooks/useTreeIndex';
import type { RootScreenProps, RootStackParamList } from '@/navigation/routes';
import { useOpenFileStore } from '@/stores/StoresContext';

import { PlaceDetails } from './PlaceDetails';

export function PlaceScreen({ route }: RootScreenProps<'Place'>): ReactNode {
  const file = useOpenFileStore((state) => state.openFile);
  if (file) return <PlaceLookup key={file.openId} tree={file.tree} {...route.params} />;
  return (
    <Screen>
      <NoFileState />
    </Screen>
  );
}

type PlaceLookupProps = RootStackParamList['Place'] & { readonly tree: FamilyTree };

function PlaceLookup({ tree, name, initialView, scope }: PlaceLookupProps): ReactNode {
  const { t } = useTranslation('places');
  const navigation = useAppNavigation();
  const state = useTreeIndex(placeIndex, tree);
  const place = state.status === 'done' ? findPlace(state.result, name) : null;
  if (place) {
    return (
      <PlaceDetails tree={tree} place={place} initialView={initialView} initialScope={scope} />
    );
  }
  return (
    <Screen>
      <TaskResult state={state} progressLabel={t('preparing')}>
        {() => (
          <EmptyState
            icon="location-outline"
            title={t('notFound.title')}
            message={t('notFound.message')}
            action={{ label: t('notFound.action'), onPress: () => navigation.replace('Places') }}
          />
        )}
      </TaskResult>
    </Screen>
  );
}
