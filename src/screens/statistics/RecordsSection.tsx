import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { RowGroup } from '@/components/Card';
import { PersonRow } from '@/components/people/PersonRow';
import type { LongestLife } from '@/domain/analysis/statistics/measureLives';
import type { Family, Person } from '@/domain/model/records';
import { getPartners } from '@/domain/model/relatives';
import { useOpenPerson } from '@/hooks/useAppNavigation';
import { CARD_PADDING } from '@/theme/metrics';

import { ChartSection } from './ChartSection';

interface RecordsSectionProps {
  readonly longestLife: LongestLife | null;
  readonly largestFamily: Family | null;
}

export function RecordsSection({ longestLife, largestFamily }: RecordsSectionProps): ReactNode {
  const { t } = useTranslation('statistics');
  return (
    <ChartSection
      title={t('records.title')}
      caption={longestLife ? t('records.caption') : undefined}
      isEmpty={!longestLife && !largestFamily}
    >
      {longestLife && (
        <RecordCard
          label={t('records.longestLife')}
          figure={t(longestLife.isApproximate ? 'records.approximateYears' : 'records.years', {
            count: longestLife.ageYears,
          })}
          people={[longestLife.person]}
        />
      )}
      {largestFamily && (
        <RecordCard
          label={t('records.largestFamily')}
          figure={t('records.children', { count: largestFamily.childLinks.length })}
          people={getPartners(largestFamily)}
        />
      )}
    </ChartSection>
  );
}

interface RecordCardProps {
  readonly label: string;
  readonly figure: string;
  readonly people: readonly Person[];
}

function RecordCard({ label, figure, people }: RecordCardProps): ReactNode {
  const { t } = useTranslation();
  const openPerson = useOpenPerson();
  return (
    <RowGroup>
      <View
        accessible
        role="group"
        aria-label={t('labeledValue', { label, value: figure })}
        style={styles.header}
      >
        <AppText variant="label" color="onSurfaceVariant">
          {label}
        </AppText>
        <AppText variant="heading" color="primary">
          {figure}
        </AppText>
      </View>
      {people.map((person, index) => (
        <PersonRow key={index} person={person} onPress={() => openPerson(person)} />
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: 10,
  },
});
