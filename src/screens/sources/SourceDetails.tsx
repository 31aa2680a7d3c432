import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { RowGroup } from '@/components/Card';
import { FieldList } from '@/components/evidence/FieldList';
import { IconTile } from '@/components/IconTile';
import { MenuRow } from '@/components/MenuRow';
import { MediaStrip } from '@/components/photos/MediaStrip';
import { Section } from '@/components/Section';
import { readSource, type Repository } from '@/domain/analysis/evidence/readSource';
import { readStructureMedia } from '@/domain/analysis/photos/readLinkedMedia';
import type { FamilyTree } from '@/domain/model/FamilyTree';
import type { GedNode } from '@/domain/model/GedNode';
import { useDetailsBesideMedia, useStoredMedia } from '@/hooks/useMedia';
import { formatCardFields, formatDetail } from '@/i18n/format/formatDetails';
import { formatSourceTitle } from '@/i18n/format/formatEvidence';

/** Some programs put a whole bibliography entry in the title. */
const MAX_LARGE_TITLE_LENGTH = 60;

interface SourceDetailsProps {
  readonly tree: FamilyTree;
  readonly record: GedNode;
}

export function SourceDetails({ tree, record }: SourceDetailsProps): ReactNode {
  const { t } = useTranslation('sources');
  const source = useMemo(() => readSource(tree, record), [tree, record]);
  const media = useStoredMedia(useMemo(() => readStructureMedia(tree, record), [tree, record]));
  const details = useDetailsBesideMedia(source.details);
  const title = formatSourceTitle(source);
  const { mainFields, moreFields } = formatCardFields(details);
  return (
    <>
      <View style={styles.titles}>
        <IconTile icon="book-outline" size={64} />
        <AppText
          variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'title'}
          role="heading"
          align="center"
          selectable
          style={[styles.text, styles.title]}
        >
          {title}
        </AppText>
        {source.author !== null && (
          <AppText align="center" selectable style={styles.text}>
            {source.author}
          </AppText>
        )}
      </View>
      {details.length + media.length > 0 && (
        <RowGroup>
          {mainFields.length > 0 && <FieldList fields={mainFields} />}
          {media.length > 0 && <MediaStrip tree={tree} items={media} />}
          {moreFields.length > 0 && <FieldList title={t('moreDetails')} fields={moreFields} />}
        </RowGroup>
      )}
      {source.repositories.length > 0 && (
        <Section title={t('fields.repository')}>
          {source.repositories.map((repository, index) => (
            <RepositoryCard key={index} repository={repository} />
          ))}
        </Section>
      )}
    </>
  );
}

function RepositoryCard({ repository }: { readonly repository: Repository }): ReactNode {
  const { t } = useTranslation('sources');
  const fields = repository.details.map(formatDetail);
  return (
    <RowGroup>
      <MenuRow icon="library-outline" title={repository.name ?? t('source.unnamedRepository')} />
      {fields.length > 0 && <FieldList fields={fields} />}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  titles: { alignItems: 'center', gap: 4 },
  text: { alignSelf: 'stretch' },
  title: { marginTop: 8 },
});
