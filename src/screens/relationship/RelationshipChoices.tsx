import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Section } from '@/components/Section';
import { Touchable } from '@/components/Touchable';
import { isLineal, type Relationship } from '@/domain/analysis/relationship/Relationship';
import { formatRelationshipLabel } from '@/i18n/format/formatRelationship';
import { formatPersonName } from '@/i18n/format/formatText';
import { CARD_RADIUS, SCREEN_MARGIN } from '@/theme/metrics';
import { usePalette } from '@/theme/themes';

interface RelationshipChoicesProps {
  readonly relationships: readonly Relationship[];
  readonly selectedRelationship: Relationship;
  readonly onSelect: (relationship: Relationship) => void;
}

/** Lists the distinct relationships of two people; the selected one is drawn below. */
export function RelationshipChoices({
  relationships,
  selectedRelationship,
  onSelect,
}: RelationshipChoicesProps): ReactNode {
  const { t } = useTranslation('relationship');
  const palette = usePalette();

  function formatOrigin(relationship: Relationship): string {
    if (relationship.first.spouse || relationship.second.spouse) return t('list.marriage');
    if (isLineal(relationship)) return t('path.directLine');
    const [first, second] = relationship.commonAncestors.map(formatPersonName);
    if (first === undefined) return t('path.unrecordedParents');
    return second === undefined
      ? t('list.ancestor', { first })
      : t('list.couple', { first, second });
  }

  function renderChoice(relationship: Relationship, index: number): ReactNode {
    const isSelected = relationship === selectedRelationship;
    const colors = isSelected
      ? { backgroundColor: palette.primaryContainer, borderColor: palette.primary }
      : { backgroundColor: palette.surface, borderColor: palette.surfaceBorder };
    return (
      <Touchable
        key={index}
        role="radio"
        aria-checked={isSelected}
        onPress={() => onSelect(relationship)}
        style={[styles.choice, colors]}
      >
        <AppText variant="label" color={isSelected ? 'primary' : 'onSurface'}>
          {formatRelationshipLabel(relationship)}
        </AppText>
        <AppText variant="caption" color="onSurfaceVariant" numberOfLines={2}>
          {formatOrigin(relationship)}
        </AppText>
      </Touchable>
    );
  }

  return (
    <Section title={t('list.title')}>
      <ScrollView
        horizontal
        role="radiogroup"
        showsHorizontalScrollIndicator={false}
        style={styles.scrollView}
        contentContainerStyle={styles.choices}
      >
        {relationships.map(renderChoice)}
      </ScrollView>
    </Section>
  );
}

const styles = StyleSheet.create({
  scrollView: { marginHorizontal: -SCREEN_MARGIN },
  choices: { flexGrow: 1, gap: 8, paddingHorizontal: SCREEN_MARGIN },
  choice: {
    flexGrow: 1,
    gap: 2,
    width: 156,
    padding: 12,
    borderWidth: 1,
    borderRadius: CARD_RADIUS,
  },
});
