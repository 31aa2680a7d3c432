import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { RowGroup } from '@/components/Card';
import { MenuRow } from '@/components/MenuRow';
import type { PlaceLocations } from '@/domain/analysis/locations/PlaceLocations';
import type { Place } from '@/domain/analysis/places/placeIndex';
import { useDoubleTapGuard } from '@/hooks/useDoubleTapGuard';
import { useStores } from '@/stores/StoresContext';

interface LocationCardProps {
  readonly place: Place;
  readonly locations: PlaceLocations;
}

/** Says where `place` is pinned and why, with the actions that remove or reset the pin. */
export function LocationCard({ place, locations }: LocationCardProps): ReactNode {
  const { t } = useTranslation('placeLocation');
  const { savePlaceChoice } = useStores().placeChoices.getState();
  const acceptTap = useDoubleTapGuard();
  const location = locations.getPlaceLocation(place);
  const choice = locations.getChoice(place);
  const automaticStatus = location?.precision ?? 'unknown';
  const status = ({ town: 'chosen', removed: 'removed', automatic: automaticStatus } as const)[
    choice.kind
  ];
  const explanation = status === 'unknown' ? t('unknownExplanation') : null;

  function changePin(kind: 'removed' | 'automatic'): void {
    if (acceptTap()) void savePlaceChoice(place.key, { kind });
  }

  return (
    <View style={styles.content}>
      <View>
        <AppText variant="title" role="heading">
          {place.name}
        </AppText>
        {place.parent && <AppText color="caption">{place.parent.fullName}</AppText>}
      </View>
      <RowGroup>
        <MenuRow
          icon={location ? 'location' : 'help-circle-outline'}
          title={t(`status.${status}`)}
          subtitle={
            location
              ? (locations.getLocationName(place) ?? t('coordinates', { ...location }))
              : explanation
          }
          aria-live="polite"
        />
        {location && (
          <MenuRow
            icon="close-circle-outline"
            iconColor="error"
            title={t('removePin')}
            titleColor="error"
            hasChevron={false}
            onPress={() => changePin('removed')}
          />
        )}
        {locations.hasOwnChoice(place) && (
          <MenuRow
            icon="arrow-undo-outline"
            title={t('reset')}
            hasChevron={false}
            onPress={() => changePin('automatic')}
          />
        )}
      </RowGroup>
      <AppText variant="caption">{t('hint')}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: 12, paddingTop: 8, paddingBottom: 12 },
});
