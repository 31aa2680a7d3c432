import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TaskResult } from '@/components/TaskResult';
import type { ScopeMembers } from '@/domain/analysis/scope/ScopeMembers';
import type { FamilySizes } from '@/domain/analysis/statistics/measureFamilies';
import { loadDemographics } from '@/domain/analysis/statistics/statisticsIndex';
import type { FamilyTree } from '@/domain/model/FamilyTree';
import { useChunkedTask } from '@/hooks/useChunkedTask';
import { capitalizeText } from '@/i18n/format/formatText';

import { BarChart } from './BarChart';
import { ChartSection } from './ChartSection';
import { createPeopleBar } from './createPeopleBar';
import { FamilySections } from './FamilySections';

interface DemographicSectionsProps {
  readonly tree: FamilyTree;
  readonly members: ScopeMembers;
  readonly familySizes: FamilySizes;
}

export function DemographicSections({
  tree,
  members,
  familySizes,
}: DemographicSectionsProps): ReactNode {
  const { t } = useTranslation('statistics');
  const task = useChunkedTask(useCallback(() => loadDemographics(tree, members), [tree, members]));

  return (
    <TaskResult state={task} progressLabel={t('counting')}>
      {({ topGivenNames, topOccupations, marriageAges }) => (
        <>
          <ChartSection title={t('givenNames.title')} isEmpty={topGivenNames.length === 0}>
            <BarChart
              bars={topGivenNames.map(({ item, count }) => createPeopleBar(item, count))}
              labelWidth="34%"
            />
          </ChartSection>
          <ChartSection title={t('occupations.title')} isEmpty={topOccupations.length === 0}>
            <BarChart
              bars={topOccupations.map(({ item, count }) =>
                createPeopleBar(capitalizeText(item), count),
              )}
              labelWidth="55%"
            />
          </ChartSection>
          <FamilySections marriageAges={marriageAges} familySizes={familySizes} />
        </>
      )}
    </TaskResult>
  );
}
