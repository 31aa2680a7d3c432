import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { RowGroup } from '@/components/Card';
import { AssociationList } from '@/components/evidence/AssociationList';
import { MenuRow } from '@/components/MenuRow';
import { PagedList } from '@/components/PagedList';
import { Section } from '@/components/Section';
import type { FamilyTree } from '@/domain/model/FamilyTree';
import { useIsCompactLayout } from '@/hooks/useScaledWindowWidth';

import type { EvidenceRow } from './buildEvidenceRows';
import { CitationCard } from './CitationCard';
import { FactCard } from './FactCard';

interface EvidenceListProps {
  readonly tree: FamilyTree;
  readonly icon: ReactNode;
  readonly title: string;
  readonly subtitle: string;
  readonly rows: readonly EvidenceRow[];
  /** Shown between the title and the rows. */
  readonly children?: ReactNode;
}

export function EvidenceList({
  tree,
  icon,
  title,
  subtitle,
  rows,
  children,
}: EvidenceListProps): ReactNode {
  const { t } = useTranslation('sources');
  const isCompact = useIsCompactLayout();

  function renderRow(row: EvidenceRow): ReactNode {
    switch (row.kind) {
      case 'heading':
        return <Section title={row.title} detail={row.detail} />;
      case 'fact':
        return <FactCard tree={tree} version={row.version} />;
      case 'people':
        return <AssociationList people={row.people} />;
      case 'citation':
        return <CitationCard tree={tree} node={row.node} />;
      case 'uncited':
        return (
          <RowGroup>
            <MenuRow
              icon="help-circle-outline"
              iconColor="caption"
              title={t('evidence.uncited.title')}
              subtitle={t('evidence.uncited.message')}
            />
          </RowGroup>
        );
    }
  }

  const header = (
    <View style={styles.header}>
      <View style={styles.titleLine}>
        {!isCompact && icon}
        <View style={styles.titles}>
          <AppText variant="title" role="heading" numberOfLines={4}>
            {title}
          </AppText>
          <AppText numberOfLines={4}>{subtitle}</AppText>
        </View>
      </View>
      {children}
    </View>
  );

  return (
    <PagedList
      data={rows}
      header={header}
      renderItem={({ item, index }) => (
        <View style={item.kind === 'heading' || index === 0 ? styles.sectionStart : styles.row}>
          {renderRow(item)}
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: 20, paddingTop: 4 },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: 16 },
  titles: { flex: 1 },
  sectionStart: { paddingTop: 20 },
  row: { paddingTop: 8 },
});
