import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppButton } from '@/components/AppButton';
import { AppText } from '@/components/AppText';
import { Card, CardSegment } from '@/components/Card';
import { PagedList } from '@/components/PagedList';
import { Section } from '@/components/Section';
import type { TreeOverlap } from '@/domain/analysis/peopleInCommon/findTreeOverlap';
import { formatNumber } from '@/i18n/format/formatText';

import { buildOverlapRows, type OverlapRow, type OverlapSection } from './buildOverlapRows';
import { FindingRow } from './FindingRow';
import { PersonInCommonCard } from './PersonInCommonCard';
import { SharedNameRow } from './SharedNameRow';

interface OverlapViewProps {
  readonly overlap: TreeOverlap;
  /** Shown below the title. */
  readonly summary: ReactNode;
}

/** What two different trees have in common. */
export function OverlapView({ overlap, summary }: OverlapViewProps): ReactNode {
  const { t } = useTranslation('changes');
  const [expandedSections, setExpandedSections] = useState<readonly OverlapSection[]>([]);
  const rows = useMemo(
    () => buildOverlapRows(overlap, expandedSections),
    [overlap, expandedSections],
  );
  const count = overlap.people.length;

  function renderRow(row: OverlapRow): ReactNode {
    switch (row.kind) {
      case 'heading':
        return (
          <View style={styles.heading}>
            <Section
              title={t(`overlap.sections.${row.section}`)}
              detail={formatNumber(row.count)}
            />
          </View>
        );
      case 'showAll':
        return (
          <AppButton
            mode="text"
            label={t('overlap.showAll', { count: row.count })}
            onPress={() => setExpandedSections([...expandedSections, row.section])}
          />
        );
      case 'nothingNew':
        return (
          <Card>
            <AppText>{t('overlap.nothingNew')}</AppText>
          </Card>
        );
      case 'person':
        return <PersonInCommonCard {...row.item} />;
      case 'finding':
      case 'surnames':
      case 'places':
        return (
          <CardSegment isFirst={row.isFirst} isLast={row.isLast}>
            {row.kind === 'finding' ? (
              <FindingRow finding={row.item} />
            ) : (
              <SharedNameRow kind={row.kind} {...row.item} />
            )}
          </CardSegment>
        );
    }
  }

  const header = (
    <View style={styles.header}>
      <AppText variant="title" role="heading">
        {t('overlap.title', { count })}
      </AppText>
      {count === 0 && (
        <AppText>{t(rows.length > 0 ? 'overlap.nobody' : 'overlap.nothingShared')}</AppText>
      )}
      {summary}
    </View>
  );
  return (
    <PagedList
      data={rows}
      resetKey={overlap}
      header={header}
      renderItem={({ item }) => <>{renderRow(item)}</>}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: 12 },
  heading: { paddingTop: 20, paddingBottom: 8 },
});
