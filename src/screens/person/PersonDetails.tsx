import { memo, useState, type ComponentRef, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';

import { RowGroup } from '@/components/Card';
import { Deferred } from '@/components/Deferred';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { Section } from '@/components/Section';
import type { FamilyTree } from '@/domain/model/FamilyTree';
import type { Person } from '@/domain/model/records';

import { HomePersonRow } from './HomePersonRow';
import { LifeEventsSection } from './LifeEventsSection';
import { PersonActions } from './PersonActions';
import { PersonEvidenceSections } from './PersonEvidenceSections';
import { NAME_END_OFFSET, PersonHeader } from './PersonHeader';
import { PersonPhotosSection } from './PersonPhotosSection';
import { RelativesSections } from './RelativesSections';
import { UserNoteEditor } from './UserNoteEditor';

const SCROLL_EVENT_INTERVAL_MS = 16;

interface PersonDetailsProps {
  readonly tree: FamilyTree;
  readonly person: Person;
  readonly scrollViewRef: Ref<ComponentRef<typeof ScrollView>>;
  readonly onScrollToUserNote: () => void;
  /** Called while scrolling, so that the app bar can show the name in place of the header. */
  readonly onNameVisibilityChange: (isNameVisible: boolean) => void;
}

export const PersonDetails = memo(function PersonDetails({
  tree,
  person,
  scrollViewRef,
  onScrollToUserNote,
  onNameVisibilityChange,
}: PersonDetailsProps): ReactNode {
  const { t } = useTranslation('person');
  const [isNoteFocused, setIsNoteFocused] = useState(false);

  /** The keyboard shrinks the scroll view, and each new line of the note extends its content. */
  function keepFocusedNoteVisible(): void {
    if (isNoteFocused) onScrollToUserNote();
  }

  return (
    <ScreenScrollView
      ref={scrollViewRef}
      onLayout={keepFocusedNoteVisible}
      onContentSizeChange={keepFocusedNoteVisible}
      scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
      onScroll={({ nativeEvent }) =>
        onNameVisibilityChange(nativeEvent.contentOffset.y < NAME_END_OFFSET)
      }
    >
      <PersonHeader person={person} />
      <PersonActions person={person} />
      <LifeEventsSection tree={tree} person={person} />
      <Deferred>
        <PersonPhotosSection person={person} />
        <RelativesSections person={person} />
        <PersonEvidenceSections tree={tree} person={person} />
        <RowGroup>
          <HomePersonRow person={person} />
        </RowGroup>
        {/* The note is last, so that scrolling to the end puts it right above the keyboard. */}
        <Section title={t('sections.userNote')}>
          <UserNoteEditor
            person={person}
            isFocused={isNoteFocused}
            onFocusChange={setIsNoteFocused}
          />
        </Section>
      </Deferred>
    </ScreenScrollView>
  );
});
