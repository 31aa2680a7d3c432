import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ThemeProvider, useTheme } from 'react-native-paper';

import { AppButton } from '@/components/AppButton';
import { AppText } from '@/components/AppText';
import { getTreeSummaryIndex } from '@/domain/analysis/statistics/treeSummaryIndex';
import { useOpenTab } from '@/hooks/useAppNavigation';
import { useParentSetIndexes } from '@/hooks/useParentSetIndexes';
import { useTodayKey } from '@/hooks/useTodayKey';
import { useTreeIndex } from '@/hooks/useTreeIndex';
import { formatYearRange } from '@/i18n/format/formatYearRange';
import type { OpenFile } from '@/stores/OpenFile';
import { useFocusStore } from '@/stores/StoresContext';
import { applyOpacity } from '@/theme/colors';
import { CARD_PADDING, MAX_CONTROL_FONT_SCALE } from '@/theme/metrics';
import { DARK_PALETTE, FAMILY_CARD_GRADIENT } from '@/theme/palettes';
import { DARK_THEME } from '@/theme/themes';

import { formatContinueLabel, formatFamilyName } from './formatFamilyCard';
import { SmallFan } from './SmallFan';

const FAN_WINDOW_RATIO = 0.4;
const MAX_FAN_WIDTH = 220;
/** A longer word would break inside the title's column, in the larger type. */
const MAX_LARGE_TITLE_WORD_LENGTHS = { narrow: 7, regular: 9 };
const MIN_REGULAR_WINDOW_WIDTH = 360;

/** A summary of the open tree. It is navy in both themes. */
export function FamilyCard({ openFile }: { readonly openFile: OpenFile }): ReactNode {
  const { t } = useTranslation();
  const { tree, fileName } = openFile;
  const { width, fontScale } = useWindowDimensions();
  const { animation } = useTheme();
  const openTab = useOpenTab();
  const focusPerson = useFocusStore((state) => state.focusPerson);
  const parentSetIndexes = useParentSetIndexes();
  const summaryTask = useTreeIndex(getTreeSummaryIndex(useTodayKey()), tree);
  const summary = summaryTask.status === 'done' ? summaryTask.result : null;
  if (!focusPerson) return null;

  const title = formatFamilyName(summary?.mainSurname ?? focusPerson.surname, fileName);
  const widthClass = width < MIN_REGULAR_WINDOW_WIDTH ? 'narrow' : 'regular';
  const maxWordLength = MAX_LARGE_TITLE_WORD_LENGTHS[widthClass];
  const hasLongWord = title.split(' ').some((word) => word.length > maxWordLength);
  const isStacked = fontScale > MAX_CONTROL_FONT_SCALE;
  return (
    <ThemeProvider theme={{ ...DARK_THEME, animation }}>
      <LinearGradient
        colors={FAMILY_CARD_GRADIENT}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={styles.card}
      >
        <View style={isStacked ? styles.column : styles.row}>
          <View style={!isStacked && styles.texts}>
            <AppText
              variant={hasLongWord ? 'heading' : 'title'}
              role="heading"
              numberOfLines={3}
              style={styles.title}
            >
              {title}
            </AppText>
            <AppText variant="caption" color="onSurfaceVariant">
              {t('personCount', { count: tree.people.length })}
            </AppText>
            {summary?.yearRange && (
              <AppText variant="caption" color="onSurfaceVariant">
                {formatYearRange(summary.yearRange)}
              </AppText>
            )}
          </View>
          <SmallFan
            person={focusPerson}
            parentSetIndexes={parentSetIndexes}
            width={Math.min(width * FAN_WINDOW_RATIO, MAX_FAN_WIDTH)}
          />
        </View>
        <AppButton
          label={formatContinueLabel(focusPerson)}
          icon="arrow-forward"
          isIconTrailing
          onPress={() => openTab('Tree')}
        />
      </LinearGradient>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: 14,
    padding: CARD_PADDING,
    borderWidth: 1,
    borderColor: applyOpacity(DARK_PALETTE.gold, 0.4),
    borderRadius: 16,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  column: { gap: 12 },
  texts: { flex: 1 },
  title: { marginBottom: 6 },
});
