import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FilterChip } from '../FilterChip';

interface BookmarkedChipProps {
  readonly isSelected: boolean;
  readonly onChange: (isSelected: boolean) => void;
}

export function BookmarkedChip({ isSelected, onChange }: BookmarkedChipProps): ReactNode {
  const { t } = useTranslation('people');
  return (
    <FilterChip
      label={t('bookmarked')}
      icon={isSelected ? 'star' : 'star-outline'}
      isSelected={isSelected}
      onPress={() => onChange(!isSelected)}
    />
  );
}
