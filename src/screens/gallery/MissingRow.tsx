import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuRow } from '@/components/MenuRow';
import { isRemotePath } from '@/domain/analysis/photos/mediaCatalog';
import type { MediaItem } from '@/domain/analysis/photos/mediaIndex';
import { useOpenPerson } from '@/hooks/useAppNavigation';
import { formatMediaTitle } from '@/i18n/format/formatMedia';
import { formatPersonName } from '@/i18n/format/formatText';

/** The title, people and path of a file that is not stored. It opens the first of the people. */
export function MissingRow({ item }: { readonly item: MediaItem }): ReactNode {
  const { t } = useTranslation('photos');
  const openPerson = useOpenPerson();
  const [person] = item.people;
  const name = person && formatPersonName(person);
  const otherCount = item.people.length - 1;
  const peopleText = otherCount > 0 ? t('missing.people', { name, count: otherCount }) : name;
  const title = formatMediaTitle(item);
  const fileIcon = item.kind === 'photo' ? 'image-outline' : 'document-text-outline';
  return (
    <MenuRow
      icon={isRemotePath(item.filePath) ? 'cloud-offline-outline' : fileIcon}
      iconColor="caption"
      title={title}
      subtitle={[peopleText !== title && peopleText, item.filePath].filter(Boolean).join('\n')}
      onPress={person && (() => openPerson(person))}
    />
  );
}
