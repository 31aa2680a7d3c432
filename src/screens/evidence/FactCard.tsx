import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/Card';
import { FieldList } from '@/components/evidence/FieldList';
import { MenuRow } from '@/components/MenuRow';
import { MediaStrip } from '@/components/photos/MediaStrip';
import type { FactVersion } from '@/domain/analysis/evidence/readFactVersion';
import { readEventMedia } from '@/domain/analysis/photos/readLinkedMedia';
import type { FamilyTree } from '@/domain/model/FamilyTree';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDetailsBesideMedia, useStoredMedia } from '@/hooks/useMedia';

import { formatFactCard } from './formatEvidenceCards';

interface FactCardProps {
  readonly tree: FamilyTree;
  readonly version: FactVersion;
}

/** The content of one event, except its people and citations. */
export function FactCard({ tree, version }: FactCardProps): ReactNode {
  const { t } = useTranslation('sources');
  const navigation = useAppNavigation();
  const media = useStoredMedia(useMemo(() => readEventMedia(tree, version.event), [tree, version]));
  const details = useDetailsBesideMedia(version.details);
  const { date, place, mainFields, moreFields } = formatFactCard({ ...version, details });

  return (
    <RowGroup>
      <MenuRow
        icon="calendar-clear-outline"
        title={date}
        titleColor={version.event.dateText ? 'onSurface' : 'caption'}
      />
      {place !== '' && (
        <MenuRow
          icon="location-outline"
          title={place}
          onPress={() => navigation.push('Place', { name: place })}
        />
      )}
      {mainFields.length > 0 && <FieldList fields={mainFields} />}
      {media.length > 0 && <MediaStrip tree={tree} items={media} />}
      {moreFields.length > 0 && <FieldList title={t('moreDetails')} fields={moreFields} />}
    </RowGroup>
  );
}
