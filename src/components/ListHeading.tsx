import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Section } from './Section';

interface ListHeadingProps {
  readonly title: string;
  readonly detail?: string;
}

/** A section title above a card of a virtualised list. */
export function ListHeading(sectionProps: ListHeadingProps): ReactNode {
  return (
    <View style={styles.heading}>
      <Section {...sectionProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: 14, paddingBottom: 8 },
});
