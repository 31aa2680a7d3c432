import { useCallback, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Person } from '@/domain/model/records';
import { formatPersonName } from '@/i18n/format/formatText';

import { BookmarkablePersonRow } from './BookmarkablePersonRow';
import { CardSegment } from '../Card';
import { HighlightedText } from '../HighlightedText';
import { PagedList } from '../PagedList';
import { Section } from '../Section';

const NO_WORDS: readonly string[] = [];

interface PeopleListProps {
  readonly people: readonly Person[];
  readonly onSelect: (person: Person) => void;
  /** The folded words to highlight in each name. */
  readonly words?: readonly string[];
  /** Returns a further line with the reason why the person is listed. */
  readonly formatReason?: (person: Person) => string;
  /** A section title above the first row. */
  readonly title?: string;

  /** Shown above `title`. */
  readonly header?: ReactNode;
  /** Shown below the last row. */
  readonly footer?: ReactNode;
  /** See `PagedList`. */
  readonly resetKey?: unknown;
}

/** A card of people, each with a bookmark star. */
export function PeopleList({
  people,
  onSelect,
  words = NO_WORDS,
  formatReason,
  title,

  header,
  ...listProps
}: PeopleListProps): ReactNode {
  const personCount = people.length;
  const renderPerson = useCallback(
    ({ item: person, index }: { item: Person; index: number }) => (
      <CardSegment isFirst={index === 0} isLast={index === personCount - 1}>
        <BookmarkablePersonRow
          person={person}
          title={<HighlightedText text={formatPersonName(person)} words={words} />}
          reason={formatReason?.(person)}
          onPress={() => onSelect(person)}
        />
      </CardSegment>
    ),
    [personCount, words, formatReason, onSelect],
  );
  return (
    <PagedList
      data={people}
      header={
        <View style={[styles.header, title !== undefined && styles.titledHeader]}>
          {header}
          {title !== undefined && <Section title={title} />}
        </View>
      }
      renderItem={renderPerson}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: 20, paddingTop: 6 },
  titledHeader: { paddingBottom: 8 },
});
