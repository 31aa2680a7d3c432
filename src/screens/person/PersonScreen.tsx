import { useCallback, useRef, useState, type ComponentRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { RequirePerson } from '@/components/file/RequirePerson';
import { IconButton } from '@/components/IconButton';
import { BookmarkButton } from '@/components/people/BookmarkButton';
import { Screen } from '@/components/Screen';
import { formatPersonName } from '@/i18n/format/formatText';
import type { RootScreenProps } from '@/navigation/routes';
import { useOpenFileStore } from '@/stores/StoresContext';

import { PersonDetails } from './PersonDetails';
import { ShareSummaryDialog } from './ShareSummaryDialog';
import { UserNoteButton } from './UserNoteButton';

export function PersonScreen({ route }: RootScreenProps<'Person'>): ReactNode {
  const { xref } = route.params;
  const { t } = useTranslation('person');
  const appBarPerson = useOpenFileStore((state) => state.openFile?.tree.peopleByXref.get(xref));
  const [isNameVisible, setIsNameVisible] = useState(true);
  const [isSharing, setIsSharing] = useState(false);
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const isMotionReduced = useReducedMotion();
  const scrollToUserNote = useCallback(
    () => scrollViewRef.current?.scrollToEnd({ animated: !isMotionReduced }),
    [isMotionReduced],
  );

  const actions = appBarPerson && (
    <>
      <UserNoteButton person={appBarPerson} onPress={scrollToUserNote} />
      <BookmarkButton person={appBarPerson} outlineColor="primary" />
      <IconButton icon="share-outline" label={t('share.open')} onPress={() => setIsSharing(true)} />
    </>
  );
  return (
    <Screen
      title={appBarPerson && !isNameVisible ? formatPersonName(appBarPerson) : undefined}
      actions={actions}
    >
      <RequirePerson xref={xref}>
        {(person, { tree }) => (
          <>
            <PersonDetails
              key={person.xref}
              tree={tree}
              person={person}
              scrollViewRef={scrollViewRef}
              onScrollToUserNote={scrollToUserNote}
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
