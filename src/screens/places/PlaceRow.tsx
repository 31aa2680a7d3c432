import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { ListRow, type ListRowProps } from '@/components/ListRow';
import type { Place } from '@/domain/analysis/places/placeIndex';
import type { PersonScope } from '@/domain/analysis/scope/PersonScope';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { formatNumber, joinDetails } from '@/i18n/format/formatText';

interface PlaceRowProps extends Partial<ListRowProps> {
  readonly place: Place;
  /** The scope to which `place` is narrowed. The screen that it opens keeps it. */
  readonly scope?: PersonScope;
}

/** Opens `place` and shows its event count. `subtitle` defaults to the places within it. */
export function PlaceRow({ place, scope, ...rowProps }: PlaceRowProps): ReactNode {
  const { t } = useTranslation(['places', 'common']);
  const navigation = useAppNavigation();
  const { name, fullName, children, totalEventCount } = place;
  const largestChildName = children[0]?.name;
  const childSummary =
    children.length > 1
      ? t('andMore', { name: largestChildName, count: children.length - 1 })
      : largestChildName;
  // Voice control needs the label to contain the visible text.
  const description =
    rowProps.subtitle === undefined ? joinDetails([name, childSummary]) : fullName;
  return (
    <ListRow
      title={name}
      subtitle={childSummary}
      trailing={<AppText variant="caption">{formatNumber(totalEventCount)}</AppText>}
      aria-label={joinDetails([description, t('common:eventCount', { count: totalEventCount })])}
      onPress={() => navigation.push('Place', { name: fullName, scope })}
      {...rowProps}
    />
  );
}
