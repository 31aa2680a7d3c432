import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { AppText } from '@/components/AppText';
import { RadioCard } from '@/components/RadioCard';
import { Section } from '@/components/Section';
import { isLineal, type Relationship } from '@/domain/analysis/relationship/Relationship';
import { getCoupleStatus } from '@/domain/model/unions';
import { formatCompactRelationshipLabel } from '@/i18n/format/formatRelationship';
import { formatPersonName } from '@/i18n/format/formatText';
import { MAX_CONTROL_FONT_SCALE, SCREEN_MARGIN } from '@/theme/metrics';

const CHOICE_WIDTH = 156;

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
  const { fontScale } = useWindowDimensions();
  const width = CHOICE_WIDTH * Math.min(Math.max(fontScale, 1), MAX_CONTROL_FONT_SCALE);

  /** Names the ancestor's child, which tells most lines to one ancestor apart. */
  function formatDirectLine({ first, second }: Relationship): string {
    const child = [...first.line.slice(1), ...second.line.slice(1)].pop();
    return child
      ? t('list.ancestor', { first: formatPersonName(child.person) })
      : t('path.directLine');
  }

  function formatOrigin(relationship: Relationship): string {
    const unionStatuses = [relationship.first, relationship.second].flatMap(({ person, spouse }) =>
      spouse ? getCoupleStatus(person, spouse) : [],
    );
    if (unionStatuses.some(({ isMarriage }) => !isMarriage)) return t('list.partnership');
    if (unionStatuses.length > 0) return t('list.marriage');
    if (isLineal(relationship)) return formatDirectLine(relationship);
    const [first, second] = relationship.commonAncestors.map(formatPersonName);
    if (first === undefined) return t('path.unrecordedParents');
    return second === undefined
      ? t('list.ancestor', { first })
      : t('list.couple', { first, second });
  }

  function renderChoice(relationship: Relationship, index: number): ReactNode {
    const isSelected = relationship === selectedRelationship;

    return (
      <RadioCard
        key={index}
        isSelected={isSelected}
        onPress={() => onSelect(relationship)}
        style={[styles.choice, { width }]}
      >
        <AppText variant="label" color={isSelected ? 'primary' : 'onSurface'}>
          {formatCompactRelationshipLabel(relationship)}
        </AppText>
        <AppText variant="caption" color="onSurfaceVariant">
          {formatOrigin(relationship)}
        </AppText>
      </RadioCard>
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
  choice: { gap: 2, padding: 12 },
});
