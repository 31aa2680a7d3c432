import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { BookmarkButton } from '@/components/BookmarkButton';
import { IconButton } from '@/components/IconButton';
import { RequirePerson } from '@/components/RequirePerson';
import { Screen } from '@/components/Screen';
import { formatPersonName } from '@/i18n/format/formatText';
import type { RootScreenProps } from '@/navigation/routes';
import { useOpenFileStore } from '@/stores/StoresContext';

import { PersonDetails } from './PersonDetails';
import { ShareSummaryDialog } from './ShareSummaryDialog';

export function PersonScreen({ route }: RootScreenProps<'Person'>): ReactNode {
  const { xref } = route.params;
  const { t } = useTranslation('person');
  const barPerson = useOpenFileStore((state) => state.openFile?.tree.peopleByXref.get(xref));
  const [isNameVisible, setIsNameVisible] = useState(true);
  const [isSharing, setIsSharing] = useState(false);

  function openShareDialog(): void {
    Keyboard.dismiss();
    setIsSharing(true);
  }

  const actions = barPerson && (
    <>
      <BookmarkButton person={barPerson} outlineColor="primary" />
      <IconButton icon="share-outline" label={t('share.open')} onPress={openShareDialog} />
    </>
  );
  return (
    <Screen
      title={barPerson && !isNameVisible ? formatPersonName(barPerson) : undefined}
      actions={actions}
    >
      <RequirePerson xref={xref}>
        {(person, { tree }) => (
          <>
            <PersonDetails
              key={person.xref}
              tree={tree}
              person={person}
              onNameVisibilityChange={setIsNameVisible}
            />
            {isSharing && (
              <ShareSummaryDialog
                tree={tree}
                person={person}
                onDismiss={() => setIsSharing(false)}
              />
            )}
          </>
        )}
      </RequirePerson>
    </Screen>
  );
}
