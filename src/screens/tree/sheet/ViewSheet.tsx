import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { RadioCard } from '@/components/RadioCard';
import { Sheet } from '@/components/Sheet';
import { TREE_VIEW_KINDS, type TreeViewKind } from '@/storage/treeOptions';
import { MAX_CONTROL_FONT_SCALE, SCREEN_MARGIN } from '@/theme/metrics';
import { usePalette } from '@/theme/themes';

import { ViewPictogram } from './ViewPictogram';
import { useTreeOptions, useUpdateTreeOptions } from '../useTreeOptions';

/** In a narrower window, measured in units of the font scale, the views form two columns. */
const MIN_WIDTH_FOR_THREE_COLUMNS = 360;

interface ViewSheetProps {
  readonly onDismiss: () => void;
  /** The options of the current view. */
  readonly children: ReactNode;
}

/** Choosing another view closes the sheet. Changing an option leaves it open. */
export function ViewSheet({ onDismiss, children }: ViewSheetProps): ReactNode {
  const { t } = useTranslation('tree');
  const { outlineVariant } = usePalette();
  const { width, fontScale } = useWindowDimensions();
  const { treeView } = useTreeOptions();
  const updateOptions = useUpdateTreeOptions();
  const flexBasis = width / fontScale < MIN_WIDTH_FOR_THREE_COLUMNS ? '40%' : '30%';

  function selectView(kind: TreeViewKind): void {
    updateOptions({ treeView: kind });
    onDismiss();
  }

  return (
    <Sheet title={t('views.sheetTitle')} onDismiss={onDismiss}>
      <View role="radiogroup" aria-label={t('views.sheetTitle')} style={styles.views}>
        {TREE_VIEW_KINDS.map((kind) => {
          const isSelected = kind === treeView;
          return (
            <RadioCard
              key={kind}
              isSelected={isSelected}
              onPress={() => selectView(kind)}
              style={[styles.view, { flexBasis }, !isSelected && { borderColor: outlineVariant }]}
            >
              <ViewPictogram kind={kind} isSelected={isSelected} />
              <AppText
                variant="smallLabel"
                align="center"
                color={isSelected ? 'primary' : 'onSurfaceVariant'}
                maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
                style={styles.label}
              >
                {t(`views.${kind}`)}
              </AppText>
            </RadioCard>
          );
        })}
      </View>
      {children}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  views: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 8,
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: 12,
  },
  view: { alignItems: 'center', gap: 2, paddingHorizontal: 2, paddingVertical: 10 },
  label: { fontSize: 13, lineHeight: 18 },
});
