import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/Card';
import { MenuRow } from '@/components/MenuRow';
import { useClockValue } from '@/hooks/useClockValue';
import { formatOpenedAt } from '@/i18n/format/formatOpenedAt';
import { joinDetails } from '@/i18n/format/formatText';
import type { RecentFile } from '@/storage/schemas';
import { useOpenFileStore } from '@/stores/StoresContext';
import { usePalette } from '@/theme/themes';

import { SwipeToRemove } from './SwipeToRemove';
import { useRecentFileActions } from './useRecentFileActions';

const NO_BREAK_SPACE = '\u00a0';
const REFRESH_INTERVAL_MS = 30_000;

interface RecentFileRowProps {
  readonly file: RecentFile;
}

export function RecentFileRow({ file }: RecentFileRowProps): ReactNode {
  const { t } = useTranslation(['home', 'common']);
  const palette = usePalette();
  const openedAtText = useClockValue(
    (currentDate) => formatOpenedAt(new Date(file.openedAt), currentDate),
    getRefreshDelayMs,
  );
  const { openRecentFile, removeRecentFile } = useRecentFileActions(file);
  const isOpen = useOpenFileStore((state) => state.openFile?.fileHash === file.contentHash);
  const isUnavailable = file.lastError !== null;
  const details = joinDetails([
    t('common:personCount', { count: file.personCount }),
    t('recents.version', { version: file.version }),
    openedAtText.replaceAll(' ', NO_BREAK_SPACE),
  ]);
  return (
    <SwipeToRemove onRemove={removeRecentFile}>
      <RowGroup style={isOpen && { borderColor: palette.primary }}>
        <MenuRow
          icon={isUnavailable ? 'alert-circle-outline' : getFileIcon(isOpen)}
          iconColor={isUnavailable ? 'error' : 'primary'}
          title={file.fileName}
          subtitle={isUnavailable ? t('recents.unavailable') : details}
          subtitleColor={isUnavailable ? 'error' : 'caption'}
          hasChevron={false}
          onPress={openRecentFile}
          accessibilityState={{ selected: isOpen }}
          accessibilityActions={[{ name: 'remove', label: t('recents.remove') }]}
          onAccessibilityAction={removeRecentFile}
        />
      </RowGroup>
    </SwipeToRemove>
  );
}

function getRefreshDelayMs(): number {
  return REFRESH_INTERVAL_MS;
}

function getFileIcon(isOpen: boolean): 'document-text' | 'document-text-outline' {
  return isOpen ? 'document-text' : 'document-text-outline';
}
