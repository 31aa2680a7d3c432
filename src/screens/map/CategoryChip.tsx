import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceSheet } from '@/components/ChoiceSheet';
import type { IconName } from '@/components/Icon';
import { MenuChip } from '@/components/MenuChip';
import type { MapCategory } from '@/domain/analysis/map/loadMapData';

const CHOICES = [
  { value: 'all', icon: 'albums-outline' },
  { value: 'birth', icon: 'sunny-outline' },
  { value: 'marriage', icon: 'heart-outline' },
  { value: 'death', icon: 'moon-outline' },
  { value: 'other', icon: 'clipboard-outline' },
] as const satisfies readonly { value: MapCategory; icon: IconName }[];

interface CategoryChipProps {
  readonly category: MapCategory;
  readonly onChange: (category: MapCategory) => void;
}

export function CategoryChip({ category, onChange }: CategoryChipProps): ReactNode {
  const { t } = useTranslation('map');
  const [isOpen, setIsOpen] = useState(false);
  const label = t(`categories.${category}`);
  return (
    <>
      <MenuChip
        label={label}
        accessibilityLabel={t('changeCategory', { category: label })}
        isHighlighted={category !== 'all'}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ChoiceSheet
          title={t('chooseCategory')}
          choices={CHOICES.map((choice) => ({ ...choice, title: t(`categories.${choice.value}`) }))}
          value={category}
          onSelect={(value) => {
            setIsOpen(false);
            onChange(value);
          }}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
