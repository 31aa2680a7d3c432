import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Pedigree, Sex } from '@/domain/model/records';
import { formatNumber } from '@/i18n/format/formatText';
import { getSexContext } from '@/i18n/getSexContext';

import { Pill } from '../canvas/Pill';

const TOP_OFFSET = -9;
const RIGHT_OFFSET = 24;
const GAP = 3;

interface BoxTagsProps {
  /** The ancestor number, if it is shown. */
  readonly number: number | null;
  /** The type of the link to the child. */
  readonly pedigree?: Pedigree;
  /** The sex of the parent whom `pedigree` describes. */
  readonly sex?: Sex;
  readonly resolution: number;
}

/** The pills on the top edge of a box. */
export function BoxTags({
  number,
  pedigree = 'birth',
  sex = 'U',
  resolution,
}: BoxTagsProps): ReactNode {
  const { t } = useTranslation('lineage');
  if (number === null && pedigree === 'birth') return null;
  const position = {
    top: TOP_OFFSET * resolution,
    right: RIGHT_OFFSET * resolution,
    gap: GAP * resolution,
  };
  return (
    <View style={[styles.tags, position]}>
      {pedigree !== 'birth' && (
        <Pill
          text={t(`pedigree.parentTags.${pedigree}`, { context: getSexContext(sex) })}
          resolution={resolution}
        />
      )}
      {number !== null && <Pill text={formatNumber(number)} resolution={resolution} />}
    </View>
  );
}

const styles = StyleSheet.create({
  tags: { position: 'absolute', flexDirection: 'row' },
});
