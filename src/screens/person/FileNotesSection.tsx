import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { ExpandableText } from '@/components/ExpandableText';
import { Section } from '@/components/Section';
import { useExpandableList } from '@/components/useExpandableList';
import type { FileNote } from '@/domain/analysis/person/readPersonRecords';
import type { Family, Person } from '@/domain/model/records';
import { getSpouseInFamily } from '@/domain/model/relatives';
import { formatPersonName } from '@/i18n/format/formatText';

const INITIAL_NOTE_COUNT = 5;

interface FileNotesSectionProps {
  readonly person: Person;
  readonly notes: readonly FileNote[];
}

export function FileNotesSection({ person, notes }: FileNotesSectionProps): ReactNode {
  const { t } = useTranslation('person');
  const { visibleItems, showMoreButton } = useExpandableList(notes, INITIAL_NOTE_COUNT);

  function formatFamilyCaption(family: Family): string {
    const spouse = getSpouseInFamily(person, family);
    return spouse ? t('familyNoteWithSpouse', { name: formatPersonName(spouse) }) : t('familyNote');
  }

  if (notes.length === 0) return null;
  return (
    <Section title={t('sections.fileNotes')}>
      {visibleItems.map(({ owner, text }, index) => (
        <Card key={index}>
          {owner.kind === 'family' && (
            <AppText variant="caption" style={styles.caption}>
              {formatFamilyCaption(owner)}
            </AppText>
          )}
          <ExpandableText text={text} />
        </Card>
      ))}
      {showMoreButton}
    </Section>
  );
}

const styles = StyleSheet.create({
  caption: { marginBottom: 4 },
});
