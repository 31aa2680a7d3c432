import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Banner } from '@/components/Banner';
import { ProgressState } from '@/components/ProgressState';
import { RetryBanner } from '@/components/RetryBanner';
import type { TaskState } from '@/hooks/useAsyncTask';
import type { DocumentLayout } from '@/printing/layOutDocument';
import { MAX_PAGE_COUNT } from '@/printing/pages/paper';
import type { OpenFile } from '@/stores/OpenFile';
import { CARD_RADIUS, MAX_CONTENT_WIDTH, SCREEN_MARGIN } from '@/theme/metrics';
import { usePalette } from '@/theme/themes';

import { PagePager } from './PagePager';

/** The room for a page, as a fraction of the window's height and in points. */
const SLOT_HEIGHT = { ratio: 0.4, min: 220, max: 520 };
const CAPTION_HEIGHT = 40;

interface PreviewPanelProps {
  readonly layoutTask: TaskState<DocumentLayout>;
  readonly isPoster: boolean;
  readonly file: OpenFile;
}

/** The pages, or the reason why there are none. Its height is the same in every state. */
export function PreviewPanel({ layoutTask, isPoster, file }: PreviewPanelProps): ReactNode {
  const { t } = useTranslation('print');
  const windowSize = useWindowDimensions();
  const isInset = windowSize.width > MAX_CONTENT_WIDTH;
  const [width, setWidth] = useState(
    isInset ? MAX_CONTENT_WIDTH - 2 * SCREEN_MARGIN : windowSize.width,
  );
  const { ratio, min, max } = SLOT_HEIGHT;
  const height = Math.round(Math.max(min, Math.min(windowSize.height * ratio, max)));

  function renderContent(): ReactNode {
    switch (layoutTask.status) {
      case 'running':
        return <ProgressState label={t('preparing')} progress={layoutTask.progress} />;
      case 'failed':
        return (
          <RetryBanner message={t('failed')} onRetry={layoutTask.retry} style={styles.banner} />
        );
      case 'done': {
        const { pageSet } = layoutTask.result;
        if (!pageSet) {
          const message = t(`tooLarge.${isPoster ? 'poster' : 'sheets'}`, {
            limit: MAX_PAGE_COUNT,
          });
          return <Banner message={message} style={styles.banner} />;
        }
        const pagerProps = { pageSet, isPoster, file, slotSize: { width, height } };
        // After a rotation, the scroll offset would no longer be that of a page.
        return <PagePager key={width} {...pagerProps} />;
      }
    }
  }

  const backgroundColor = usePalette().surfaceVariant;
  return (
    <View
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={[
        styles.panel,
        isInset ? styles.inset : styles.fullBleed,
        { backgroundColor, minHeight: height + CAPTION_HEIGHT },
      ]}
    >
      {renderContent()}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { justifyContent: 'center' },
  fullBleed: { marginHorizontal: -SCREEN_MARGIN },
  inset: { borderRadius: CARD_RADIUS, overflow: 'hidden' },
  banner: { margin: SCREEN_MARGIN },
});
