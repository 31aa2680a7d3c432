import { useRef, useState, type ComponentRef, type RefObject } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import {
  findSectionAt,
  getBlockOffset,
  getUserNoteOffset,
  type ScrollLayout,
  type SectionName,
} from './ScrollLayout';

interface SectionScroll {
  readonly currentSection: SectionName;
  readonly recordLayout: (name: keyof ScrollLayout, event: LayoutChangeEvent) => void;
  readonly recordOffset: (offset: number) => void;
  readonly clearRequestedSection: () => void;
  readonly scrollToSection: (section: SectionName) => void;
  readonly scrollToUserNote: () => void;
}

/** Scrolls `scrollViewRef` to one of `sections`, and tracks the one that is at the top. */
export function useSectionScroll(
  scrollViewRef: RefObject<ComponentRef<typeof ScrollView> | null>,
  sections: readonly SectionName[],
): SectionScroll {
  const layoutRef = useRef<ScrollLayout>({});
  const requestedSectionRef = useRef<SectionName | null>(null);
  const [currentSection, setCurrentSection] = useState<SectionName>('life');
  const isMotionReduced = useReducedMotion();

  function scrollTo(section: SectionName, y: number): void {
    requestedSectionRef.current = section;
    setCurrentSection(section);
    scrollViewRef.current?.scrollTo({ y, animated: !isMotionReduced });
  }

  return {
    currentSection,
    recordLayout(name, { nativeEvent }) {
      layoutRef.current[name] = nativeEvent.layout.height;
    },
    recordOffset(offset) {
      const requestedSection = requestedSectionRef.current;
      setCurrentSection(findSectionAt(layoutRef.current, sections, offset, requestedSection));
    },
    clearRequestedSection() {
      requestedSectionRef.current = null;
    },
    scrollToSection: (section) => scrollTo(section, getBlockOffset(layoutRef.current, section)),
    scrollToUserNote: () => scrollTo('notes', getUserNoteOffset(layoutRef.current)),
  };
}
