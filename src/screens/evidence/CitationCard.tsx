import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/Badge';
import { RowGroup } from '@/components/Card';
import { FieldList } from '@/components/evidence/FieldList';
import type { IconName } from '@/components/Icon';
import { MenuRow } from '@/components/MenuRow';
import { MediaStrip } from '@/components/photos/MediaStrip';
import { readCitation, type CitationQuality } from '@/domain/analysis/evidence/readCitation';
import { readStructureMedia } from '@/domain/analysis/photos/readLinkedMedia';
import type { FamilyTree } from '@/domain/model/FamilyTree';
import type { GedNode } from '@/domain/model/GedNode';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDetailsBesideMedia, useStoredMedia } from '@/hooks/useMedia';

import { formatCitationCard } from './formatEvidenceCards';

const QUALITY_ICONS: Readonly<Record<CitationQuality, IconName>> = {
  primary: 'shield-checkmark-outline',
  secondary: 'shield-half-outline',
  questionable: 'help-circle-outline',
  unreliable: 'warning-outline',
};

interface CitationCardProps {
  readonly tree: FamilyTree;
  readonly node: GedNode;
}

export function CitationCard({ tree, node }: CitationCardProps): ReactNode {
  const { t } = useTranslation('sources');
  const navigation = useAppNavigation();
  const citation = useMemo(() => readCitation(tree, node), [tree, node]);
  const media = useStoredMedia(useMemo(() => readStructureMedia(tree, node), [tree, node]));
  const details = useDetailsBesideMedia(citation.details);
  const { source } = citation;
  const { title, author, quality, mainFields, moreFields } = formatCitationCard({
    ...citation,
    details,
  });

  return (
    <RowGroup>
      <MenuRow
        icon="book-outline"
        title={title}
        subtitle={author}
        onPress={source ? () => navigation.push('Source', { xref: source.xref }) : undefined}
      />
      {(quality !== null || mainFields.length > 0) && (
        <FieldList fields={mainFields}>
          {quality && citation.quality && (
            <View style={styles.quality}>
              <Badge icon={QUALITY_ICONS[citation.quality]} label={quality} />
            </View>
          )}
        </FieldList>
      )}
      {media.length > 0 && <MediaStrip tree={tree} items={media} />}
      {moreFields.length > 0 && <FieldList title={t('moreDetails')} fields={moreFields} />}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  quality: { alignItems: 'flex-start' },
});
