import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { isUtf16 } from '@/domain/model/TextEncoding';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { OpenFile } from '@/stores/OpenFile';
import { useFilePreferencesStore, useOpenFileStore } from '@/stores/StoresContext';

import { Banner } from '../Banner';
import { EncodingPicker } from './EncodingPicker';

const MAX_CHARSET_LENGTH = 24;

interface EncodingNoticeProps {
  readonly style?: StyleProp<ViewStyle>;
}

/** Says, until dismissed, that the open file may be decoded wrongly or may be truncated. */
export function EncodingNotice({ style }: EncodingNoticeProps): ReactNode {
  const openFile = useOpenFileStore((state) => state.openFile);
  return openFile && <FileNotice key={openFile.openId} openFile={openFile} style={style} />;
}

function FileNotice({
  openFile: { fileHash, tree },
  style,
}: EncodingNoticeProps & { readonly openFile: OpenFile }): ReactNode {
  const { t } = useTranslation('fileDetails');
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
      <Banner
        icon={isTruncated ? 'warning-outline' : 'language-outline'}
        message={sentences.filter(Boolean).join('\n')}
        action={action}
        onDismiss={() => void updatePreferences(fileHash, { isEncodingNoticeDismissed: true })}
        style={style}
      />
      {isPickerOpen && <EncodingPicker tree={tree} onDismiss={() => setIsPickerOpen(false)} />}
    </>
  );
}
