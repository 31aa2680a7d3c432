import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { RowGroup } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { MediaStrip } from '@/components/photos/MediaStrip';
import { Section } from '@/components/Section';
import type { MediaReference } from '@/domain/analysis/photos/readMediaLink';
import type { FamilyTree } from '@/domain/model/FamilyTree';
import type { Person } from '@/domain/model/records';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { formatNumber } from '@/i18n/format/formatText';

interface PersonPhotosSectionProps {
  readonly tree: FamilyTree;
  readonly person: Person;
  /** The result of `usePersonMedia`. */
  readonly items: readonly MediaReference[];
}

export function PersonPhotosSection({ tree, person, items }: PersonPhotosSectionProps): ReactNode {
  const { t } = useTranslation('photos');
  const navigation = useAppNavigation();
  return (
    <Section title={t('title')}>
      <RowGroup>
        <MediaStrip tree={tree} items={items} />
        {items.length > 1 && (
          <ListRow
            title={t('openGallery')}
            trailing={<AppText variant="caption">{formatNumber(items.length)}</AppText>}
            onPress={() => navigation.push('Gallery', { xref: person.xref })}
          />
        )}
      </RowGroup>
    </Section>
  );
}
