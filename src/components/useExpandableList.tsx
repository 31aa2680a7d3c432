import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppButton } from './AppButton';

const EXPANSION_FACTOR = 3;

interface ExpandableList<Item> {
  readonly visibleItems: readonly Item[];
  /** Null once every item is visible. */
  readonly showMoreButton: ReactNode;
}

/** Limits a section to `initialCount` items until the user asks for more. */
export function useExpandableList<Item>(
  items: readonly Item[],
  initialCount: number,
): ExpandableList<Item> {
  const { t } = useTranslation('person');
  const [visibleCount, setVisibleCount] = useState(initialCount);
  const hiddenCount = items.length - visibleCount;
  return {
    visibleItems: items.slice(0, visibleCount),
    showMoreButton:
      hiddenCount > 0 ? (
        <AppButton
          mode="text"
          label={t('showMore', { count: hiddenCount })}
          onPress={() => setVisibleCount(visibleCount + initialCount * EXPANSION_FACTOR)}
        />
      ) : null,
  };
}
