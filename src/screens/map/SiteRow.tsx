import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { isApproximate } from '@/domain/analysis/locations/PlaceLocation';
import type { CountedSite } from '@/domain/analysis/map/selectSites';
import { joinDetails } from '@/i18n/format/formatText';

interface SiteRowProps {
  readonly site: CountedSite;
  readonly onPress: () => void;
}

export function SiteRow({
  site: { place, location, personCount },
  onPress,
}: SiteRowProps): ReactNode {
  const { t } = useTranslation(['map', 'common']);
  return (
    <ListRow
      leading={<IconTile icon={isApproximate(location) ? 'locate-outline' : 'location-outline'} />}
      title={place.name}
      subtitle={joinDetails([
        t('common:personCount', { count: personCount }),
        place.parent?.fullName,
        isApproximate(location) ? t('approximate') : null,
      ])}
      onPress={onPress}
    />
  );
}
