import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import type { RelationshipResult } from '@/domain/analysis/relationship/findRelationships';
import { areDoubleCousins } from '@/domain/analysis/relationship/kinship';
import type { Relationship } from '@/domain/analysis/relationship/Relationship';
import {
  formatRelationshipLabel,
  formatRelationshipName,
  formatRelationshipSentence,
  formatShortFormLabel,
} from '@/i18n/format/formatRelationship';

import { formatNoBloodRelationship } from './formatNoBloodRelationship';

/** The longest label that fits one line of the narrowest phone in the larger type. */
const MAX_SHORT_LABEL_LENGTH = 16;
/** A longer label, which repeats "great" many times, takes the smaller heading type. */
const MAX_TITLE_LABEL_LENGTH = 48;

interface RelationshipSummaryProps {
  readonly result: RelationshipResult;
  /** The first blood relationship of `result`, else its link by marriage or adoption. */
  readonly mainRelationship: Relationship;
}

export function RelationshipSummary({
  result,
  mainRelationship,
}: RelationshipSummaryProps): ReactNode {
  const { t } = useTranslation('relationship');
  const { bloodRelationships, nonBloodRelationship } = result;
  const isBloodRelative = bloodRelationships.length > 0;
  const label = formatRelationshipLabel(mainRelationship);
  const shortForm = formatShortFormLabel(mainRelationship);
  return (
    <View aria-live="polite" style={styles.summary}>
      {!isBloodRelative && (
        <AppText variant="rowTitle" color="onSurfaceVariant" align="center">
          {formatNoBloodRelationship(result)}
        </AppText>
      )}
      <AppText
        variant={label.length <= MAX_TITLE_LABEL_LENGTH ? 'title' : 'heading'}
        role="heading"
        color="primary"
        align="center"
        style={label.length <= MAX_SHORT_LABEL_LENGTH && styles.shortLabel}
      >
        {label}
      </AppText>
      {shortForm !== null && <Badge label={shortForm} />}
      {isBloodRelative && nonBloodRelationship && (
        <AppText variant="rowTitle" align="center">
          {t('also', { relationship: formatRelationshipName(nonBloodRelationship) })}
        </AppText>
      )}
      <AppText align="center" style={styles.sentence}>
        {formatRelationshipSentence(mainRelationship)}
      </AppText>
      {areDoubleCousins(bloodRelationships) && (
        <Badge icon="git-compare-outline" label={t('doubleCousins')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: 4, paddingTop: 4 },
  shortLabel: { fontSize: 32, lineHeight: 40 },
  sentence: { maxWidth: 300, marginBottom: 4 },
});
