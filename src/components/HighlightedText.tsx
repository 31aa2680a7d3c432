import type { ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';

import { splitAtMatches } from '@/domain/text/splitAtMatches';
import { usePalette } from '@/theme/themes';

interface HighlightedTextProps {
  readonly text: string;
  /** The folded words of the search query. */
  readonly words: readonly string[];
}

/** Emphasises the search matches in `text`. It must be the child of a text component. */
export function HighlightedText({ text, words }: HighlightedTextProps): ReactNode {
  const color = usePalette().primary;
  if (words.length === 0) return text;
  return splitAtMatches(text, words).map((segment, index) =>
    segment.isMatch ? (
      <Text key={index} style={[styles.match, { color }]}>
        {segment.text}
      </Text>
    ) : (
      segment.text
    ),
  );
}

const styles = StyleSheet.create({
  match: { fontWeight: '700' },
});
