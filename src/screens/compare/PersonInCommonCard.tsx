import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { ComparisonTable } from '@/components/people/ComparisonTable';
import { NameButton, NameLabel } from '@/components/people/NameButton';
import { describePerson } from '@/domain/analysis/comparison/describePerson';
import type { PersonInCommon } from '@/domain/analysis/peopleInCommon/findTreeOverlap';
import { formatFactComparisons } from '@/i18n/format/formatFactComparisons';
import { MAX_CONTROL_FONT_SCALE } from '@/theme/metrics';

const MAX_NAME_COUNT = 12;

export function PersonInCommonCard({ person, theirs }: PersonInCommon): ReactNode {
  const { t } = useTranslation('changes');
  return (
    <Card style={styles.card}>
      <ComparisonTable
        firstHeading={
          <ColumnHeading label={t('overlap.yours')}>
            <NameButton person={person} />
          </ColumnHeading>
        }
        secondHeading={
          <ColumnHeading label={t('overlap.theirs')}>
            <NameLabel person={theirs} />
          </ColumnHeading>
        }
        facts={formatFactComparisons(describePerson(person), theirs, MAX_NAME_COUNT)}
      />
    </Card>
  );
}

function ColumnHeading({ label, children }: PropsWithChildren<{ label: string }>): ReactNode {
  return (
    <View>
      <AppText
        variant="sectionTitle"
        color="caption"
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: 8, paddingBottom: 8 },
  label: { marginBottom: -6 },
});
