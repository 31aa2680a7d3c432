import { useCallback, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { SearchField } from '@/components/SearchField';
import { TaskResult } from '@/components/TaskResult';
import type { PlaceLocations } from '@/domain/analysis/locations/PlaceLocations';
import {
  MAX_TOWN_RESULT_COUNT,
  searchTowns,
  suggestTowns,
  type TownResult,
} from '@/domain/analysis/locations/searchTowns';
import type { Place } from '@/domain/analysis/places/placeIndex';
import { shortenPlaceName } from '@/domain/text/shortenPlaceName';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDebouncedQuery } from '@/hooks/useDebouncedQuery';
import { useSearchTask } from '@/hooks/useSearchTask';
import { useSnackbar } from '@/hooks/useSnackbar';
import { useStores } from '@/stores/StoresContext';

import { LocationCard } from './LocationCard';
import { TownList } from './TownList';

interface TownPickerProps {
  readonly place: Place;
  readonly locations: PlaceLocations;
}

/** Shows the location of `place` above its namesakes, or the results of a search. */
export function TownPicker({ place, locations }: TownPickerProps): ReactNode {
  const { t } = useTranslation(['placeLocation', 'common']);
  const navigation = useAppNavigation();
  const showSnackbar = useSnackbar();
  const { placeChoices } = useStores();
  const { query, debouncedQuery, setQuery } = useDebouncedQuery();
  const { gazetteer } = locations;
  const suggestions = useMemo(() => {
    const location = locations.getPlaceLocation(place);
    // The middle of a country has no information about which of its towns is meant.
    const origin = location?.precision === 'country' ? null : location;
    return suggestTowns(gazetteer, place.fullName, origin);
  }, [gazetteer, locations, place]);

  /** `StorageNotices` reports a failed write. */
  async function chooseTown({ fullName, latitude, longitude }: TownResult): Promise<void> {
    // A second tap arrives while the screen closes.
    if (!navigation.isFocused()) return;
    const { records, savePlaceChoice } = placeChoices.getState();
    const previousChoice = records.get(place.key)?.choice ?? { kind: 'automatic' };
    navigation.goBack();
    const town = { fullName, latitude, longitude };
    if (!(await savePlaceChoice(place.key, { kind: 'town', town }))) return;
    showSnackbar({
      message: t('chosen', {
        place: place.name,
        town: shortenPlaceName(fullName),
      }),
      action: {
        label: t('common:actions.undo'),
        onPress: () => void savePlaceChoice(place.key, previousChoice),
      },
    });
  }

  return (
    <View style={styles.content}>
      <SearchField placeholder={t('searchPlaceholder')} value={query} onChangeText={setQuery} />
      {debouncedQuery.trim() === '' ? (
        <TownList
          towns={suggestions}
          title={t('suggestions')}
          header={<LocationCard place={place} locations={locations} />}
          onChoose={(town) => void chooseTown(town)}
        />
      ) : (
        <TownSearchResults
          gazetteer={gazetteer}
          query={debouncedQuery}
          onChoose={(town) => void chooseTown(town)}
          onClearQuery={() => setQuery('')}
        />
      )}
    </View>
  );
}

interface TownSearchResultsProps extends Pick<PlaceLocations, 'gazetteer'> {
  readonly query: string;
  readonly onChoose: (town: TownResult) => void;
  readonly onClearQuery: () => void;
}

function TownSearchResults({
  gazetteer,
  query,
  onChoose,
  onClearQuery,
}: TownSearchResultsProps): ReactNode {
  const { t } = useTranslation('placeLocation');
  const search = useSearchTask(
    useCallback(() => searchTowns(gazetteer, query), [gazetteer, query]),
  );
  return (
    <TaskResult state={search} progressLabel={t('searching')}>
      {(towns) =>
        towns.length > 0 ? (
          <TownList
            towns={towns}
            title={
              towns.length < MAX_TOWN_RESULT_COUNT
                ? t('townCount', { count: towns.length })
                : t('bestMatches')
            }
            onChoose={onChoose}
          />
        ) : (
          <EmptyState
            icon="search-outline"
            title={t('noTowns.title')}
            message={t('noTowns.message')}
            action={{ label: t('noTowns.action'), onPress: onClearQuery }}
          />
        )
      }
    </TaskResult>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: 8 },
});
