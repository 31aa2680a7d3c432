import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { MenuRow } from '@/components/MenuRow';
import { Section } from '@/components/Section';
import { getFileName, isRemotePath } from '@/domain/analysis/photos/mediaCatalog';
import type { PhotoReference } from '@/domain/analysis/photos/readPersonPhotos';

const MAX_ROW_COUNT = 50;

interface UnavailablePhotosProps {
  readonly references: readonly PhotoReference[];
}

export function UnavailablePhotos({ references }: UnavailablePhotosProps): ReactNode {
  const { t } = useTranslation('photos');
  if (references.length === 0) return null;
  const hiddenCount = references.length - MAX_ROW_COUNT;
  return (
    <Section title={t('gallery.unavailableTitle')}>
      <RowGroup>
        {references.slice(0, MAX_ROW_COUNT).map(({ filePath, caption }, index) => {
          const isRemote = isRemotePath(filePath);
          return (
            <MenuRow
              key={index}
              icon={isRemote ? 'cloud-offline-outline' : 'image-outline'}
              iconColor="caption"
              title={caption ?? t('gallery.untitled')}
              subtitle={isRemote ? t('gallery.remote') : getFileName(filePath)}
            />
          );
        })}
        {hiddenCount > 0 && (
          <ListRow
            title={t('gallery.moreUnavailable', { count: hiddenCount })}
            titleColor="caption"
          />
        )}
      </RowGroup>
    </Section>
  );
}
