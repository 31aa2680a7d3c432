import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { useIsCompactLayout } from '@/hooks/useScaledWindowWidth';
import { formatDate } from '@/i18n/format/formatDate';
import type { FileComparison } from '@/stores/comparison/compareWithFile';
import type { ExportDate } from '@/stores/comparison/orderExports';
import type { OpenFile } from '@/stores/OpenFile';

interface ComparedFilesProps {
  readonly openFile: OpenFile;
  readonly result: FileComparison;
}

/** Names the two files with the words that the result uses for them. */
export function ComparedFiles({ openFile, result }: ComparedFilesProps): ReactNode {
  const { t } = useTranslation('changes');
  const isCompact = useIsCompactLayout();
  const cardStyle = [styles.card, !isCompact && styles.row];
  const { fileName, personCount, order } = result;
  const ownFile = { fileName: openFile.fileName, personCount: openFile.tree.people.length };
  const otherFile = { fileName, personCount };
  const ownExport = { ...ownFile, date: order.openFileDate, isOpen: true };
  const otherExport = { ...otherFile, date: order.otherFileDate };
  return (
    <>
      {result.comparison.kind === 'changes' ? (
        <Card style={cardStyle}>
          <FileColumn label={t('before')} {...(order.isOpenFileOlder ? ownExport : otherExport)} />
          <IconTile icon={isCompact ? 'arrow-down' : 'arrow-forward'} size={32} />
          <FileColumn label={t('after')} {...(order.isOpenFileOlder ? otherExport : ownExport)} />
        </Card>
      ) : (
        <Card style={cardStyle}>
          <FileColumn label={t('overlap.yours')} {...ownFile} />
          <IconTile icon={isCompact ? 'swap-vertical' : 'swap-horizontal'} size={32} />
          <FileColumn label={t('overlap.theirs')} {...otherFile} />
        </Card>
      )}
      {result.hasUncertainEncoding && <Banner message={t('uncertainEncoding', { fileName })} />}
    </>
  );
}

interface FileColumnProps {
  readonly label: string;
  readonly fileName: string;
  readonly personCount: number;
  readonly date?: ExportDate | null;
  readonly isOpen?: boolean;
}

function FileColumn({ label, fileName, personCount, date, isOpen }: FileColumnProps): ReactNode {
  const { t } = useTranslation(['changes', 'common']);
  const isCompact = useIsCompactLayout();
  return (
    <View accessible style={isCompact ? styles.stackedFile : styles.column}>
      <AppText variant="sectionTitle" align="center">
        {label}
      </AppText>
      <AppText variant="label" color="onSurface" align="center" numberOfLines={3}>
        {fileName}
      </AppText>
      <AppText variant="caption" align="center">
        {t('common:personCount', { count: personCount })}
      </AppText>
      {date && (
        <AppText variant="caption" align="center">
          {date.kind === 'exported'
            ? t('exportDates.exported', { date: formatDate(date.date) })
            : t('exportDates.added', { date: new Date(date.timestamp) })}
        </AppText>
      )}
      {isOpen && (
        <AppText variant="caption" color="primary" align="center">
          {t('currentFile')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: 8, paddingHorizontal: 12 },
  row: { flexDirection: 'row' },
  stackedFile: { alignSelf: 'stretch', gap: 2 },
  column: { flex: 1, alignSelf: 'flex-start', gap: 2 },
});
