import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Path, Rect } from 'react-native-svg';

import { LINK_KINDS } from '@/domain/layout/familyChart/FamilyChart';
import { getLinkStyle, getNodeColors } from '@/theme/chartStyles';
import { usePalette } from '@/theme/themes';

import { TagPill } from './TagPill';
import { KeyDialog, KeyRow, KeySymbol, LinkKeyRow, SexColorsKeyRow } from '../KeyDialog';

/** Explains the family chart's gestures and symbols. */
export function ChartKeyDialog({ onDismiss }: { readonly onDismiss: () => void }): ReactNode {
  const { t } = useTranslation('tree');
  const palette = usePalette();
  const { fill, border } = getNodeColors('M', palette, true);
  return (
    <KeyDialog onDismiss={onDismiss}>
      <SexColorsKeyRow />
      <KeyRow label={t('key.marriedIn')}>
        <KeySymbol>
          <Rect x={-14} y={-11} width={28} height={22} rx={6} fill={fill[0]} stroke={border} />
        </KeySymbol>
      </KeyRow>
      {LINK_KINDS.map((kind) => (
        <LinkKeyRow key={kind} kind={kind} />
      ))}
      <KeyRow label={t('key.continuation')}>
        <KeySymbol>
          <Path d="M0,-11V-3A7,7 0 1 0 0.1,-3" {...getLinkStyle('birth', palette)} />
        </KeySymbol>
      </KeyRow>
      <KeyRow label={t('key.children')}>
        <TagPill tag={{ kind: 'children', count: 3 }} />
      </KeyRow>
      <KeyRow label={t('key.otherParents')}>
        <TagPill tag={{ kind: 'otherParents' }} />
      </KeyRow>
    </KeyDialog>
  );
}
