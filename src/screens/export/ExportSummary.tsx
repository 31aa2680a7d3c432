import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ProgressBar } from '@/components/ProgressBar';
import { SummaryCard } from '@/components/SummaryCard';
import type { PrivacyOptions } from '@/domain/analysis/privacy/createRedactor';
import type { Branch } from '@/domain/export/selectBranch';
import { joinDetails } from '@/i18n/format/formatText';
import { CARD_PADDING } from '@/theme/metrics';

export interface ExportActivity {
  readonly name: 'preparing' | 'writing';
  readonly progress: number;
}

interface ExportSummaryProps {
  /** Null until the first branch is selected. */
  readonly branch: Branch | null;
  readonly options: PrivacyOptions;
  readonly sourceCount: number;
  readonly activity: ExportActivity | null;
}

export function ExportSummary({
  branch,
  options,
  sourceCount,
  activity,
}: ExportSummaryProps): ReactNode {
  const { t } = useTranslation(['export', 'common', 'sources']);
  const details = joinDetails([
    branch && t('common:familyCount', { count: branch.families.size }),
    sourceCount === 0 ? null : t('sources:sourceCount', { count: sourceCount }),
    t('format'),
  ]);
  const title = branch ? t('common:personCount', { count: branch.people.size }) : '';
  return (
    <View style={styles.summary}>
      <SummaryCard icon="document-text-outline" title={title} subtitle={details}>
        <View style={styles.notices}>
          <AppText variant="caption">{t(`contents.${getContentsKey(options)}`)}</AppText>
          <AppText variant="caption">{t(activity?.name ?? 'userDataNotice')}</AppText>
        </View>
        {activity && (
          <View style={styles.progress}>
            <ProgressBar progress={activity.progress} label={t(activity.name)} />
          </View>
        )}
      </SummaryCard>
    </View>
  );
}

function getContentsKey(options: PrivacyOptions): 'everything' | 'details' | 'allowlist' {
  if (!options.hidesLivingPeople) return 'everything';
  return options.includesDetails ? 'details' : 'allowlist';
}

const styles = StyleSheet.create({
  summary: { flexGrow: 1 },
  notices: { gap: 4 },
  // It lies in the card's bottom padding, so that the buttons do not move when it appears.
  progress: { position: 'absolute', right: CARD_PADDING, bottom: 6, left: CARD_PADDING },
});
