import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { PersonAvatar } from '@/components/people/PersonAvatar';
import { Touchable } from '@/components/Touchable';
import type { Person } from '@/domain/model/records';
import { useAndroidBackButton } from '@/hooks/useAndroidBackButton';
import { useOpenPerson } from '@/hooks/useAppNavigation';
import { useHomeRelationship } from '@/hooks/useHomeRelationship';
import { useIsLandscape } from '@/hooks/useIsLandscape';
import { formatLifeSpan } from '@/i18n/format/formatLifeSpan';
import { formatPersonName } from '@/i18n/format/formatText';
import { FLOATING_SHADOW, MAX_CONTROL_FONT_SCALE } from '@/theme/metrics';
import { usePalette } from '@/theme/themes';

const BAR_HEIGHT = 64;
const BAR_MARGIN = 12;
const BAR_RADIUS = 16;
const MAX_BAR_WIDTH = 480;

/** The height of the screen's bottom edge that the bar covers. */
export const FOCUS_BAR_INSET = BAR_HEIGHT + BAR_MARGIN;

/** In landscape, the bar and the fan's controls share a column on the right. */
export const SIDE_COLUMN_STYLE = { width: 390, maxWidth: '45%' } as const;

/** Two lines at this font scale fill the bar. */
const LINE_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: MAX_CONTROL_FONT_SCALE };
/** Extends the 18-point link to 48 points, downward because the name above it opens the details. */
const RELATIONSHIP_HIT_SLOP = { top: 6, bottom: 24, left: 8, right: 16 };

interface FocusBarProps {
  readonly person: Person;
  readonly previousPerson: Person | null;
  /** Android's back button also calls it while there is a `previousPerson`. */
  readonly onBack: () => void;
}

/** Floats above the chart. It opens the focus person's details or their relationship path. */
export function FocusBar({ person, previousPerson, onBack }: FocusBarProps): ReactNode {
  const { t } = useTranslation('tree');
  const palette = usePalette();
  const isLandscape = useIsLandscape();
  const openPerson = useOpenPerson();
  const relationship = useHomeRelationship(person);
  useAndroidBackButton(onBack, useIsFocused() && previousPerson !== null);
  const name = formatPersonName(person);
  const lifeSpan = formatLifeSpan(person);
  const surfaceStyle = [
    styles.surface,
    { backgroundColor: palette.surface, borderColor: palette.outlineVariant },
  ];
  return (
    <View style={[styles.bar, isLandscape && styles.landscapeBar]}>
      {previousPerson && (
        <IconButton
          icon="arrow-undo-outline"
          label={t('bar.backTo', { name: formatPersonName(previousPerson) })}
          onPress={onBack}
          style={[surfaceStyle, styles.backButton]}
        />
      )}
      <View style={[surfaceStyle, styles.card]}>
        {/* Buttons must not nest, so this one is rendered behind the card's content. */}
        <Touchable
          aria-label={t('bar.openDetails', { name })}
          onPress={() => openPerson(person)}
          style={styles.detailsButton}
        />
        <View style={styles.inert}>
          <PersonAvatar person={person} />
        </View>
        <View style={styles.texts}>
          <View aria-hidden style={styles.inert}>
            <AppText variant="rowTitle" {...LINE_PROPS}>
              {name}
            </AppText>
          </View>
          <View style={styles.captionLine}>
            {lifeSpan !== '' && (
              <View aria-hidden style={[styles.inert, styles.shrinking]}>
                <AppText variant="caption" {...LINE_PROPS}>
                  {relationship ? t('bar.lifeSpanBeforeRelationship', { lifeSpan }) : lifeSpan}
                </AppText>
              </View>
            )}
            {relationship && (
              <Touchable
                hitSlop={RELATIONSHIP_HIT_SLOP}
                onPress={relationship.openPath}
                style={styles.relationship}
              >
                <AppText variant="caption" color="primary" {...LINE_PROPS}>
                  {relationship.label}
                </AppText>
              </Touchable>
            )}
          </View>
        </View>
        <View style={styles.inert}>
          <Icon name="chevron-forward" color="caption" />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    bottom: BAR_MARGIN,
    alignSelf: 'center',
    flexDirection: 'row',
    gap: 8,
    width: '100%',
    maxWidth: MAX_BAR_WIDTH,
    paddingHorizontal: BAR_MARGIN,
    pointerEvents: 'box-none',
  },
  landscapeBar: { alignSelf: 'flex-end', ...SIDE_COLUMN_STYLE },
  surface: {
    height: BAR_HEIGHT,
    borderRadius: BAR_RADIUS,
    borderWidth: 1,
    boxShadow: FLOATING_SHADOW,
  },
  backButton: { width: 52 },
  card: { flex: 1, flexDirection: 'row', alignItems: 'center', paddingHorizontal: 12 },
  detailsButton: { position: 'absolute', inset: 0, borderRadius: BAR_RADIUS },
  inert: { pointerEvents: 'none' },
  texts: { flex: 1, marginLeft: 12, pointerEvents: 'box-none' },
  captionLine: { flexDirection: 'row', gap: 4, pointerEvents: 'box-none' },
  shrinking: { flexShrink: 1 },
  relationship: { maxWidth: '100%', borderRadius: 4 },
});
