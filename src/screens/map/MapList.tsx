import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { CardSegment } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { ListHeading } from '@/components/ListHeading';
import { ListRow } from '@/components/ListRow';
import { PagedList } from '@/components/PagedList';
import type { Move } from '@/domain/analysis/map/listMoves';
import type { MapSite } from '@/domain/analysis/map/loadMapData';
import type { MapPeriod } from '@/domain/analysis/map/loadMapPeriod';
import type { CountedSite } from '@/domain/analysis/map/selectSites';
import type { PersonScope } from '@/domain/analysis/scope/PersonScope';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { formatNumber } from '@/i18n/format/formatText';

import { SiteRow } from './SiteRow';

interface MapListProps {
  readonly period: MapPeriod;
  readonly scope: PersonScope;
}

/** What the map shows, as rows: its places, or its moves while they are turned on. */
export function MapList({ period: { sites, moves }, scope }: MapListProps): ReactNode {
  const { t } = useTranslation('map');
  const navigation = useAppNavigation();
  const rows: readonly (CountedSite | Move)[] = moves ?? sites;
  const openSite = ({ place }: MapSite): void =>
    navigation.push('Place', { name: place.fullName, scope });
  return (
    <PagedList
      data={rows}
      header={
        <ListHeading
          title={t(moves ? 'moves.title' : 'places')}
          detail={formatNumber(rows.length)}
        />
      }
      footer={moves?.length === 0 && <AppText>{t('moves.none')}</AppText>}
      renderItem={({ item, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === rows.length - 1}>
          {'origin' in item ? (
            <ListRow
              leading={<IconTile icon="trending-up-outline" />}
              title={t('moves.route', {
                origin: item.origin.place.name,
                destination: item.destination.place.name,
              })}
              subtitle={t('moves.children', {
                count: item.childCount,
                destination: item.destination.place.fullName,
                origin: item.origin.place.fullName,
              })}
              onPress={() => openSite(item.destination)}
            />
          ) : (
            <SiteRow site={item} onPress={() => openSite(item)} />
          )}
        </CardSegment>
      )}
    />
  );
}
