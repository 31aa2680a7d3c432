import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';
import { PopupMenu, type PopupMenuItem } from '@/components/PopupMenu';
import type { Person } from '@/domain/model/records';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useHomePerson, useSetHomePerson } from '@/hooks/useHomePerson';
import { useSelectedTab } from '@/hooks/useSelectedTab';
import type { PrintDocument } from '@/printing/PrintDocument';

import { createLifeSheetDocument } from './print/createLifeSheetDocument';
import { useUserNoteText } from './useUserNoteText';
import { PrintScreen } from '../print/PrintScreen';

export function PersonMenu({ person }: { readonly person: Person }): ReactNode {
  const { t } = useTranslation(['person', 'sources']);
  const navigation = useAppNavigation();
  const selectedTab = useSelectedTab();
  const isHomePerson = useHomePerson() === person;
  const setHomePerson = useSetHomePerson();
  const userNote = useUserNoteText(person);
  const [lifeSheet, setLifeSheet] = useState<PrintDocument | null>(null);

  const items: PopupMenuItem[] = [
    {
      label: t(isHomePerson ? 'menu.isNotMe' : 'menu.isMe'),
      icon: isHomePerson ? 'person-remove-outline' : 'person-circle-outline',
      onPress: () => setHomePerson(isHomePerson ? null : person),
    },
    {
      label: t('menu.print'),
      icon: 'print-outline',
      onPress: () => setLifeSheet(createLifeSheetDocument(person, userNote)),
    },
    {
      label: t('sources:rawRecord.title'),
      icon: 'code-slash-outline',
      onPress: () => navigation.push('RawRecord', { xref: person.xref }),
    },
    {
      label: t(`menu.backTo.${selectedTab}`),
      icon: 'return-up-back-outline',
      onPress: () => navigation.popToTop(),
    },
  ];
  return (
    <>
      <PopupMenu
        items={items}
        renderButton={(openMenu) => (
          <IconButton icon="ellipsis-vertical" label={t('menu.open')} onPress={openMenu} />
        )}
      />
      {lifeSheet && <PrintScreen document={lifeSheet} onDismiss={() => setLifeSheet(null)} />}
    </>
  );
}
