import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ChipRow } from '@/components/ChipRow';
import { FilterChip } from '@/components/FilterChip';
import { IconButton } from '@/components/IconButton';
import { BookmarkedChip } from '@/components/people/BookmarkedChip';
import { SearchField } from '@/components/SearchField';
import { SegmentedControl } from '@/components/SegmentedControl';
import { useIsLandscape } from '@/hooks/useIsLandscape';

import type { SearchOptions } from './usePeopleSearch';

const VIEWS = ['all', 'surnames'] as const;

/** In landscape, the field and the filters share one line if they have these widths. */
const MIN_FIELD_WIDTH = 220;
const MIN_FILTERS_WIDTH = 430;
/** Below this window width, in units of the font scale, the title and the labelled chip do not fit. */
const MIN_WIDTH_FOR_BROADER_LABEL = 375;

interface SearchControlsProps {
  readonly options: SearchOptions;
  readonly scopeChip: ReactNode;
  readonly onChange: (changes: Partial<SearchOptions>) => void;
}

/** A memoized control receives only its own options, so that a keystroke does not render it. */
type OptionControlProps<Name extends keyof SearchOptions> = Pick<SearchOptions, Name> &
  Pick<SearchControlsProps, 'onChange'>;

/** Memoized, so that the start and the end of a search do not render the field again. */
export const SearchControls = memo(function SearchControls({
  options,
  scopeChip,
  onChange,
}: SearchControlsProps): ReactNode {
  const { t } = useTranslation('people');
  const isLandscape = useIsLandscape();
  const { view, isBroad, isBookmarkedOnly } = options;
  return (
    <View style={styles.controls}>
      <View style={isLandscape ? styles.inlineField : styles.field}>
        <SearchField
          placeholder={t(isBroad ? 'broader.placeholder' : 'searchPlaceholder')}
          value={options.query}
          onChangeText={(query) => onChange({ query })}
        />
      </View>
      <View style={styles.filters}>
        <SearchFilters
          view={view}
          isBookmarkedOnly={isBookmarkedOnly}
          scopeChip={scopeChip}
          onChange={onChange}
        />
      </View>
    </View>
  );
});

const SearchFilters = memo(function SearchFilters({
  view,
  isBookmarkedOnly,
  scopeChip,
  onChange,
}: OptionControlProps<'view' | 'isBookmarkedOnly'> &
  Pick<SearchControlsProps, 'scopeChip'>): ReactNode {
  const { t } = useTranslation('people');
  return (
    <ChipRow>
      <SegmentedControl
        options={VIEWS.map((value) => ({ value, label: t(`views.${value}`) }))}
        value={view}
        onChange={(newView) => onChange({ view: newView })}
        isInline
      />
      {scopeChip}
      <BookmarkedChip
        isSelected={isBookmarkedOnly}
        onChange={(isSelected) => onChange({ isBookmarkedOnly: isSelected })}
      />
    </ChipRow>
  );
});

export const BroaderSearchChip = memo(function BroaderSearchChip({
  isBroad,
  onChange,
}: OptionControlProps<'isBroad'>): ReactNode {
  const { t } = useTranslation('people');
  const { width, fontScale } = useWindowDimensions();
  const toggleProps = {
    label: t('broader.chip'),
    icon: isBroad ? 'telescope' : 'telescope-outline',
    isSelected: isBroad,
    onPress: () => onChange({ isBroad: !isBroad }),
  } as const;
  if (width / fontScale < MIN_WIDTH_FOR_BROADER_LABEL) return <IconButton {...toggleProps} />;
  return (
    <View style={styles.broaderChip}>
      <FilterChip {...toggleProps} />
    </View>
  );
});

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    rowGap: 6,
    marginBottom: 2,
  },
  field: { width: '100%' },
  inlineField: { flexBasis: MIN_FIELD_WIDTH, flexGrow: 2, flexShrink: 1 },
  filters: { flexBasis: MIN_FILTERS_WIDTH, flexGrow: 1, flexShrink: 1 },
  broaderChip: { paddingVertical: 6 },
});
