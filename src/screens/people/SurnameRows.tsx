import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { HighlightedText } from '@/components/HighlightedText';
import { ListRow } from '@/components/ListRow';
import type { SurnameEntry } from '@/domain/analysis/surnames/buildSurnameList';
import { formatNumber } from '@/i18n/format/formatText';
import { SCREEN_MARGIN } from '@/theme/metrics';
import { usePalette } from '@/theme/themes';

export function InitialHeader({ initial }: { readonly initial: string }): ReactNode {
  const backgroundColor = usePalette().background;
  return (
    <AppText
      variant="heading"
      role="heading"
      color="primary"
      style={[styles.header, { backgroundColor }]}
    >
      {initial}
    </AppText>
  );
}

interface SurnameRowProps {
  readonly entry: SurnameEntry;
  readonly words: readonly string[];
  readonly onSelect: (surname: string) => void;
}

export function SurnameRow({ entry, words, onSelect }: SurnameRowProps): ReactNode {
  const { t } = useTranslation(['people', 'common']);
  const { group, matchCount } = entry;
  const totalCount = group.people.length;
  const surname = group.name || t('common:noSurname');
  const isFiltered = matchCount < totalCount;
  const countText = isFiltered
    ? t('matchCount', { matchCount, totalCount })
    : formatNumber(totalCount);
  const accessibilityLabel = isFiltered
    ? t('filteredSurnameRow', { surname, count: matchCount, totalCount })
    : t('surnameRow', { surname, count: totalCount });
  return (
    <ListRow
      title={group.name ? <HighlightedText text={surname} words={words} /> : surname}
      trailing={<AppText variant="caption">{countText}</AppText>}
      aria-label={accessibilityLabel}
      onPress={() => onSelect(group.name)}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: 6 },
});
