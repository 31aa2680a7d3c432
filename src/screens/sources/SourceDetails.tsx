import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { RowGroup } from '@/components/Card';
import { createFields, FieldList } from '@/components/evidence/FieldList';
import { IconTile } from '@/components/IconTile';
import { MenuRow } from '@/components/MenuRow';
import { Section } from '@/components/Section';
import type { Repository, Source } from '@/domain/analysis/evidence/readSource';
import { formatSourceTitle } from '@/i18n/format/formatEvidence';

/** Some programs put a whole bibliography entry in the title. */
const MAX_LARGE_TITLE_LENGTH = 60;

export function SourceDetails({ source }: { readonly source: Source }): ReactNode {
  const { t } = useTranslation('sources');
  const title = formatSourceTitle(source);
  const fields = createFields([
    ['publication', source.publication],
    ['transcription', source.transcriptions],
    ['note', source.notes],
    ['webAddress', source.webAddresses],
  ]);
  return (
    <>
      <View style={styles.titles}>
        <IconTile icon="book-outline" size={64} isRound />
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
      {fields.length > 0 && (
        <RowGroup>
          <FieldList fields={fields} />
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
  const fields = createFields([
    ['callNumber', repository.callNumbers],
    ['webAddress', repository.webAddresses],
  ]);
  return (
    <RowGroup>
      <MenuRow
        icon="library-outline"
        title={repository.name ?? t('source.unnamedRepository')}
        subtitle={repository.address}
      />
      {fields.length > 0 && <FieldList fields={fields} />}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  titles: { alignItems: 'center', gap: 4 },
  text: { alignSelf: 'stretch' },
  title: { marginTop: 8 },
});
