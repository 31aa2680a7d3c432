import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { RequirePerson } from '@/components/file/RequirePerson';
import { IconButton } from '@/components/IconButton';
import { BookmarkButton } from '@/components/people/BookmarkButton';
import { Screen } from '@/components/Screen';
import { getCardName } from '@/domain/model/names';
import { formatPersonName } from '@/i18n/format/formatText';
import type { RootScreenProps } from '@/navigation/routes';
import { useOpenFileStore } from '@/stores/StoresContext';

import { HeaderBackdrop } from './HeaderBackdrop';
import { PersonDetails } from './PersonDetails';
import { PersonMenu } from './PersonMenu';
import { ShareSummaryDialog } from './ShareSummaryDialog';
import { UserNoteButton } from './UserNoteButton';

/** In a narrower window, the app bar's buttons leave no space for a given name. */
const MIN_WIDTH_FOR_TITLE = 360;

export function PersonScreen({ route }: RootScreenProps<'Person'>): ReactNode {
  const { xref } = route.params;
  const { t } = useTranslation('person');
  const appBarPerson = useOpenFileStore((state) => state.openFile?.tree.peopleByXref.get(xref));
  const hasTitleSpace = useWindowDimensions().width >= MIN_WIDTH_FOR_TITLE;
  const [isNameVisible, setIsNameVisible] = useState(true);
  const [isSharing, setIsSharing] = useState(false);
  const [noteRequestCount, setNoteRequestCount] = useState(0);

  // Four buttons leave no space for a full name.
  const shortName = appBarPerson && (getCardName(appBarPerson) || formatPersonName(appBarPerson));
  const actions = appBarPerson && (
    <>
      <UserNoteButton
        person={appBarPerson}
        onPress={() => setNoteRequestCount(noteRequestCount + 1)}
      />
      <BookmarkButton person={appBarPerson} outlineColor="primary" />
      <IconButton icon="share-outline" label={t('share.open')} onPress={() => setIsSharing(true)} />
      <PersonMenu person={appBarPerson} />
    </>
  );
  return (
    <Screen
      title={hasTitleSpace && !isNameVisible ? shortName : undefined}
      actions={actions}
      backdrop={appBarPerson && <HeaderBackdrop sex={appBarPerson.sex} isVisible={isNameVisible} />}
    >
      <RequirePerson xref={xref}>
        {(person, { tree }) => (
          <>
            <PersonDetails
              key={person.xref}
              tree={tree}
              person={person}
              noteRequestCount={noteRequestCount}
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
