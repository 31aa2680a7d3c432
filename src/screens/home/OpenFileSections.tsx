import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { EncodingNotice } from '@/components/EncodingNotice';
import { HomePersonSuggestion } from '@/components/HomePersonSuggestion';
import { ProgressBar } from '@/components/ProgressBar';
import { TodayInHistoryCard } from '@/components/TodayInHistoryCard';
import { useOpenFileStore } from '@/stores/StoresContext';

/** The part of Home that needs the open file, or the progress of its background reopen. */
export function OpenFileSections(): ReactNode {
  const openFile = useOpenFileStore((state) => state.openFile);
  if (!openFile) return <BackgroundProgressCard />;
  return (
    <Fragment key={openFile.openId}>
      <EncodingNotice />
      <TodayInHistoryCard tree={openFile.tree} />
      <HomePersonSuggestion tree={openFile.tree} />
    </Fragment>
  );
}

function BackgroundProgressCard(): ReactNode {
  const { t } = useTranslation();
  const activeImport = useOpenFileStore((state) => state.activeImport);
  if (activeImport?.mode !== 'background') return null;
  const label = t('openingFile', { fileName: activeImport.fileName });
  return (
    <Card style={styles.card}>
      <AppText numberOfLines={2}>{label}</AppText>
      <ProgressBar progress={activeImport.progress} label={label} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12 },
});
