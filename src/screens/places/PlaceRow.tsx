import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { ListRow, type ListRowProps } from '@/components/ListRow';
import type { Place } from '@/domain/analysis/places/placeIndex';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { formatNumber, joinDetails } from '@/i18n/format/formatText';

const MAX_NAMED_CHILD_COUNT = 3;

interface PlaceRowProps extends Partial<
  Pick<ListRowProps, 'title' | 'subtitle' | 'leading' | 'style'>
> {
  readonly place: Place;
}

/** Opens `place` and shows its event count. `subtitle` defaults to the largest places within it. */
export function PlaceRow({ place, ...rowProps }: PlaceRowProps): ReactNode {
  const { t } = useTranslation(['places', 'common']);
  const navigation = useAppNavigation();
  const { name, fullName, children, totalEventCount } = place;
  const childNames = children.slice(0, MAX_NAMED_CHILD_COUNT).map((child) => child.name);
  const otherCount = children.length - childNames.length;
  return (
    <ListRow
      title={name}
      subtitle={joinDetails([
        ...childNames,
        otherCount > 0 ? t('more', { count: otherCount }) : null,
      ])}
      trailing={<AppText variant="caption">{formatNumber(totalEventCount)}</AppText>}
      aria-label={joinDetails([fullName, t('common:eventCount', { count: totalEventCount })])}
      onPress={() => navigation.push('Place', { name: fullName })}
      {...rowProps}
    />
  );
}
