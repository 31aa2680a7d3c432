import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { splitIntoBlocks } from '@/domain/text/splitIntoBlocks';
import type { ColorRole } from '@/theme/palettes';

import { AppButton } from './AppButton';
import { AppText } from './AppText';

const EXCERPT_LENGTH = 600;

/** A native text view of a longer block is slow to lay out and can fail to draw. */
const BLOCK_LENGTH = 3000;
const BLOCKS_PER_EXPANSION = 5;

interface ExpandableTextProps {
  readonly text: string;
  readonly color?: ColorRole;
}

/** Selectable text of any length. It shows an excerpt, and more on each "Read more". */
export function ExpandableText({ text, color }: ExpandableTextProps): ReactNode {
  const { t } = useTranslation('person');
  const [expansionCount, setExpansionCount] = useState(0);
  const { blocks, isComplete } =
    expansionCount === 0
      ? splitIntoBlocks(text, EXCERPT_LENGTH, 1)
      : splitIntoBlocks(text, BLOCK_LENGTH, expansionCount * BLOCKS_PER_EXPANSION);
  return (
    <View>
      {blocks.map((block, index) => (
        <AppText key={index} color={color} selectable>
          {block.replace(/\n$/, '')}
        </AppText>
      ))}
      {!isComplete && (
        <AppButton
          mode="text"
          label={t('readMore')}
          onPress={() => setExpansionCount(expansionCount + 1)}
        />
      )}
    </View>
  );
}
