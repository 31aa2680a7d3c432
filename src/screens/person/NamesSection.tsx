import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RowGroup } from '@/components/Card';
import { CitationCount } from '@/components/evidence/CitationCount';
import { FieldList } from '@/components/evidence/FieldList';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import { useExpandableList } from '@/components/useExpandableList';

import type { NameTexts } from './formatPersonEvidence';

const INITIAL_NAME_COUNT = 6;

interface NamesSectionProps {
  readonly names: readonly NameTexts[];
  readonly onOpenCitations: () => void;
}

export function NamesSection({ names, onOpenCitations }: NamesSectionProps): ReactNode {
  const { t } = useTranslation('sources');
  const { visibleItems, showMoreButton } = useExpandableList(names, INITIAL_NAME_COUNT);
  if (names.length === 0) return null;
  return (
    <Section title={t('person.names')}>
      <RowGroup>
        {visibleItems.map(({ text, kind, citationCount, fields }, index) => (
          <View key={index}>
            <ListRow
              title={text}
              subtitle={kind}
              trailing={<CitationCount count={citationCount} />}
              onPress={citationCount > 0 ? onOpenCitations : undefined}
            />
            {fields.length > 0 && <FieldList fields={fields} style={styles.fields} />}
          </View>
        ))}
        {showMoreButton}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  fields: { paddingTop: 0 },
});
