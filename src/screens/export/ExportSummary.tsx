import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ProgressBar } from '@/components/ProgressBar';
import type { PrivacyOptions } from '@/domain/analysis/privacy/createRedactor';
import type { Branch } from '@/domain/export/selectBranch';
import { joinDetails } from '@/i18n/format/formatText';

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
  return (
    <View style={styles.summary}>
      <AppText variant="display" color="primary" align="center" aria-live="polite">
        {branch && t('common:personCount', { count: branch.people.size })}
      </AppText>
      <AppText align="center">{details}</AppText>
      <AppText variant="caption" align="center">
        {t(`contents.${getContentsKey(options)}`)}
      </AppText>
      <AppText variant="caption" align="center">
        {t(activity?.name ?? 'userDataNotice')}
      </AppText>
      <View style={styles.progress}>
        {activity && <ProgressBar progress={activity.progress} label={t(activity.name)} />}
      </View>
    </View>
  );
}

function getContentsKey(options: PrivacyOptions): 'everything' | 'details' | 'allowlist' {
  if (!options.hidesLivingPeople) return 'everything';
  return options.includesDetails ? 'details' : 'allowlist';
}

const styles = StyleSheet.create({
  summary: { flexGrow: 1, justifyContent: 'center', gap: 4 },
  progress: { alignSelf: 'center', justifyContent: 'flex-end', width: 200, height: 12 },
});
