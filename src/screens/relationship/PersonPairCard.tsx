import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RowGroup } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { PersonRow } from '@/components/people/PersonRow';
import type { Person } from '@/domain/model/records';
import { CARD_PADDING, MIN_TOUCH_TARGET_SIZE } from '@/theme/metrics';
import { usePalette } from '@/theme/themes';

const POSITIONS = ['first', 'second'] as const;

export type Position = (typeof POSITIONS)[number];

export type PersonPair = Readonly<Record<Position, Person | null>>;

interface PersonPairCardProps {
  readonly pair: PersonPair;
  readonly onChoose: (position: Position) => void;
  readonly onSwap: () => void;
}

export function PersonPairCard({ pair, onChoose, onSwap }: PersonPairCardProps): ReactNode {
  const { t } = useTranslation('relationship');
  const palette = usePalette();

  function renderRow(position: Position): ReactNode {
    const person = pair[position];
    const rowProps = { hasChevron: false, onPress: () => onChoose(position), style: styles.row };
    return person ? (
      <PersonRow
        key={position}
        person={person}
        accessibilityHint={t(`pickers.${position}.change`)}
        {...rowProps}
      />
    ) : (
      <ListRow
        key={position}
        leading={<IconTile icon="person-add-outline" />}
        title={t(`pickers.${position}.choose`)}
        titleColor="primary"
        {...rowProps}
      />
    );
  }

  return (
    <View style={styles.container}>
      <RowGroup>{POSITIONS.map(renderRow)}</RowGroup>
      {(pair.first ?? pair.second) && (
        <IconButton
          icon="swap-vertical"
          label={t('pickers.swap')}
          onPress={onSwap}
          style={[styles.swapButton, { backgroundColor: palette.primaryContainer }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'center' },
  row: { paddingRight: CARD_PADDING + MIN_TOUCH_TARGET_SIZE + 4 },
  swapButton: { position: 'absolute', right: CARD_PADDING },
});
