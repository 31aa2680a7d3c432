import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppButton } from '@/components/AppButton';
import { AppText } from '@/components/AppText';
import type { IconName } from '@/components/Icon';
import { SummaryCard } from '@/components/SummaryCard';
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
    <SummaryCard icon={icon} title={title}>
      <AppText variant="caption">{t('summary.explanation')}</AppText>
      {matchedItems.length > 0 && (
        <AppButton
          label={t('accept')}
          isLoading={isAccepting}
          onPress={() => void acceptMatches()}
        />
      )}
    </SummaryCard>
  );
}
