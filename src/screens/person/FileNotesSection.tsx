import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { RowGroup } from '@/components/Card';
import { ExpandableText } from '@/components/ExpandableText';
import { MenuRow } from '@/components/MenuRow';
import { Section } from '@/components/Section';
import { useExpandableList } from '@/components/useExpandableList';
import { readCitation } from '@/domain/analysis/evidence/readCitation';
import type { FamilyTree } from '@/domain/model/FamilyTree';
import type { GedNode } from '@/domain/model/GedNode';
import { formatCitationTitle } from '@/i18n/format/formatEvidence';
import { CARD_PADDING } from '@/theme/metrics';

import type { NoteTexts } from './formatPersonEvidence';

const INITIAL_NOTE_COUNT = 5;

interface FileNotesSectionProps {
  readonly tree: FamilyTree;
  readonly notes: readonly NoteTexts[];
  readonly onOpenCitations: () => void;
}

export function FileNotesSection({
  tree,
  notes,
  onOpenCitations,
}: FileNotesSectionProps): ReactNode {
  const { t } = useTranslation('person');
  const { visibleItems, showMoreButton } = useExpandableList(notes, INITIAL_NOTE_COUNT);
  if (notes.length === 0) return null;
  return (
    <Section title={t('sections.fileNotes')}>
      {visibleItems.map(({ caption, text, citationNodes }, index) => (
        <RowGroup key={index}>
          <View style={styles.note}>
            {caption !== null && <AppText variant="caption">{caption}</AppText>}
            <ExpandableText text={text} />
          </View>
          {citationNodes[0] && (
            <NoteSourceRow
              tree={tree}
              firstNode={citationNodes[0]}
              count={citationNodes.length}
              onPress={onOpenCitations}
            />
          )}
        </RowGroup>
      ))}
      {showMoreButton}
    </Section>
  );
}

interface NoteSourceRowProps {
  readonly tree: FamilyTree;
  readonly firstNode: GedNode;
  readonly count: number;
  readonly onPress: () => void;
}

function NoteSourceRow({ tree, firstNode, count, onPress }: NoteSourceRowProps): ReactNode {
  const { t } = useTranslation('sources');
  const citation = useMemo(() => readCitation(tree, firstNode), [tree, firstNode]);
  return (
    <MenuRow
      icon="book-outline"
      title={formatCitationTitle(citation)}
      subtitle={t('person.noteSources', { count })}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  note: { gap: 4, padding: CARD_PADDING },
});
