import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { PersonRow } from '@/components/people/PersonRow';
import { Touchable } from '@/components/Touchable';
import type { OutlineRow } from '@/domain/analysis/lineage/DescendantOutline';
import { useOpenPerson } from '@/hooks/useAppNavigation';
import { formatPersonName } from '@/i18n/format/formatText';
import { CARD_RADIUS, MAX_CONTENT_WIDTH } from '@/theme/metrics';
import { usePalette } from '@/theme/themes';

import { DescendantCountBadge } from './DescendantCountBadge';
import {
  formatCountNote,
  formatPartners,
  formatRowPosition,
  formatRowSubtitle,
} from './formatOutline';

const INDENT = 22;
const TOGGLE_WIDTH = 44;
/** Indentation leaves a row at least this width, in units of the font scale. */
const MIN_ROW_WIDTH = 300;
const MIN_INDENT_LEVEL_COUNT = 1;

interface OutlineRowViewProps {
  readonly row: OutlineRow;
  readonly isExpanded: boolean;
  readonly onToggle: (row: OutlineRow) => void;
}

export const OutlineRowView = memo(function OutlineRowView({
  row,
  isExpanded,
  onToggle,
}: OutlineRowViewProps): ReactNode {
  const { t } = useTranslation('lineage');
  const borderColor = usePalette().outlineVariant;
  const openPerson = useOpenPerson();
  const maxLevelCount = useMaxIndentLevelCount();
  const { person, generation, childRows } = row;
  const levelCount = Math.min(generation - 1, maxLevelCount);
  const isIndentLimited = generation - 1 > maxLevelCount;
  const notes = [isIndentLimited && formatRowPosition(row), formatCountNote(row)].filter(Boolean);
  const partners = row.kind === 'descendant' ? formatPartners(person) : '';
  const detail = (partners !== '' || notes.length > 0) && (
    <>
      {partners !== '' && <Icon name="heart-outline" size={12} color="marriage" />}
      {[partners && ` ${partners}`, ...notes].filter(Boolean).join('\n')}
    </>
  );
  return (
    <View style={[styles.line, { paddingLeft: levelCount * INDENT }]}>
      {Array.from({ length: levelCount }, (_, level) => (
        <View
          key={level}
          style={[styles.guide, { left: level * INDENT + TOGGLE_WIDTH / 2, borderColor }]}
        />
      ))}
      {childRows.length > 0 ? (
        <Touchable
          aria-label={t('descendants.childrenOf', { name: formatPersonName(person) })}
          aria-expanded={isExpanded}
          onPress={() => onToggle(row)}
          style={styles.toggle}
        >
          <Icon name={isExpanded ? 'chevron-down' : 'chevron-forward'} color="caption" />
        </Touchable>
      ) : (
        <View style={styles.toggle} />
      )}
      <PersonRow
        person={person}
        titleColor={row.kind === 'descendant' ? undefined : 'onSurfaceVariant'}
        subtitle={formatRowSubtitle(row)}
        detail={detail}
        hasChevron={false}
        onPress={() => openPerson(person)}
        style={styles.person}
      />
      {childRows.length > 0 && !isExpanded && (
        <DescendantCountBadge person={person} onPress={() => onToggle(row)} />
      )}
    </View>
  );
});

function useMaxIndentLevelCount(): number {
  const { width, fontScale } = useWindowDimensions();
  const spareWidth = Math.min(width, MAX_CONTENT_WIDTH) - MIN_ROW_WIDTH * fontScale;
  return Math.max(Math.floor(spareWidth / INDENT), MIN_INDENT_LEVEL_COUNT);
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', marginLeft: 4, marginRight: 12 },
  guide: { position: 'absolute', top: 0, bottom: 0, borderLeftWidth: 1 },
  toggle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: TOGGLE_WIDTH,
    borderRadius: CARD_RADIUS,
  },
  person: { flex: 1, gap: 10, paddingHorizontal: 0, paddingVertical: 5, borderRadius: CARD_RADIUS },
});
