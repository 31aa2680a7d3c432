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

/** It is repeated after each layout, because sections above the target can still be loading. */
interface ScrollRequest {
  readonly section: SectionName;
  readonly getOffset: (layout: ScrollLayout) => number;
  readonly hasArrived: boolean;
}

interface SectionScroll {
  readonly currentSection: SectionName;
  readonly recordLayout: (name: keyof ScrollLayout, event: LayoutChangeEvent) => void;
  readonly recordOffset: (offset: number) => void;
  readonly repeatRequest: () => void;
  readonly cancelRequest: () => void;
  readonly scrollToSection: (section: SectionName) => void;
  readonly scrollToUserNote: () => void;
}

/** Scrolls `scrollViewRef` to one of `sections`, and tracks the one that is at the top. */
export function useSectionScroll(
  scrollViewRef: RefObject<ComponentRef<typeof ScrollView> | null>,
  sections: readonly SectionName[],
): SectionScroll {
  const layoutRef = useRef<ScrollLayout>({});
  const requestRef = useRef<ScrollRequest | null>(null);
  const [currentSection, setCurrentSection] = useState<SectionName>('life');
  const isMotionReduced = useReducedMotion();

  function scrollTo(section: SectionName, getOffset: ScrollRequest['getOffset']): void {
    requestRef.current = { section, getOffset, hasArrived: false };
    setCurrentSection(section);
    scrollViewRef.current?.scrollTo({
      y: getOffset(layoutRef.current),
      animated: !isMotionReduced,
    });
  }

  return {
    currentSection,
    recordLayout(name, { nativeEvent }) {
      layoutRef.current[name] = nativeEvent.layout.height;
    },
    repeatRequest() {
      const request = requestRef.current;
      if (request) scrollTo(request.section, request.getOffset);
    },
    recordOffset(offset) {
      const request = requestRef.current;
      const section = findSectionAt(layoutRef.current, sections, offset, request?.section ?? null);
      setCurrentSection(section);
      // A screen reader scrolls without a drag, so leaving the section also ends the request.
      if (request?.section === section) requestRef.current = { ...request, hasArrived: true };
      else if (request?.hasArrived) requestRef.current = null;
    },
    cancelRequest() {
      requestRef.current = null;
    },
    scrollToSection: (section) => scrollTo(section, (layout) => getBlockOffset(layout, section)),
    scrollToUserNote: () => scrollTo('notes', getUserNoteOffset),
  };
}
