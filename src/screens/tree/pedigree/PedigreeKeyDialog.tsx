import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/Icon';
import { formatNumber } from '@/i18n/format/formatText';

import { Pill } from '../canvas/Pill';
import { EmptyBox } from '../EmptyBox';
import { KeyDialog, KeyRow, LinkKeyRow, SexColorsKeyRow } from '../KeyDialog';
import type { TreeOverlayProps } from '../TreeView';

export function PedigreeKeyDialog({ options, onDismiss }: TreeOverlayProps): ReactNode {
  const { t } = useTranslation('lineage');
  return (
    <KeyDialog onDismiss={onDismiss}>
      <SexColorsKeyRow />
      <LinkKeyRow kind="birth" />
      <LinkKeyRow kind="nonBirth" />
      <KeyRow label={t('pedigree.key.gap')}>
        <EmptyBox style={styles.gap} />
      </KeyRow>
      <KeyRow label={t('pedigree.key.hiddenParents')}>
        <Icon name="chevron-forward" />
      </KeyRow>
      {options.showsAncestorNumbers && (
        <KeyRow label={t('pedigree.numbers.description')}>
          <Pill text={formatNumber(2)} />
        </KeyRow>
      )}
    </KeyDialog>
  );
}

const styles = StyleSheet.create({
  gap: { width: 48, height: 26 },
});
