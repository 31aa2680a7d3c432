import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { FigureGrid } from '@/components/FigureGrid';
import { IconTile } from '@/components/IconTile';
import { formatByteCount } from '@/i18n/format/formatByteCount';
import { joinDetails } from '@/i18n/format/formatText';
import { formatTreeTotals } from '@/i18n/format/formatTreeTotals';
import type { OpenFile } from '@/stores/OpenFile';

export function FileSummary({ openFile }: { readonly openFile: OpenFile }): ReactNode {
  const { t } = useTranslation('fileDetails');
  const { fileName, tree } = openFile;
  const byteCount = tree.chunks.reduce((total, chunk) => total + chunk.length, 0);
  const size = formatByteCount(byteCount);
  return (
    <>
      <View style={styles.header}>
        <IconTile icon="document-text-outline" size={72} />
        <AppText
          variant="title"
          role="heading"
          align="center"
          numberOfLines={4}
          style={styles.fileName}
        >
          {fileName}
        </AppText>
        <Badge label={joinDetails([t('format', { version: tree.version }), size])} />
      </View>
      <FigureGrid figures={formatTreeTotals(tree)} columnCount={3} />
    </>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', gap: 8 },
  fileName: { alignSelf: 'stretch' },
});
