import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { CONTROL_RADIUS, ControlSurface } from '@/components/canvas/ControlSurface';
import { Icon } from '@/components/Icon';
import { PersonAvatar } from '@/components/people/PersonAvatar';
import { Touchable } from '@/components/Touchable';
import type { Person } from '@/domain/model/records';
import { useOpenPerson } from '@/hooks/useAppNavigation';
import { useHomeRelationship } from '@/hooks/useHomeRelationship';
import { formatLifeSpan } from '@/i18n/format/formatLifeSpan';
import { formatPersonName } from '@/i18n/format/formatText';

/** In a narrower window, measured in units of the font scale, the name takes the avatar's space. */
const MIN_WIDTH_FOR_AVATAR = 360;
/** Two lines at this font scale fill the card. */
const MAX_FONT_SCALE = 1.2;
const LINE_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: MAX_FONT_SCALE };
/** Extends the 18-point link downward, because the name above it opens the details. */
const RELATIONSHIP_HIT_SLOP = { top: 2, bottom: 24, left: 8, right: 16 };

/** Opens the details of `person`, or their relationship path to the home person. */
export function FocusCard({ person }: { readonly person: Person }): ReactNode {
  const { t } = useTranslation('tree');
  const { width, fontScale } = useWindowDimensions();
  const openPerson = useOpenPerson();
  const relationship = useHomeRelationship(person);
  const name = formatPersonName(person);
  const lifeSpan = formatLifeSpan(person);
  return (
    <ControlSurface style={styles.card}>
      {/* Buttons must not nest, so this one is rendered behind the card's content. */}
      <Touchable
        aria-label={t('bar.openDetails', { name })}
        onPress={() => openPerson(person)}
        style={styles.detailsButton}
      />
      {width / fontScale >= MIN_WIDTH_FOR_AVATAR && <PersonAvatar person={person} />}
      <View style={styles.texts}>
        <View aria-hidden style={styles.inert}>
          <AppText variant="rowTitle" style={styles.name} {...LINE_PROPS}>
            {name}
          </AppText>
          {!relationship && lifeSpan !== '' && (
            <AppText variant="caption" {...LINE_PROPS}>
              {lifeSpan}
            </AppText>
          )}
        </View>
        {relationship && (
          <Touchable
            hitSlop={RELATIONSHIP_HIT_SLOP}
            onPress={relationship.openPath}
            style={styles.relationship}
          >
            <AppText
              variant="caption"
              color="primary"
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              style={styles.label}
            >
              {relationship.label}
            </AppText>
          </Touchable>
        )}
      </View>
      <View style={styles.inert}>
        <Icon name="chevron-forward" color="caption" size={18} />
      </View>
    </ControlSurface>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, maxWidth: 360, paddingLeft: 8, paddingRight: 6 },
  detailsButton: { position: 'absolute', inset: 0, borderRadius: CONTROL_RADIUS },
  inert: { pointerEvents: 'none' },
  texts: { flex: 1, marginLeft: 8, paddingVertical: 2, pointerEvents: 'box-none' },
  name: { fontSize: 15, lineHeight: 20 },
  label: { lineHeight: 15 },
  relationship: { alignSelf: 'flex-start', maxWidth: '100%', borderRadius: 4 },
});
