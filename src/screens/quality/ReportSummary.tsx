import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppButton } from '@/components/AppButton';
import { AppText } from '@/components/AppText';
import { IconTile } from '@/components/IconTile';
import type { QualityReport } from '@/domain/analysis/quality/checkQuality';

import { ShareReportDialog } from './ShareReportDialog';

interface ReportSummaryProps {
  readonly report: QualityReport;
  readonly fileName: string;
}

export function ReportSummary({ report, fileName }: ReportSummaryProps): ReactNode {
  const { t } = useTranslation('quality');
  const [isSharing, setIsSharing] = useState(false);
  const title = t('issueCount', { count: report.issueCount });

  if (report.issueCount === 0) {
    return (
      <View style={styles.summary}>
        <IconTile icon="shield-checkmark-outline" color="success" size={80} />
        <AppText variant="title" role="heading" align="center">
          {title}
        </AppText>
        <AppText align="center">{t('allPassed', { count: report.ruleResults.length })}</AppText>
      </View>
    );
  }
  return (
    <View style={styles.summary}>
      <AppText variant="title" color="primary" role="heading" align="center">
        {title}
      </AppText>
      <AppText align="center" style={styles.advice}>
        {t('advice')}
      </AppText>
      <AppButton
        mode="outlined"
        icon="share-outline"
        label={t('share.action')}
        onPress={() => setIsSharing(true)}
      />
      {isSharing && (
        <ShareReportDialog
          report={report}
          fileName={fileName}
          onDismiss={() => setIsSharing(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: 8, paddingTop: 4, paddingBottom: 12 },
  advice: { maxWidth: 360, marginBottom: 8 },
});
