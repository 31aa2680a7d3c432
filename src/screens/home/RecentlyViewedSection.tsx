import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { PersonAvatar } from '@/components/people/PersonAvatar';
import { Section } from '@/components/Section';
import { Touchable } from '@/components/Touchable';
import { useOpenPerson } from '@/hooks/useAppNavigation';
import { useControlScale } from '@/hooks/useControlScale';
import { useRecentlyViewedPeople } from '@/hooks/useRecentlyViewedPeople';
import { formatLifeSpan } from '@/i18n/format/formatLifeSpan';
import { formatShortName } from '@/i18n/format/formatNames';
import { formatPersonName, joinDetails } from '@/i18n/format/formatText';
import { CARD_RADIUS, MAX_CONTROL_FONT_SCALE, SCREEN_MARGIN } from '@/theme/metrics';

const AVATAR_SIZE = 56;
const ITEM_WIDTH = 73;

export function RecentlyViewedSection(): ReactNode {
  const { t } = useTranslation('home');
  const people = useRecentlyViewedPeople();
  const openPerson = useOpenPerson();
  const width = ITEM_WIDTH * useControlScale();
  if (people.length === 0) return null;
  return (
    <Section title={t('recentlyViewed.title')}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.scrollView}
        contentContainerStyle={styles.content}
      >
        {people.map((person) => (
          <Touchable
            key={person.xref}
            aria-label={t('recentlyViewed.label', {
              person: joinDetails([formatPersonName(person), formatLifeSpan(person)]),
            })}
            onPress={() => openPerson(person)}
            style={[styles.item, { width }]}
          >
            <PersonAvatar person={person} size={AVATAR_SIZE} />
            <AppText
              variant="caption"
              color="onSurfaceVariant"
              align="center"
              numberOfLines={2}
              maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
            >
              {formatShortName(person)}
            </AppText>
          </Touchable>
        ))}
      </ScrollView>
    </Section>
  );
}

const styles = StyleSheet.create({
  scrollView: { marginHorizontal: -SCREEN_MARGIN },
  content: { paddingHorizontal: SCREEN_MARGIN - (ITEM_WIDTH - AVATAR_SIZE) / 2 },
  item: { alignItems: 'center', gap: 4, padding: 2, borderRadius: CARD_RADIUS },
});
