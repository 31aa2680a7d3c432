import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { RequireFile } from '@/components/file/RequireFile';
import { Screen } from '@/components/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';
import { TaskResult } from '@/components/TaskResult';
import { findPlace, placeIndex, type Place } from '@/domain/analysis/places/placeIndex';
import type { FamilyTree } from '@/domain/model/FamilyTree';
import { splitPlaceParts } from '@/domain/text/placeNames';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useTreeIndex } from '@/hooks/useTreeIndex';
import type { RootScreenProps, RootStackParamList } from '@/navigation/routes';
import { SCREEN_MARGIN } from '@/theme/metrics';

import { ParentPlaceLink } from './ParentPlaceLink';
import { PlaceEventsView } from './PlaceEventsView';
import { PlaceList } from './PlaceLists';

type PlaceView = 'events' | 'people' | 'places';

export function PlaceScreen({ route }: RootScreenProps<'Place'>): ReactNode {
  return (
    <Screen title={splitPlaceParts(route.params.name)[0]}>
      <RequireFile>{({ tree }) => <PlaceDetails tree={tree} {...route.params} />}</RequireFile>
    </Screen>
  );
}

type PlaceDetailsProps = RootStackParamList['Place'] & { readonly tree: FamilyTree };

function PlaceDetails({ tree, name, initialView }: PlaceDetailsProps): ReactNode {
  const { t } = useTranslation('places');
  const navigation = useAppNavigation();
  const state = useTreeIndex(placeIndex, tree);
  const [view, setView] = useState<PlaceView>(initialView ?? 'events');

  function renderPlace(place: Place | null): ReactNode {
    if (!place) {
      return (
        <EmptyState
          icon="location-outline"
          title={t('notFound.title')}
          message={t('notFound.message')}
          action={{ label: t('notFound.action'), onPress: () => navigation.replace('Places') }}
        />
      );
    }
    const views: PlaceView[] =
      place.children.length > 0 ? ['events', 'people', 'places'] : ['events', 'people'];
    return (
      <>
        {place.parent && <ParentPlaceLink parent={place.parent} />}
        <SegmentedControl
          options={views.map((value) => ({ value, label: t(`views.${value}`) }))}
          value={view}
          onChange={setView}
          style={styles.viewControl}
        />
        {view === 'places' ? (
          <PlaceList places={place.children} />
        ) : (
          <PlaceEventsView tree={tree} place={place} view={view} />
        )}
      </>
    );
  }

  return (
    <TaskResult state={state} progressLabel={t('preparing')}>
      {(index) => renderPlace(findPlace(index, name))}
    </TaskResult>
  );
}

const styles = StyleSheet.create({
  viewControl: { marginHorizontal: SCREEN_MARGIN, marginTop: 4, marginBottom: 6 },
});
