import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppButton } from '@/components/AppButton';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import {
  isComplete,
  needsDecision,
  selectAutomaticPart,
  type CarryOverPlan,
} from '@/stores/carryOver/planCarryOver';

import { formatMissingAnnotations } from './formatMissingAnnotations';

interface CarryOverSummaryProps {
  readonly plan: CarryOverPlan;
  readonly fileName: string;
  readonly isCopying: boolean;
  readonly onCopy: () => void;
}

export function CarryOverSummary({
  plan,
  fileName,
  isCopying,
  onCopy,
}: CarryOverSummaryProps): ReactNode {
  const { t } = useTranslation('carryOver');
  const automaticPart = selectAutomaticPart(plan);
  const canCopy = !isComplete(automaticPart);

  function getStatus(): { icon: IconName; title: string } {
    if (canCopy) {
      return {
        icon: 'copy-outline',
        title: t('summary.ready', { annotations: formatMissingAnnotations(automaticPart) }),
      };
    }
    const count = plan.items.filter(needsDecision).length;
    return count > 0
      ? { icon: 'help-outline', title: t('summary.undecided', { count }) }
      : { icon: 'checkmark-outline', title: t('summary.complete') };
  }

  const { icon, title } = getStatus();
  return (
    <Card style={styles.card}>
      <IconTile icon={icon} size={56} isRound />
      <View style={styles.texts}>
        <AppText variant="heading" role="heading" align="center">
          {title}
        </AppText>
        <AppText align="center">{t('summary.source', { fileName })}</AppText>
      </View>
      {canCopy && (
        <AppButton label={t('copy')} isLoading={isCopying} onPress={onCopy} style={styles.button} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: 12, marginTop: 4, paddingVertical: 20 },
  texts: { alignSelf: 'stretch', gap: 4 },
  button: { alignSelf: 'stretch', marginTop: 4 },
});
