import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppButton } from '@/components/AppButton';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { formatAnnotationSummary } from '@/i18n/format/formatAnnotations';
import type { PersonRecords } from '@/stores/annotations/annotationIndex';
import { countOfferedAnnotations } from '@/stores/carryOver/countOfferedAnnotations';
import { selectItems, type CarryOverItem } from '@/stores/carryOver/planCarryOver';

interface CarryOverSummaryProps {
  readonly records: PersonRecords;
  readonly items: readonly CarryOverItem[];
  readonly onAccept: () => Promise<void>;
}

export function CarryOverSummary({ records, items, onAccept }: CarryOverSummaryProps): ReactNode {
  const { t } = useTranslation('carryOver');
  const [isAccepting, setIsAccepting] = useState(false);
  const matchedItems = useMemo(() => selectItems(items, 'matched'), [items]);
  const counts = useMemo(
    () => countOfferedAnnotations(records, items, matchedItems),
    [records, items, matchedItems],
  );

  async function acceptMatches(): Promise<void> {
    setIsAccepting(true);
    await onAccept();
    setIsAccepting(false);
  }

  function getStatus(): { icon: IconName; title: string } {
    const annotations = formatAnnotationSummary(counts);
    if (annotations) return { icon: 'link-outline', title: t('summary.ready', { annotations }) };
    if (matchedItems.length > 0)
      return { icon: 'link-outline', title: t('summary.copies', { count: matchedItems.length }) };
    const count = selectItems(items, 'unmatched').length;
    return count > 0
      ? { icon: 'help-outline', title: t('summary.undecided', { count }) }
      : { icon: 'checkmark-outline', title: t('summary.complete') };
  }

  const { icon, title } = getStatus();
  return (
    <Card style={styles.card}>
      <IconTile icon={icon} size={56} />
      <View style={styles.texts}>
        <AppText variant="heading" role="heading" align="center">
          {title}
        </AppText>
        <AppText align="center">{t('summary.explanation')}</AppText>
      </View>
      {matchedItems.length > 0 && (
        <AppButton
          label={t('accept')}
          isLoading={isAccepting}
          onPress={() => void acceptMatches()}
          style={styles.button}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: 12, marginTop: 4, paddingVertical: 20 },
  texts: { alignSelf: 'stretch', gap: 4 },
  button: { alignSelf: 'stretch', marginTop: 4 },
});
