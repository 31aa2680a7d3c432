import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { RowGroup } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { MenuRow } from '@/components/MenuRow';
import { PhotoViewer } from '@/components/photos/PhotoViewer';
import { Section } from '@/components/Section';
import type { Person } from '@/domain/model/records';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { usePersonPhotos } from '@/hooks/usePersonPhotos';

import { PhotoStrip } from './PhotoStrip';

interface PersonPhotosSectionProps {
  readonly person: Person;
}

/** Renders nothing for a person without a photo reference. */
export function PersonPhotosSection({ person }: PersonPhotosSectionProps): ReactNode {
  const { t } = useTranslation('photos');
  const navigation = useAppNavigation();
  const { photos, unavailablePhotos } = usePersonPhotos(person);
  const [viewedIndex, setViewedIndex] = useState<number | null>(null);

  function openGallery(): void {
    navigation.push('Gallery', { xref: person.xref });
  }

  if (photos.length === 0 && unavailablePhotos.length === 0) return null;
  return (
    <Section title={t('title')}>
      {photos.length === 0 ? (
        <RowGroup>
          <MenuRow
            icon="images-outline"
            title={t('notIncluded', { count: unavailablePhotos.length })}
            subtitle={t('notIncludedHint')}
            onPress={openGallery}
          />
        </RowGroup>
      ) : (
        <RowGroup>
          <PhotoStrip photos={photos} onSelect={setViewedIndex} />
          <ListRow
            title={t('openGallery')}
            trailing={
              <AppText variant="caption">{t('photoCount', { count: photos.length })}</AppText>
            }
            onPress={openGallery}
          />
        </RowGroup>
      )}
      {viewedIndex !== null && (
        <PhotoViewer
          photos={photos}
          initialIndex={viewedIndex}
          onDismiss={() => setViewedIndex(null)}
        />
      )}
    </Section>
  );
}
