import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { CardSegment } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { RequireFile } from '@/components/file/RequireFile';
import { ListHeading } from '@/components/ListHeading';
import { ListRow } from '@/components/ListRow';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { TaskResult } from '@/components/TaskResult';
import type { PlaceLocations } from '@/domain/analysis/locations/PlaceLocations';
import type { FamilyTree } from '@/domain/model/FamilyTree';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { usePlaceLocations } from '@/hooks/usePlaceLocations';
import { formatNumber, joinDetails } from '@/i18n/format/formatText';

export function UnplacedPlacesScreen(): ReactNode {
  const { t } = useTranslation('placeLocation');
  return (
    <Screen title={t('unplaced.title')}>
      <RequireFile>{({ tree }) => <UnplacedPlaces tree={tree} />}</RequireFile>
    </Screen>
  );
}

function UnplacedPlaces({ tree }: { readonly tree: FamilyTree }): ReactNode {
  const { t } = useTranslation('placeLocation');
  const navigation = useAppNavigation();
  return (
    <TaskResult state={usePlaceLocations(tree)} progressLabel={t('preparing')}>
      {(locations) =>
        locations.unplacedPlaces.length > 0 ? (
          <UnplacedList locations={locations} />
        ) : (
          <EmptyState
            icon="checkmark-circle-outline"
            title={t('unplaced.emptyTitle')}
            message={t('unplaced.emptyMessage')}
            action={{
              label: t('unplaced.emptyAction'),
              onPress: () => navigation.replace('Places'),
            }}
          />
        )
      }
    </TaskResult>
  );
}

function UnplacedList({ locations }: { readonly locations: PlaceLocations }): ReactNode {
  const { t } = useTranslation(['placeLocation', 'places', 'common']);
  const navigation = useAppNavigation();
  const places = locations.unplacedPlaces;
  return (
    <PagedList
      data={places}
      // A correction removes its row, and the list stays where the user was working.
      resetKey={locations.gazetteer}
      header={
        <>
          <AppText style={styles.explanation}>{t('unplaced.explanation')}</AppText>
          <ListHeading
            title={t('places:placeCount', { count: places.length })}
            detail={t('places:views.events')}
          />
        </>
      }
      renderItem={({ item: place, index }) => {
        const isRemoved = locations.getChoice(place).kind === 'removed';
        const subtitle = joinDetails([
          place.parent?.fullName,
          isRemoved ? t('unplaced.removed') : null,
        ]);
        const count = place.events.length;
        return (
          <CardSegment isFirst={index === 0} isLast={index === places.length - 1}>
            <ListRow
              title={place.name}
              subtitle={subtitle}
              trailing={<AppText variant="caption">{formatNumber(count)}</AppText>}
              aria-label={joinDetails([place.name, subtitle, t('common:eventCount', { count })])}
              onPress={() => navigation.push('PlaceLocation', { placeName: place.fullName })}
            />
          </CardSegment>
        );
      }}
    />
  );
}

const styles = StyleSheet.create({
  explanation: { paddingBottom: 12 },
});
