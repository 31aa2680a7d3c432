import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Searchbar } from 'react-native-paper';

import { MAX_CONTROL_FONT_SCALE, MIN_TOUCH_TARGET_SIZE, SCREEN_MARGIN } from '@/theme/metrics';
import { usePalette } from '@/theme/themes';

import { createPaperIcon } from './Icon';

const SEARCH_ICON = createPaperIcon('search-outline');
const CLEAR_ICON = createPaperIcon('close-circle');

interface SearchFieldProps {
  readonly placeholder: string;
  readonly value: string;
  readonly onChangeText: (text: string) => void;
  readonly autoFocus?: boolean;
}

/** A full-width search bar. It includes the screen margin. */
export function SearchField(props: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <Searchbar
      {...props}
      role="searchbox"
      aria-label={props.placeholder}
      autoCapitalize="none"
      autoCorrect={false}
      // In landscape, Android would otherwise cover the results with a full-screen editor.
      disableFullscreenUI
      icon={SEARCH_ICON}
      clearIcon={CLEAR_ICON}
      iconColor={palette.caption}
      placeholderTextColor={palette.caption}
      searchAccessibilityLabel={t('actions.search')}
      clearAccessibilityLabel={t('actions.clearSearch')}
      maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
      style={[styles.field, { borderColor: palette.surfaceBorder }]}
      inputStyle={[styles.input, { color: palette.onSurface }]}
    />
  );
}

const styles = StyleSheet.create({
  field: { marginHorizontal: SCREEN_MARGIN, borderWidth: 1 },
  input: { minHeight: MIN_TOUCH_TARGET_SIZE },
});
