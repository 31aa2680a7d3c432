import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NoFileState } from '@/components/file/RequireFile';
import { Screen } from '@/components/Screen';
import { TaskResult } from '@/components/TaskResult';
import { findPlace, placeIndex } from '@/domain/analysis/places/placeIndex';
import type { FamilyTree } from '@/domain/model/FamilyTree';
import { useTreeIndex } from '@/hooks/useTreeIndex';
import type { RootScreenProps, RootStackParamList } from '@/navigation/routes';
import { useOpenFileStore } from '@/stores/StoresContext';

import { PlaceDetails } from './PlaceDetails';
import { PlaceNotFoundState } from './PlaceNotFoundState';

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
        {() => <PlaceNotFoundState />}
      </TaskResult>
    </Screen>
  );
}
