import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Touchable } from '@/components/Touchable';
import { ALL_YEARS, type MapData } from '@/domain/analysis/map/loadMapData';
import type { MapPeriod } from '@/domain/analysis/map/loadMapPeriod';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useIsLandscape } from '@/hooks/useIsLandscape';
import { joinDetails } from '@/i18n/format/formatText';
import { FLOATING_SHADOW, MAX_CONTROL_FONT_SCALE, SCREEN_MARGIN } from '@/theme/metrics';
import { usePalette } from '@/theme/themes';

import { formatMapYears } from './formatMapYears';
import { usePlayback } from './usePlayback';
import { YearSlider } from './YearSlider';

export const PANEL_RADIUS = 24;

interface YearPanelProps {
  readonly data: MapData;
  readonly period: MapPeriod;
  readonly endYear: number;
  readonly isLoading: boolean;
  readonly unplacedCount: number;
  /** Must be stable. The last bin gives `ALL_YEARS`, which includes the undated events. */
  readonly onChange: (endYear: number) => void;
}

export function YearPanel({
  data,
  period,
  endYear,
  isLoading,
  unplacedCount,
  onChange,
}: YearPanelProps): ReactNode {
  const { t } = useTranslation('map');
  const palette = usePalette();
  const navigation = useAppNavigation();
  const isLandscape = useIsLandscape();
  const bottomInset = useSafeAreaInsets().bottom;
  const { bins } = data;
  const lastIndex = bins.length - 1;
  const index = Math.min(bins.filter((bin) => bin.endYear < endYear).length, lastIndex);
  const selectIndex = useCallback(
    (newIndex: number) => onChange(bins.slice(0, -1)[newIndex]?.endYear ?? ALL_YEARS),
    [bins, onChange],
  );
  const { isPlaying, togglePlayback, stopPlayback } = usePlayback(
    index,
    lastIndex,
    isLoading,
    selectIndex,
  );

  const title = formatMapYears(data, endYear);
  const summary = joinDetails([
    t('summary', {
      count: period.personCount,
      places: t('summaryPlaceCount', { count: period.sites.length }),
    }),
    period.moves && t('moves.count', { count: period.moves.length }),
  ]);
  return (
    <View
      style={[
        styles.panel,
        isLandscape ? styles.sidePanel : styles.bottomPanel,
        {
          backgroundColor: palette.surface,
          borderColor: palette.floatingBorder,
          marginBottom: -bottomInset,
          paddingBottom: bottomInset,
        },
      ]}
    >
      <View style={styles.header}>
        <View style={styles.texts}>
          <AppText variant="heading" role="heading" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
            {title}
          </AppText>
          <AppText variant="caption" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
            {summary}
          </AppText>
        </View>
        {lastIndex > 0 && (
          <IconButton
            icon={isPlaying ? 'pause' : 'play'}
            color="onGold"
            label={t(isPlaying ? 'pause' : 'play')}
            onPress={togglePlayback}
            style={{ backgroundColor: palette.gold }}
          />
        )}
      </View>
      {lastIndex > 0 && (
        <YearSlider
          bins={bins}
          index={index}
          valueText={joinDetails([title, summary])}
          onSelect={(newIndex) => {
            stopPlayback();
            selectIndex(newIndex);
          }}
        />
      )}
      {unplacedCount > 0 ? (
        <Touchable onPress={() => navigation.navigate('UnplacedPlaces')} style={styles.unplacedRow}>
          <AppText
            variant="caption"
            maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
            style={styles.texts}
          >
            {t('unplacedCount', { count: unplacedCount })}
          </AppText>
          <Icon name="chevron-forward" color="caption" size={18} />
        </Touchable>
      ) : (
        <View style={styles.spacer} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { paddingTop: 16, boxShadow: FLOATING_SHADOW },
  bottomPanel: {
    borderTopWidth: 1,
    borderTopLeftRadius: PANEL_RADIUS,
    borderTopRightRadius: PANEL_RADIUS,
  },
  sidePanel: { justifyContent: 'center', width: 280, borderLeftWidth: 1 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingHorizontal: SCREEN_MARGIN },
  texts: { flex: 1 },
  unplacedRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 44,
    paddingHorizontal: SCREEN_MARGIN,
  },
  spacer: { height: 16 },
});
