import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import type { FileComparison } from '@/stores/comparison/compareWithFile';
import type { OpenFile } from '@/stores/OpenFile';

interface ComparedFilesProps {
  readonly openFile: OpenFile;
  readonly result: FileComparison;
}

/** Names the two files with the words that the result uses for them. */
export function ComparedFiles({ openFile, result }: ComparedFilesProps): ReactNode {
  const { t } = useTranslation('changes');
  const ownFile = { fileName: openFile.fileName, personCount: openFile.tree.people.length };
  const { fileName, personCount } = result;
  const otherFile = { fileName, personCount };
  if (result.comparison.kind === 'changes') {
    return (
      <Card style={styles.card}>
        <FileColumn label={t('before')} {...otherFile} />
        <IconTile icon="arrow-forward" size={32} isRound />
        <FileColumn label={t('after')} {...ownFile} />
      </Card>
    );
  }
  return (
    <>
      <Card style={styles.card}>
        <FileColumn label={t('overlap.yours')} {...ownFile} />
        <IconTile icon="swap-horizontal" size={32} isRound />
        <FileColumn label={t('overlap.theirs')} {...otherFile} />
      </Card>
      {result.hasUncertainEncoding && <Banner message={t('uncertainEncoding', { fileName })} />}
    </>
  );
}

interface FileColumnProps {
  readonly label: string;
  readonly fileName: string;
  readonly personCount: number;
}

function FileColumn({ label, fileName, personCount }: FileColumnProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View accessible style={styles.column}>
      <AppText variant="sectionTitle" align="center">
        {label}
      </AppText>
      <AppText variant="label" color="onSurface" align="center" numberOfLines={3}>
        {fileName}
      </AppText>
      <AppText variant="caption" align="center">
        {t('personCount', { count: personCount })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingHorizontal: 12 },
  column: { flex: 1, alignSelf: 'flex-start', gap: 2 },
});
