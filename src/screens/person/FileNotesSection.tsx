import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppButton } from '@/components/AppButton';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Section } from '@/components/Section';
import type { FileNote } from '@/domain/analysis/person/readPersonRecords';
import { splitIntoBlocks } from '@/domain/analysis/text/splitIntoBlocks';
import type { Family, Person } from '@/domain/model/records';
import { getSpouseInFamily } from '@/domain/model/relatives';
import { formatPersonName } from '@/i18n/format/formatText';

import { useExpandableList } from './useExpandableList';

const INITIAL_NOTE_COUNT = 5;
const EXCERPT_LENGTH = 600;

/** A native text view of a longer block is slow to lay out and can fail to draw. */
const BLOCK_LENGTH = 3000;
const BLOCKS_PER_EXPANSION = 5;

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
          <NoteText text={text} />
        </Card>
      ))}
      {showMoreButton}
    </Section>
  );
}

function NoteText({ text }: { readonly text: string }): ReactNode {
  const { t } = useTranslation('person');
  const [expansionCount, setExpansionCount] = useState(0);
  const { blocks, isComplete } =
    expansionCount === 0
      ? splitIntoBlocks(text, EXCERPT_LENGTH, 1)
      : splitIntoBlocks(text, BLOCK_LENGTH, expansionCount * BLOCKS_PER_EXPANSION);
  return (
    <>
      {blocks.map((block, index) => (
        <AppText key={index} selectable>
          {block.replace(/\n$/, '')}
        </AppText>
      ))}
      {!isComplete && (
        <AppButton
          mode="text"
          label={t('readMore')}
          onPress={() => setExpansionCount(expansionCount + 1)}
          style={styles.button}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  caption: { marginBottom: 4 },
  button: { marginBottom: -12 },
});
