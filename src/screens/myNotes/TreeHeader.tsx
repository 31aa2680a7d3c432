import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppButton } from '@/components/AppButton';
import { AppText } from '@/components/AppText';
import { useLinkedFiles } from '@/hooks/useLinkedFiles';
import { formatAnnotationCounts, formatFileDetails } from '@/i18n/format/formatAnnotations';
import { joinDetails } from '@/i18n/format/formatText';
import { countAnnotations } from '@/stores/annotations/countAnnotations';
import type { AnnotatedTree } from '@/stores/annotations/groupByTree';

import { FileAction } from './FileAction';

interface TreeHeaderProps {
  readonly tree: AnnotatedTree;
  /** A search hides some notes, so deleting all of a file's notes is then not offered. */
  readonly isFiltered: boolean;
}

/** Names a tree after its open or newest export, and lists its other exports on request. */
export function TreeHeader({ tree, isFiltered }: TreeHeaderProps): ReactNode {
  const { t } = useTranslation('myNotes');
  const files = useLinkedFiles()(tree.fileKeys);
  const [isExpanded, setIsExpanded] = useState(false);
  const annotations = formatAnnotationCounts(countAnnotations(tree.people));
  return (
    <View style={styles.header}>
      {(isExpanded ? files : files.slice(0, 1)).map((file, index) => (
        <View key={file.id} style={styles.file}>
          <View style={styles.texts}>
            <AppText
              variant={index === 0 ? 'heading' : 'rowTitle'}
              role={index === 0 ? 'heading' : undefined}
              numberOfLines={2}
            >
              {file.fileName}
            </AppText>
            <AppText variant="caption">
              {joinDetails([
                formatFileDetails(file),
                file.isOpen ? t('file.current') : null,
                file.recentFile ? null : t('file.removed'),
              ])}
            </AppText>
          </View>
          <FileAction file={file} canDelete={!isFiltered} />
        </View>
      ))}
      <View style={styles.footer}>
        <AppText variant="sectionTitle">{annotations}</AppText>
        {files.length > 1 && (
          <AppButton
            mode="text"
            icon={isExpanded ? 'chevron-up' : 'chevron-down'}
            label={isExpanded ? t('exports.hide') : t('exports.show', { count: files.length - 1 })}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: 16, paddingTop: 20, paddingBottom: 8 },
  file: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  texts: { flex: 1 },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
  },
});
