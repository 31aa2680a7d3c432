import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Person } from '@/domain/model/records';
import { useBookmark } from '@/hooks/useBookmark';
import { formatPersonName } from '@/i18n/format/formatText';
import type { ColorRole } from '@/theme/palettes';

import { IconButton } from '../IconButton';

interface BookmarkButtonProps {
  readonly person: Person;
  /** The colour of the empty star. */
  readonly outlineColor: ColorRole;
}

export function BookmarkButton({ person, outlineColor }: BookmarkButtonProps): ReactNode {
  const { t } = useTranslation('people');
  const { isBookmarked, toggleBookmark } = useBookmark(person);
  return (
    <IconButton
      icon={isBookmarked ? 'star' : 'star-outline'}
      color={isBookmarked ? 'primary' : outlineColor}
      label={t(isBookmarked ? 'removeBookmark' : 'addBookmark', { name: formatPersonName(person) })}
      onPress={toggleBookmark}
    />
  );
}
