import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppButton } from '@/components/AppButton';
import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { CardSegment, RowGroup } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { MenuRow } from '@/components/MenuRow';
import { Section } from '@/components/Section';
import type { RuleResult } from '@/domain/analysis/quality/checkQuality';
import { QUALITY_RULES } from '@/domain/analysis/quality/qualityRules';
import { formatNumber, joinDetails } from '@/i18n/format/formatText';
import { CARD_PADDING } from '@/theme/metrics';

interface RuleHeaderProps {
  readonly result: RuleResult;
  /** Given while the rule shows all of its issues. */
  readonly onCollapse?: () => void;
}

export function RuleHeader({ result, onCollapse }: RuleHeaderProps): ReactNode {
  const { t } = useTranslation('quality');
  const ruleNumber = t('ruleNumber', { ruleId: result.ruleId });
  const title = t(`rules.${result.rule}`);
  const count = result.issues.length;
  return (
    <CardSegment isFirst isLast={false} style={styles.headerSegment}>
      <View style={styles.header}>
        <View
          accessible
          role="heading"
          aria-label={joinDetails([ruleNumber, title, t('issueCount', { count })])}
          style={styles.heading}
        >
          <View style={styles.headingTexts}>
            <AppText variant="sectionTitle">{ruleNumber}</AppText>
            <AppText variant="figure">{title}</AppText>
          </View>
          <Badge label={formatNumber(count)} />
        </View>
        {onCollapse && (
          <IconButton
            icon="chevron-up"
            label={t('showFewer')}
            onPress={onCollapse}
            style={styles.collapseButton}
          />
        )}
      </View>
    </CardSegment>
  );
}

interface ShowAllRowProps {
  readonly result: RuleResult;
  readonly onPress: () => void;
}

export function ShowAllRow({ result, onPress }: ShowAllRowProps): ReactNode {
  const { t } = useTranslation('quality');
  return (
    <CardSegment isFirst={false} isLast>
      <AppButton
        mode="text"
        label={t('showAll', { count: result.issues.length })}
        onPress={onPress}
      />
    </CardSegment>
  );
}

export function PassedRules({ results }: { readonly results: readonly RuleResult[] }): ReactNode {
  const { t } = useTranslation('quality');
  const detail = t('passedCount', { passedCount: results.length, ruleCount: QUALITY_RULES.length });
  return (
    <View style={styles.passedRules}>
      <Section title={t('passedTitle')} detail={detail}>
        <RowGroup>
          {results.map(({ rule, ruleId }) => (
            <MenuRow
              key={rule}
              accessible
              icon="checkmark"
              iconColor="success"
              title={t(`rules.${rule}`)}
              subtitle={joinDetails([t('ruleNumber', { ruleId }), t('passed')])}
            />
          ))}
        </RowGroup>
      </Section>
    </View>
  );
}

const styles = StyleSheet.create({
  headerSegment: { marginTop: 12 },
  header: { flexDirection: 'row', alignItems: 'center' },
  heading: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: 12,
  },
  headingTexts: { flex: 1, gap: 2 },
  collapseButton: { marginLeft: -12, marginRight: 4 },
  passedRules: { paddingTop: 20 },
});
