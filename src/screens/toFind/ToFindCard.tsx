import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { RowGroup } from '@/components/Card';
import { Icon, type IconName } from '@/components/Icon';
import { PersonRow } from '@/components/people/PersonRow';
import { Touchable } from '@/components/Touchable';
import type { ToFindEntry } from '@/domain/analysis/toFind/buildToFindList';
import type { Gap } from '@/domain/analysis/toFind/Gap';
import { useOpenPerson } from '@/hooks/useAppNavigation';
import { useIsCompactLayout } from '@/hooks/useScaledWindowWidth';
import { CARD_PADDING } from '@/theme/metrics';

import { formatGap } from './formatGap';

const ICONS: Readonly<Record<Gap['kind'], IconName>> = {
  name: 'person-outline',
  parent: 'people-outline',
  dateAndPlace: 'calendar-outline',
  date: 'calendar-outline',
  exactDate: 'calendar-outline',
  place: 'location-outline',
  exactPlace: 'location-outline',
  source: 'book-outline',
};

/** The width of the avatar and its gap, which aligns the lines with the name. */
const AVATAR_COLUMN_WIDTH = 52;

export const ToFindCard = memo(function ToFindCard({
  entry: { person, gaps, note },
}: {
  readonly entry: ToFindEntry;
}): ReactNode {
  const openPerson = useOpenPerson();
  const isCompact = useIsCompactLayout();
  return (
    <RowGroup style={styles.card}>
      <Touchable onPress={() => openPerson(person)}>
        <PersonRow person={person} hasChevron />
        <View style={[styles.lines, !isCompact && styles.indented]}>
          {gaps.map((gap, index) => (
            <Line key={index} icon={ICONS[gap.kind]} text={formatGap(gap, person)} />
          ))}
          {note !== null && <Line icon="create-outline" text={note} isNote />}
        </View>
      </Touchable>
    </RowGroup>
  );
});

interface LineProps {
  readonly icon: IconName;
  readonly text: string;
  readonly isNote?: boolean;
}

function Line({ icon, text, isNote = false }: LineProps): ReactNode {
  return (
    <View style={styles.line}>
      <View style={styles.icon}>
        <Icon name={icon} size={16} color="caption" />
      </View>
      <AppText
        variant={isNote ? 'quote' : 'body'}
        color="onSurfaceVariant"
        numberOfLines={isNote ? 4 : undefined}
        style={styles.text}
      >
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: 10 },
  lines: { gap: 4, paddingHorizontal: CARD_PADDING, paddingBottom: 12 },
  indented: { marginLeft: AVATAR_COLUMN_WIDTH },
  line: { flexDirection: 'row', gap: 8 },
  icon: { paddingTop: 2 },
  text: { flex: 1 },
});
