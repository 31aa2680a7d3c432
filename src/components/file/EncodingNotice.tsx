import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { isUtf16 } from '@/domain/model/TextEncoding';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { OpenFile } from '@/stores/OpenFile';
import { useFilePreferencesStore, useOpenFileStore } from '@/stores/StoresContext';
import { MAX_CONTROL_FONT_SCALE } from '@/theme/metrics';

import { AppText } from '../AppText';
import { Card } from '../Card';
import { IconButton } from '../IconButton';
import { Touchable } from '../Touchable';
import { EncodingPicker } from './EncodingPicker';

const MAX_CHARSET_LENGTH = 24;

interface EncodingNoticeProps {
  readonly style?: StyleProp<ViewStyle>;
}

/**
 * Warns, until dismissed, that the open file may be decoded wrongly or may be truncated. It is more
 * compact than a `Banner`, since it takes its height from the chart.
 */
export function EncodingNotice({ style }: EncodingNoticeProps): ReactNode {
  const openFile = useOpenFileStore((state) => state.openFile);
  return openFile && <FileNotice key={openFile.openId} openFile={openFile} style={style} />;
}

function FileNotice({
  openFile: { fileHash, tree },
  style,
}: EncodingNoticeProps & { readonly openFile: OpenFile }): ReactNode {
  const { t } = useTranslation(['fileDetails', 'common']);
  const navigation = useAppNavigation();
  const isDismissed = useFilePreferencesStore(
    (state) => state.records.get(fileHash)?.isEncodingNoticeDismissed,
  );
  const updatePreferences = useFilePreferencesStore((state) => state.updatePreferences);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const cause = tree.encodingNoticeCause;
  const isTruncated = tree.warningCounts.missingTrailer > 0;
  if (isDismissed || (!cause && !isTruncated)) return null;

  const charset = tree.declaredCharset?.slice(0, MAX_CHARSET_LENGTH);
  const sentences = [
    isTruncated && t('notice.truncated'),
    cause && t(`notice.${cause}`, { charset, encoding: t(`encodingNames.${tree.encoding}`) }),
  ];
  const action =
    cause && !isUtf16(tree.encoding)
      ? { label: t('encoding.title'), onPress: () => setIsPickerOpen(true) }
      : { label: t('title'), onPress: () => navigation.navigate('FileDetails') };
  return (
    <>
      <Card aria-live="polite" style={[styles.notice, style]}>
        {/* Buttons must not nest, so this one is rendered behind the notice's content. */}
        <Touchable aria-label={action.label} onPress={action.onPress} style={styles.action} />
        <View style={styles.message}>
          <AppText
            variant="caption"
            color="onSurfaceVariant"
            maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          >
            {sentences.filter(Boolean).map((sentence) => `${sentence} `)}
            <AppText variant="caption" color="primary" style={styles.actionLabel}>
              {action.label}
            </AppText>
          </AppText>
        </View>
        <IconButton
          icon="close"
          color="caption"
          label={t('common:actions.dismiss')}
          onPress={() => void updatePreferences(fileHash, { isEncodingNoticeDismissed: true })}
        />
      </Card>
      {isPickerOpen && <EncodingPicker tree={tree} onDismiss={() => setIsPickerOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', alignItems: 'center', padding: 0 },
  action: { position: 'absolute', inset: 0 },
  message: { flex: 1, paddingLeft: 12, paddingVertical: 6, pointerEvents: 'none' },
  actionLabel: { fontWeight: '600' },
});
