import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import type { PlaceOverview } from '@/domain/analysis/places/loadPlaceOverview';
import type { Place } from '@/domain/analysis/places/placeIndex';
import type { PersonScope } from '@/domain/analysis/scope/PersonScope';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { DETAIL_SEPARATOR, joinDetails } from '@/i18n/format/formatText';
import { formatYearRange } from '@/i18n/format/formatYearRange';
import { MAX_CONTROL_FONT_SCALE, MIN_TOUCH_TARGET_SIZE, SCREEN_MARGIN } from '@/theme/metrics';

interface PlaceHeaderProps {
  readonly place: Place;
  readonly scope: PersonScope;
  /** Null while it loads. */
  readonly overview: PlaceOverview | null;
  /** False when the app bar shows the name. */
  readonly hasTitle: boolean;
}

/** The name of a place, above a line of figures that opens the place around it. */
export function PlaceHeader({ place, scope, overview, hasTitle }: PlaceHeaderProps): ReactNode {
  const { t } = useTranslation('places');
  const navigation = useAppNavigation();
  const parentName = place.parent?.fullName;
  const figures = joinDetails([
    overview && t(`memberCount.${scope.kind}`, { count: overview.people.length }),
    overview?.years && formatYearRange(overview.years),
  ]);
  const subtitle = (
    <AppText color="caption" numberOfLines={3} maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
      {parentName && (
        <AppText color="primary" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
          {parentName}
        </AppText>
      )}
      {parentName && figures && DETAIL_SEPARATOR}
      {figures}
    </AppText>
  );
  return (
    <>
      {hasTitle && (
        <AppText
          variant="title"
          role="heading"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          style={styles.title}
        >
          {place.name}
        </AppText>
      )}
      {parentName ? (
        <Touchable
          aria-label={joinDetails([t('openParent', { name: parentName }), figures])}
          onPress={() => navigation.push('Place', { name: parentName, scope })}
          style={styles.subtitle}
        >
          {subtitle}
        </Touchable>
      ) : (
        <View style={styles.subtitle}>{subtitle}</View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: SCREEN_MARGIN, fontSize: 30, lineHeight: 38 },
  // The touch target reaches into the blank space above and below the line.
  subtitle: {
    justifyContent: 'center',
    minHeight: MIN_TOUCH_TARGET_SIZE,
    marginTop: -12,
    marginBottom: -6,
    paddingVertical: 12,
    paddingHorizontal: SCREEN_MARGIN,
  },
});
