import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import type { Place } from '@/domain/analysis/places/placeIndex';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { MAX_CONTROL_FONT_SCALE, MIN_TOUCH_TARGET_SIZE, SCREEN_MARGIN } from '@/theme/metrics';

export function ParentPlaceLink({ parent }: { readonly parent: Place }): ReactNode {
  const { t } = useTranslation('places');
  const navigation = useAppNavigation();
  const name = parent.fullName;
  return (
    <Touchable onPress={() => navigation.push('Place', { name })} style={styles.link}>
      <Icon name="location-outline" size={18} />
      <AppText
        variant="label"
        color="primary"
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        style={styles.text}
      >
        {t('openParent', { name })}
      </AppText>
      <Icon name="chevron-forward" size={16} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: MIN_TOUCH_TARGET_SIZE,
    marginTop: -6,
    paddingHorizontal: SCREEN_MARGIN,
  },
  text: { flexShrink: 1 },
});
