import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/Badge';
import { RowGroup } from '@/components/Card';
import { createFields, FieldList } from '@/components/evidence/FieldList';
import type { IconName } from '@/components/Icon';
import { MenuRow } from '@/components/MenuRow';
import { readCitation, type CitationQuality } from '@/domain/analysis/evidence/readCitation';
import type { FamilyTree } from '@/domain/model/FamilyTree';
import type { GedNode } from '@/domain/model/GedNode';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { formatSourceTitle } from '@/i18n/format/formatEvidence';
import { joinDetails } from '@/i18n/format/formatText';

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
  const { sourceXref: xref, quality, repositories } = citation;
  const fields = createFields([
    ['description', xref === null ? citation.title : null],
    ['page', citation.page],
    ['transcription', citation.transcriptions],
    ['note', citation.notes],
    [
      'repository',
      repositories.map(({ name, callNumbers }) => joinDetails([name, ...callNumbers])),
    ],
    ['webAddress', citation.webAddresses],
  ]);

  return (
    <RowGroup>
      <MenuRow
        icon="book-outline"
        title={xref === null ? t('unlistedSource') : formatSourceTitle(citation)}
        subtitle={citation.author}
        onPress={xref === null ? undefined : () => navigation.push('Source', { xref })}
      />
      {(quality !== null || fields.length > 0) && (
        <FieldList fields={fields}>
          {quality && (
            <View style={styles.quality}>
              <Badge icon={QUALITY_ICONS[quality]} label={t(`qualities.${quality}`)} />
            </View>
          )}
        </FieldList>
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  quality: { alignItems: 'flex-start' },
});
