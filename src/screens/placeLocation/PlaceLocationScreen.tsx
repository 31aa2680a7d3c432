import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RequireFile } from '@/components/file/RequireFile';
import { Screen } from '@/components/Screen';
import { TaskResult } from '@/components/TaskResult';
import type { FamilyTree } from '@/domain/model/FamilyTree';
import { usePlaceLocations } from '@/hooks/usePlaceLocations';
import type { RootScreenProps } from '@/navigation/routes';

import { TownPicker } from './TownPicker';
import { PlaceNotFoundState } from '../places/PlaceNotFoundState';

export function PlaceLocationScreen({ route }: RootScreenProps<'PlaceLocation'>): ReactNode {
  const { t } = useTranslation('placeLocation');
  return (
    <Screen title={t('title')}>
      <RequireFile>{({ tree }) => <PlaceLookup tree={tree} {...route.params} />}</RequireFile>
    </Screen>
  );
}

interface PlaceLookupProps {
  readonly tree: FamilyTree;
  readonly placeName: string;
}

function PlaceLookup({ tree, placeName }: PlaceLookupProps): ReactNode {
  const { t } = useTranslation('placeLocation');
  return (
    <TaskResult state={usePlaceLocations(tree)} progressLabel={t('preparing')}>
      {(locations) => {
        const place = locations.findPlaceByName(placeName);
        return place ? <TownPicker place={place} locations={locations} /> : <PlaceNotFoundState />;
      }}
    </TaskResult>
  );
}
