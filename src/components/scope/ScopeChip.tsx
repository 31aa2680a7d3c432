import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import type { PersonScope, ScopeKind } from '@/domain/analysis/scope/PersonScope';
import type { FamilyTree } from '@/domain/model/FamilyTree';
import { useHomePerson } from '@/hooks/useHomePerson';
import { formatScope } from '@/i18n/format/formatScope';

import { ChoiceSheet } from '../ChoiceSheet';
import type { IconName } from '../Icon';
import { MenuChip } from '../MenuChip';
import { HomePersonPicker } from '../people/HomePersonPicker';
import { PersonPickerModal } from '../people/PersonPickerModal';

const KINDS = ['everyone', 'myAncestors', 'bloodRelatives', 'ancestors', 'descendants'] as const;

const ICONS: Readonly<Record<ScopeKind, IconName>> = {
  everyone: 'people-outline',
  myAncestors: 'git-branch-outline',
  bloodRelatives: 'git-network-outline',
  ancestors: 'arrow-up-outline',
  descendants: 'arrow-down-outline',
};

interface ScopeChipProps {
  readonly tree: FamilyTree;
  readonly scope: PersonScope;
  readonly onChange: (scope: PersonScope) => void;
}

/** Shows the scope of `usePersonScope`, and changes it. It asks for the person that a scope needs. */
export function ScopeChip({ tree, scope, onChange }: ScopeChipProps): ReactNode {
  const { t } = useTranslation('people');
  const homePerson = useHomePerson();
  /** The sheet, or the person picker for a kind of scope. */
  const [overlay, setOverlay] = useState<'sheet' | ScopeKind | null>(null);
  const closeOverlay = (): void => setOverlay(null);
  const label = formatScope(tree, scope);

  function openSheet(): void {
    Keyboard.dismiss();
    setOverlay('sheet');
  }

  function applyScope(newScope: PersonScope): void {
    closeOverlay();
    onChange(newScope);
  }

  function selectKind(kind: ScopeKind): void {
    if (kind === 'ancestors' || kind === 'descendants') setOverlay(kind);
    else if (kind === 'everyone' || homePerson) applyScope({ kind });
    else setOverlay(kind);
  }

  const choices = KINDS.map((kind) => ({
    value: kind,
    icon: ICONS[kind],
    title: kind === scope.kind ? label : t(`scope.${kind}.title`),
    subtitle: t(`scope.${kind}.subtitle`),
  }));
  return (
    <>
      <MenuChip
        label={label}
        accessibilityLabel={t('scope.chipLabel', { scope: label })}
        icon={ICONS[scope.kind]}
        isHighlighted={scope.kind !== 'everyone'}
        onPress={openSheet}
      />
      {overlay === 'sheet' && (
        <ChoiceSheet
          title={t('scope.sheetTitle')}
          choices={choices}
          value={scope.kind}
          onSelect={selectKind}
          onDismiss={closeOverlay}
        />
      )}
      {(overlay === 'myAncestors' || overlay === 'bloodRelatives') && (
        <HomePersonPicker
          tree={tree}
          onSelect={() => applyScope({ kind: overlay })}
          onDismiss={closeOverlay}
        />
      )}
      {(overlay === 'ancestors' || overlay === 'descendants') && (
        <PersonPickerModal
          tree={tree}
          title={t(`scope.${overlay}.pickerTitle`)}
          onSelect={({ xref }) => applyScope({ kind: overlay, xref })}
          onDismiss={closeOverlay}
        />
      )}
    </>
  );
}
