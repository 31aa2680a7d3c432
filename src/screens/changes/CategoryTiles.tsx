import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import type { VersionComparison } from '@/domain/analysis/changes/compareVersions';
import { formatNumber } from '@/i18n/format/formatText';
import { CARD_RADIUS, MAX_CONTROL_FONT_SCALE } from '@/theme/metrics';
import { usePalette } from '@/theme/themes';

export const CHANGE_CATEGORIES = ['changed', 'added', 'removed'] as const;

type ChangeCategory = (typeof CHANGE_CATEGORIES)[number];

interface CategoryTilesProps {
  readonly comparison: VersionComparison;
  readonly selectedCategory: ChangeCategory;
  readonly onSelect: (category: ChangeCategory) => void;
}

/** The number of people in each category. A tile selects its list. */
export function CategoryTiles({
  comparison,
  selectedCategory,
  onSelect,
}: CategoryTilesProps): ReactNode {
  const { t } = useTranslation('changes');
  const palette = usePalette();
  return (
    <View role="radiogroup" style={styles.tiles}>
      {CHANGE_CATEGORIES.map((category) => {
        const isSelected = category === selectedCategory;
        const colors = isSelected
          ? { backgroundColor: palette.primaryContainer, borderColor: palette.primary }
          : { backgroundColor: palette.surface, borderColor: palette.surfaceBorder };
        return (
          <Touchable
            key={category}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(category)}
            style={[styles.tile, colors]}
          >
            <AppText variant="title" color={isSelected ? 'primary' : 'onSurface'}>
              {formatNumber(comparison[category].length)}
            </AppText>
            <AppText
              variant="caption"
              color={isSelected ? 'primary' : 'caption'}
              maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
            >
              {t(category)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    minWidth: '31%',
    borderRadius: CARD_RADIUS,
    borderWidth: 1,
    paddingHorizontal: 4,
    paddingVertical: 10,
  },
});
