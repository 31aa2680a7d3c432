import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/Card';
import { MenuRow } from '@/components/MenuRow';
import { Section } from '@/components/Section';
import { useAnnotationRecords } from '@/hooks/useAnnotationRecords';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { getAnnotationIndex } from '@/stores/annotations/annotationIndex';
import type { OpenFile } from '@/stores/OpenFile';
import { useRecentFiles } from '@/stores/StoresContext';

/** Links to the comparison and to the carry-over, where there is something for them to show. */
export function OtherVersionsSection({ openFile }: { readonly openFile: OpenFile }): ReactNode {
  const { t } = useTranslation(['carryOver', 'more']);
  const navigation = useAppNavigation();
  const hasOtherFile = useRecentFiles().some(({ id }) => id !== openFile.fileHash);
  const hasAnnotations = getAnnotationIndex(useAnnotationRecords()).annotatedPeople.length > 0;

  if (!hasOtherFile && !hasAnnotations) return null;
  return (
    <Section title={t('versions.title')}>
      <RowGroup>
        {hasOtherFile && (
          <MenuRow
            icon="swap-horizontal-outline"
            title={t('more:Compare.title')}
            subtitle={t('more:Compare.subtitle')}
            onPress={() => navigation.navigate('Compare')}
          />
        )}
        {hasAnnotations && (
          <MenuRow
            icon="link-outline"
            title={t('versions.links')}
            subtitle={t('versions.linksSubtitle')}
            onPress={() => navigation.navigate('CarryOver')}
          />
        )}
      </RowGroup>
    </Section>
  );
}
