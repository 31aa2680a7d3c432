import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { PeopleList } from '@/components/people/PeopleList';
import type { PlaceOverview } from '@/domain/analysis/places/loadPlaceOverview';
import type { PersonScope } from '@/domain/analysis/scope/PersonScope';
import type { FamilyTree } from '@/domain/model/FamilyTree';
import { useOpenPerson } from '@/hooks/useAppNavigation';

import { BurialsView } from './BurialsView';
import { PlaceEventsView } from './PlaceEventsView';
import { PlaceList } from './PlaceLists';
import { ToFindView } from '../toFind/ToFindView';

export const PLACE_VIEWS = ['people', 'events', 'burials', 'places', 'toFind'] as const;

export type PlaceView = (typeof PLACE_VIEWS)[number];

export interface PlaceViewProps {
  readonly tree: FamilyTree;
  readonly overview: PlaceOverview;
  readonly scope: PersonScope;
  readonly view: PlaceView;
}

interface PlaceViewContentProps extends PlaceViewProps {
  readonly onShowEvents: () => void;
}

/** What is below the tabs of a place that has at least one event. */
export function PlaceViewContent({
  tree,
  overview,
  scope,
  view,
  onShowEvents,
}: PlaceViewContentProps): ReactNode {
  const { t } = useTranslation(['places', 'common']);
  const openPerson = useOpenPerson();
  const { place, people } = overview;

  function renderEmptyState(name: 'noPeople' | 'noBurials' | 'noChildren'): ReactNode {
    return (
      <EmptyState
        icon={name === 'noPeople' ? 'people-outline' : 'location-outline'}
        title={t(`${name}.title`)}
        message={t(`${name}.message`)}
        action={{ label: t('showEvents'), onPress: onShowEvents }}
      />
    );
  }

  switch (view) {
    case 'people':
      if (people.length === 0) return renderEmptyState('noPeople');
      return (
        <View style={styles.people}>
          <PeopleList
            people={people}
            onSelect={openPerson}
            title={t('common:personCount', { count: people.length })}
          />
        </View>
      );
    case 'events':
      return <PlaceEventsView overview={overview} />;
    case 'burials':
      return <BurialsView tree={tree} place={place} emptyState={renderEmptyState('noBurials')} />;
    case 'places':
      if (place.children.length === 0) return renderEmptyState('noChildren');
      return <PlaceList places={place.children} scope={scope} />;
    case 'toFind':
      if (people.length === 0) return renderEmptyState('noPeople');
      return <ToFindView tree={tree} group={overview} />;
  }
}

const styles = StyleSheet.create({
  people: { flex: 1, paddingTop: 8 },
});
