import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/Card';
import { MenuRow } from '@/components/MenuRow';
import { Section } from '@/components/Section';
import { useAnnotationRecords } from '@/hooks/useAnnotationRecords';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { getAnnotationIndex } from '@/stores/annotations/annotationIndex';

/** Links to the carry-over, once any file has a note or a bookmark. */
export function OtherVersionsSection(): ReactNode {
  const { t } = useTranslation('carryOver');
  const navigation = useAppNavigation();
  const hasAnnotations = getAnnotationIndex(useAnnotationRecords()).annotatedPeople.length > 0;

  if (!hasAnnotations) return null;
  return (
    <Section title={t('versions.title')}>
      <RowGroup>
        <MenuRow
          icon="link-outline"
          title={t('versions.links')}
          subtitle={t('versions.linksSubtitle')}
          onPress={() => navigation.navigate('CarryOver')}
        />
      </RowGroup>
    </Section>
  );
}
