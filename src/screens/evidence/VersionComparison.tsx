import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { RowGroup } from '@/components/Card';
import { CitationCount } from '@/components/evidence/CitationCount';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import { useExpandableList } from '@/components/useExpandableList';
import type { FactVersion } from '@/domain/analysis/evidence/readFactVersion';
import { getEventDate } from '@/domain/model/events';
import { formatDate } from '@/i18n/format/formatDate';

const INITIAL_VERSION_COUNT = 5;

/** Sets the dates and places of conflicting versions directly under each other. */
export function VersionComparison({
  versions,
}: {
  readonly versions: readonly FactVersion[];
}): ReactNode {
  const { t } = useTranslation('sources');
  const { visibleItems, showMoreButton } = useExpandableList(versions, INITIAL_VERSION_COUNT);
  return (
    <Section title={t('evidence.conflictTitle')}>
      <Banner
        icon="git-compare-outline"
        message={t('evidence.conflict', { versionCount: versions.length })}
      />
      <RowGroup>
        {visibleItems.map(({ event, citationNodes }, index) => (
          <ListRow
            key={event.nodeIndex}
            marker={
              <AppText variant="heading" color="primary">
                {index + 1}
              </AppText>
            }
            title={formatDate(getEventDate(event)) || t('evidence.noDate')}
            subtitle={event.place}
            trailing={<CitationCount count={citationNodes.length} />}
          />
        ))}
        {showMoreButton}
      </RowGroup>
    </Section>
  );
}
