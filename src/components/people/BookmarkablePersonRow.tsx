import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BookmarkButton } from './BookmarkButton';
import { PersonRow } from './PersonRow';

/** A `PersonRow` with the birthplace, and a bookmark star in place of the chevron. */
export function BookmarkablePersonRow(props: ComponentProps<typeof PersonRow>): ReactNode {
  return (
    <View style={styles.line}>
      <PersonRow hasBirthplace hasChevron={false} style={styles.row} {...props} />
      <BookmarkButton person={props.person} outlineColor="caption" />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', paddingRight: 4 },
  row: { flex: 1, paddingRight: 0 },
});
