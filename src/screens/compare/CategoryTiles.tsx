import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { RadioCard } from '@/components/RadioCard';
import type { TreeChanges } from '@/domain/analysis/changes/listChanges';
import { formatNumber } from '@/i18n/format/formatText';
import { MAX_CONTROL_FONT_SCALE } from '@/theme/metrics';

export const CHANGE_CATEGORIES = ['changed', 'added', 'removed'] as const;

type ChangeCategory = (typeof CHANGE_CATEGORIES)[number];

interface CategoryTilesProps {
  readonly changes: TreeChanges;
  readonly selectedCategory: ChangeCategory;
  readonly onSelect: (category: ChangeCategory) => void;
}

/** The number of people in each category. A tile selects its list. */
export function CategoryTiles({
  changes,
  selectedCategory,
  onSelect,
}: CategoryTilesProps): ReactNode {
  const { t } = useTranslation('changes');

  return (
    <View role="radiogroup" style={styles.tiles}>
      {CHANGE_CATEGORIES.map((category) => {
        const isSelected = category === selectedCategory;
        const count = changes[category].length;

        return (
          <RadioCard
            key={category}
            isSelected={isSelected}
            onPress={() => onSelect(category)}
            style={styles.tile}
          >
            <AppText variant="title" color={isSelected ? 'primary' : 'onSurface'}>
              {formatNumber(count)}
            </AppText>
            <AppText
              variant="caption"
              color={isSelected ? 'primary' : 'caption'}
              maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
            >
              {t(`categories.${category}`, { count })}
            </AppText>
          </RadioCard>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  tile: {
    alignItems: 'center',
    minWidth: '31%',
    paddingHorizontal: 4,
    paddingVertical: 10,
  },
});
