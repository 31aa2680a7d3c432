import { memo, useCallback, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Deferred } from '@/components/Deferred';
import { Section } from '@/components/Section';
import { TaskResult } from '@/components/TaskResult';
import { readPersonEvidence } from '@/domain/analysis/evidence/readPersonEvidence';
import type { FamilyTree } from '@/domain/model/FamilyTree';
import type { Person } from '@/domain/model/records';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useChunkedTask } from '@/hooks/useChunkedTask';
import { usePersonMedia } from '@/hooks/useMedia';
import { useRecordPersonView } from '@/hooks/useRecentlyViewedPeople';
import { useMediaStore } from '@/stores/StoresContext';

import { AssociationSections } from './AssociationSections';
import { FileNotesSection } from './FileNotesSection';
import { formatDetailGroups, formatNames, formatNotes } from './formatPersonEvidence';
import { LifeEventsSection } from './LifeEventsSection';
import { MoreDetailsSection } from './MoreDetailsSection';
import { NamesSection } from './NamesSection';
import { PersonActions } from './PersonActions';
import { NAME_END_OFFSET, PersonHeader } from './PersonHeader';
import { PersonPhotosSection } from './PersonPhotosSection';
import { RelativesSections } from './RelativesSections';
import { SectionScrollView } from './SectionScrollView';
import { SourcesSection } from './SourcesSection';
import { UserNoteEditor } from './UserNoteEditor';

interface PersonDetailsProps {
  readonly tree: FamilyTree;
  readonly person: Person;
  /** Each increment puts the cursor in the user's note and scrolls to it. */
  readonly noteRequestCount: number;
  /** Called while scrolling, so that the app bar can show the name in place of the header. */
  readonly onNameVisibilityChange: (isNameVisible: boolean) => void;
}

export const PersonDetails = memo(function PersonDetails({
  tree,
  person,
  noteRequestCount,
  onNameVisibilityChange,
}: PersonDetailsProps): ReactNode {
  const { t } = useTranslation(['person', 'sources']);
  const navigation = useAppNavigation();
  useRecordPersonView(person);
  const [isNoteFocused, setIsNoteFocused] = useState(false);
  const media = usePersonMedia(person);
  const catalog = useMediaStore((state) => state.catalog);
  const state = useChunkedTask(useCallback(() => readPersonEvidence(tree, person), [tree, person]));
  const evidence = state.status === 'done' ? state.result : null;
  const { notes, names, groups } = useMemo(
    () => ({
      notes: evidence ? formatNotes(person, evidence) : [],
      names: evidence ? formatNames(evidence) : [],
      groups: evidence ? formatDetailGroups(person, evidence, catalog) : [],
    }),
    [person, evidence, catalog],
  );

  function openCitations(sourceKey?: string): void {
    navigation.push('Evidence', { xref: person.xref, sourceKey });
  }

  const blocks = {
    header: (
      <>
        <PersonHeader person={person} />
        <PersonActions person={person} />
      </>
    ),
    life: <LifeEventsSection tree={tree} person={person} />,
    family: (
      <Deferred>
        <RelativesSections person={person} />
        <AssociationSections tree={tree} person={person} />
      </Deferred>
    ),
    photos:
      media.length > 0 ? (
        <Deferred>
          <PersonPhotosSection tree={tree} person={person} items={media} />
        </Deferred>
      ) : undefined,
    notes: notes.length > 0 && (
      <FileNotesSection tree={tree} notes={notes} onOpenCitations={() => openCitations()} />
    ),
    userNote: (
      <Section title={t('sections.userNote')}>
        <UserNoteEditor
          person={person}
          focusRequestCount={noteRequestCount}
          isFocused={isNoteFocused}
          onFocusChange={setIsNoteFocused}
        />
      </Section>
    ),
    details: names.length + groups.length > 0 && (
      <>
        <NamesSection names={names} onOpenCitations={() => openCitations()} />
        <MoreDetailsSection groups={groups} />
      </>
    ),
    sources: (
      <TaskResult state={state} progressLabel={t('sources:reading')}>
        {(result) => (
          <SourcesSection
            tree={tree}
            person={person}
            evidence={result}
            onOpenCitations={openCitations}
          />
        )}
      </TaskResult>
    ),
  };
  return (
    <SectionScrollView
      blocks={blocks}
      isNoteFocused={isNoteFocused}
      noteRequestCount={noteRequestCount}
      onScroll={(offset) => onNameVisibilityChange(offset < NAME_END_OFFSET)}
    />
  );
});
