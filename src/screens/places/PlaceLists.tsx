import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppButton } from '@/components/AppButton';
import { AppText } from '@/components/AppText';
import { CardSegment, RowGroup } from '@/components/Card';
import { HighlightedText } from '@/components/HighlightedText';
import { IconTile } from '@/components/IconTile';
import { ListHeading } from '@/components/ListHeading';
import { PagedList } from '@/components/PagedList';
import type { Place, PlaceIndex } from '@/domain/analysis/places/placeIndex';
import type { PersonScope } from '@/domain/analysis/scope/PersonScope';
import { useAppNavigation } from '@/hooks/useAppNavigation';

import { PlaceRow } from './PlaceRow';

const MAX_CHILD_ROW_COUNT = 4;
const PLACE_ICON = <IconTile icon="location-outline" />;

/** One card for each outermost place, with the largest places within it. */
export function PlaceHierarchy({ index }: { readonly index: PlaceIndex }): ReactNode {
  return (
    <PagedList
      data={index.topLevelPlaces}
      header={<PlaceListHeader placeCount={index.places.length} />}
      renderItem={({ item }) => <PlaceCard place={item} />}
    />
  );
}

interface PlaceListProps {
  readonly places: readonly Place[];
  /** The folded words of a search. Its results show their parent places instead of their child places. */
  readonly words?: readonly string[];
  /** See `PlaceRow`. */
  readonly scope?: PersonScope;
}

export function PlaceList({ places, words, scope }: PlaceListProps): ReactNode {
  return (
    <PagedList
      data={places}
      header={<PlaceListHeader placeCount={places.length} />}
      renderItem={({ item: place, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === places.length - 1}>
          {words ? (
            <PlaceRow
              place={place}
              leading={PLACE_ICON}
              title={<HighlightedText text={place.name} words={words} />}
              subtitle={
                place.parent && <HighlightedText text={place.parent.fullName} words={words} />
              }
            />
          ) : (
            <PlaceRow place={place} scope={scope} />
          )}
        </CardSegment>
      )}
    />
  );
}

function PlaceListHeader({ placeCount }: { readonly placeCount: number }): ReactNode {
  const { t } = useTranslation('places');
  return <ListHeading title={t('placeCount', { count: placeCount })} detail={t('views.events')} />;
}

function PlaceCard({ place }: { readonly place: Place }): ReactNode {
  const { t } = useTranslation('places');
  const navigation = useAppNavigation();
  const { children, fullName } = place;
  return (
    <RowGroup style={styles.card}>
      <PlaceRow
        place={place}
        leading={children.length > 0 ? <IconTile icon="map-outline" /> : PLACE_ICON}
        title={<AppText variant="heading">{place.name}</AppText>}
        subtitle={null}
      />
      {children.slice(0, MAX_CHILD_ROW_COUNT).map((child, index) => (
        <PlaceRow key={index} place={child} style={styles.childRow} />
      ))}
      {children.length > MAX_CHILD_ROW_COUNT && (
        <AppButton
          mode="text"
          label={t('showAll', { count: children.length })}
          accessibilityLabel={t('showAllWithin', { count: children.length, name: fullName })}
          onPress={() => navigation.push('Place', { name: fullName, initialView: 'places' })}
        />
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: 12 },
  childRow: { paddingLeft: 28 },
});
