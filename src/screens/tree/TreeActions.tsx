import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { PersonPickerModal } from '@/components/people/PersonPickerModal';
import { PopupMenu, type PopupMenuItem } from '@/components/PopupMenu';
import type { Person } from '@/domain/model/records';
import { useHomePerson, useSetHomePerson } from '@/hooks/useHomePerson';

import { PreviousFocusButton } from './PreviousFocusButton';
import {
  TREE_OVERLAY_KINDS,
  type TreeOverlayKind,
  type TreeView,
  type TreeViewProps,
} from './TreeView';

const OVERLAY_ICONS: Readonly<Record<TreeOverlayKind, IconName>> = {
  list: 'list-outline',
  print: 'print-outline',
  key: 'help-circle-outline',
};

interface TreeActionsProps {
  readonly overlays: TreeView['overlays'];
  readonly viewProps: TreeViewProps;
}

/** The header's buttons and its overflow menu, with everything that they open. */
export function TreeActions({ overlays, viewProps }: TreeActionsProps): ReactNode {
  const { t } = useTranslation(['tree', 'homePerson']);
  const { tree, actions } = viewProps;
  const homePerson = useHomePerson();
  const setHomePerson = useSetHomePerson();
  const [picker, setPicker] = useState<'search' | 'homePerson' | null>(null);
  const [overlayKind, setOverlayKind] = useState<TreeOverlayKind | null>(null);
  const Overlay = overlayKind && overlays[overlayKind];

  function selectPerson(person: Person): void {
    if (picker === 'homePerson') setHomePerson(person);
    setPicker(null);
    actions.recenterChart(person);
  }

  const menuItems: PopupMenuItem[] = [
    {
      label: homePerson ? t('menu.goToHomePerson') : t('homePerson:suggestion.action'),
      icon: 'person-circle-outline',
      onPress: () => (homePerson ? actions.recenterChart(homePerson) : setPicker('homePerson')),
    },
    ...TREE_OVERLAY_KINDS.filter((kind) => kind in overlays).map((kind) => ({
      label: t(`menu.${kind}`),
      icon: OVERLAY_ICONS[kind],
      onPress: () => setOverlayKind(kind),
    })),
  ];

  return (
    <>
      <PreviousFocusButton onPress={actions.goBack} />
      <IconButton
        icon="search-outline"
        label={t('findPerson')}
        onPress={() => setPicker('search')}
      />
      <PopupMenu
        items={menuItems}
        renderButton={(openMenu) => (
          <IconButton icon="ellipsis-vertical" label={t('menu.open')} onPress={openMenu} />
        )}
      />
      {picker && (
        <PersonPickerModal
          tree={tree}

          title={picker === 'search' ? t('findPerson') : t('homePerson:suggestion.pickerTitle')}
          onSelect={selectPerson}
          onDismiss={() => setPicker(null)}
        />
      )}
      {Overlay && <Overlay {...viewProps} onDismiss={() => setOverlayKind(null)} />}
    </>
  );
}
