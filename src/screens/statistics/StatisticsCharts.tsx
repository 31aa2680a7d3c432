import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { AppButton } from '@/components/AppButton';
import type { Place } from '@/domain/analysis/places/placeIndex';
import type { PersonScope } from '@/domain/analysis/scope/PersonScope';
import type { CenturyBirths, RankedItem } from '@/domain/analysis/statistics/statisticsIndex';
import type { NameGroup } from '@/domain/analysis/surnames/surnameIndex';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { formatDecadeOrCentury } from '@/i18n/format/formatYearRange';
import { CARD_PADDING, MAX_CONTENT_WIDTH, SCREEN_MARGIN } from '@/theme/metrics';

import { BarChart } from './BarChart';
import { ColumnChart } from './ColumnChart';

const MIN_COLUMN_WIDTH = 48;
/** A few ancient births would otherwise push the other charts off the screen. */
const INITIAL_CENTURY_COUNT = 8;

/** Draws columns while their labels fit side by side, and one row for each century otherwise. */
export function CenturyChart({
  centuries,
}: {
  readonly centuries: readonly CenturyBirths[];
}): ReactNode {
  const { t } = useTranslation('statistics');
  const { width, fontScale } = useWindowDimensions();
  const [hiddenCount, setHiddenCount] = useState(
    Math.max(centuries.length - INITIAL_CENTURY_COUNT, 0),
  );
  const visibleCenturies = centuries.slice(hiddenCount);
  const bars = visibleCenturies.map((century) => {
    const label = formatDecadeOrCentury(century);
    const count = century.birthCount;
    return { label, value: count, accessibilityLabel: t('centuries.bar', { label, count }) };
  });
  const chartWidth = Math.min(width, MAX_CONTENT_WIDTH) - 2 * (SCREEN_MARGIN + CARD_PADDING);
  const hasBceLabel = visibleCenturies.some((century) => century.startYear < 0);
  const fitsColumns = !hasBceLabel && bars.length * MIN_COLUMN_WIDTH * fontScale <= chartWidth;
  return (
    <>
      {fitsColumns ? (
        <ColumnChart bars={bars} color="birth" />
      ) : (
        <BarChart bars={bars} color="birth" labelWidth="30%" />
      )}
      {hiddenCount > 0 && (
        <AppButton
          mode="text"
          label={t('centuries.showEarlier', { count: hiddenCount })}
          onPress={() => setHiddenCount(0)}
        />
      )}
    </>
  );
}

interface SurnameChartProps {
  readonly surnames: readonly RankedItem<NameGroup>[];
  readonly scope: PersonScope;
}

export function SurnameChart({ surnames, scope }: SurnameChartProps): ReactNode {
  const { t } = useTranslation('statistics');
  const navigation = useAppNavigation();
  const bars = surnames.map(({ item: { name }, count }) => ({
    label: name,
    value: count,
    accessibilityLabel: t('surnames.bar', { label: name, count }),
    onPress: () => navigation.push('Surname', { surname: name, scope }),
  }));
  return <BarChart bars={bars} color="gold" labelWidth="34%" />;
}

interface PlaceChartProps {
  readonly places: readonly RankedItem<Place>[];
  readonly scope: PersonScope;
}

export function PlaceChart({ places, scope }: PlaceChartProps): ReactNode {
  const { t } = useTranslation('statistics');
  const navigation = useAppNavigation();
  const bars = places.map(({ item: { name, fullName }, count }) => ({
    label: name,
    detail: fullName.slice(name.length),
    value: count,
    accessibilityLabel: t('places.bar', { label: fullName, count }),
    onPress: () => navigation.push('Place', { name: fullName, scope }),
  }));
  return <BarChart bars={bars} color="category5" labelWidth="100%" />;
}
