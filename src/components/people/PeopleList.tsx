import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Person } from '@/domain/model/records';
import { formatPersonCaption } from '@/i18n/format/formatPersonCaption';
import { formatPersonName } from '@/i18n/format/formatText';
import { SCREEN_MARGIN } from '@/theme/metrics';

import { AppText } from '../AppText';
import { BookmarkButton } from './BookmarkButton';
import { Divider } from '../Divider';
import { HighlightedText } from '../HighlightedText';
import { PagedList } from '../PagedList';
import { PersonRow } from './PersonRow';

const NO_WORDS: readonly string[] = [];

interface PeopleListProps {
  readonly people: readonly Person[];
  readonly onSelect: (person: Person) => void;
  /** The folded words to highlight in each name. */
  readonly words?: readonly string[];
  /** Returns a further line with the reason why the person is listed. */
  readonly formatReason?: (person: Person) => string;
  /** Shows the number of people above the first row. */
  readonly showsCount?: boolean;
  /** See `PagedList`. */
  readonly resetKey?: unknown;
}

/** A full-width list of people, each with a bookmark star. */
export function PeopleList({
  people,
  onSelect,
  words = NO_WORDS,
  formatReason,
  showsCount = false,
  resetKey,
}: PeopleListProps): ReactNode {
  const { t } = useTranslation();
  const renderPerson = useCallback(
    ({ item: person }: { item: Person }) => (
      <View style={styles.line}>
        <PersonRow
          person={person}
          title={<HighlightedText text={formatPersonName(person)} words={words} />}
          subtitle={formatPersonCaption(person)}
          reason={formatReason?.(person)}
          hasChevron={false}
          onPress={() => onSelect(person)}
          style={styles.row}
        />
        <BookmarkButton person={person} outlineColor="caption" />
      </View>
    ),
    [words, formatReason, onSelect],
  );
  const header = showsCount && (
    <AppText variant="sectionTitle" style={styles.count}>
      {t('personCount', { count: people.length })}
    </AppText>
  );
  return (
    <PagedList
      data={people}
      header={header}
      renderItem={renderPerson}
      resetKey={resetKey}
      ItemSeparatorComponent={Separator}
      contentContainerStyle={styles.content}
    />
  );
}

function Separator(): ReactNode {
  return <Divider inset={SCREEN_MARGIN} />;
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: 0 },
  count: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 8 },
  line: { flexDirection: 'row', alignItems: 'center', paddingRight: 8 },
  row: { flex: 1, paddingLeft: SCREEN_MARGIN, paddingRight: 0 },
});
