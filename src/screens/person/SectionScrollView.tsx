import { useEffect, useEffectEvent, useRef, type ComponentRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { UnderlineTabs } from '@/components/UnderlineTabs';
import { SCREEN_MARGIN } from '@/theme/metrics';

import { CONTENT_BLOCKS, SECTIONS, type Block, type ScrollLayout } from './ScrollLayout';
import { useSectionScroll } from './useSectionScroll';

const SCROLL_EVENT_INTERVAL_MS = 16;
const SECTION_GAP = 20;
const STICKY_INDICES = [1];

interface SectionScrollViewProps {
  /** A block that is false takes no space, and a section that is undefined also has no link. */
  readonly blocks: Partial<Record<Exclude<Block, 'links'>, ReactNode>>;
  /** While true, the user's note is kept in view. */
  readonly isNoteFocused: boolean;
  /** Each increment scrolls back to the focused note. */
  readonly noteRequestCount: number;
  readonly onScroll: (offset: number) => void;
}

/** The header, then links that stick to the top and scroll to the sections below them. */
export function SectionScrollView({
  blocks,
  isNoteFocused,
  noteRequestCount,
  onScroll,
}: SectionScrollViewProps): ReactNode {
  const { t } = useTranslation('person');
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const sections = SECTIONS.filter((section) => blocks[section] !== undefined);
  const scroll = useSectionScroll(scrollViewRef, sections);

  const scrollToUserNote = useEffectEvent(scroll.scrollToUserNote);
  useEffect(() => {
    if (isNoteFocused) scrollToUserNote();
  }, [isNoteFocused, noteRequestCount]);

  /** The keyboard shrinks the viewport, and each new line of the note extends its block. */
  function handleLayout(name: keyof ScrollLayout, event: LayoutChangeEvent): void {
    scroll.recordLayout(name, event);
    if (isNoteFocused) scroll.scrollToUserNote();
    else scroll.repeatRequest();
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      stickyHeaderIndices={STICKY_INDICES}
      scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
      onLayout={(event) => handleLayout('viewport', event)}
      onScrollBeginDrag={scroll.cancelRequest}
      onScroll={({ nativeEvent: { contentOffset } }) => {
        scroll.recordOffset(contentOffset.y);
        onScroll(contentOffset.y);
      }}
    >
      <View onLayout={(event) => handleLayout('header', event)} style={styles.header}>
        {blocks.header}
      </View>
      <View onLayout={(event) => handleLayout('links', event)}>
        <UnderlineTabs
          options={sections.map((value) => ({ value, label: t(`links.${value}`) }))}
          value={scroll.currentSection}
          onChange={(section) => {
            Keyboard.dismiss();
            scroll.scrollToSection(section);
          }}
        />
      </View>
      {CONTENT_BLOCKS.map((block) => (
        <View
          key={block}
          onLayout={(event) => handleLayout(block, event)}
          style={[Boolean(blocks[block]) && styles.block, block === 'sources' && styles.lastBlock]}
        >
          {blocks[block]}
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  header: { gap: 14, paddingHorizontal: SCREEN_MARGIN, paddingBottom: 4 },
  block: { gap: SECTION_GAP, paddingHorizontal: SCREEN_MARGIN, paddingTop: SECTION_GAP },
  lastBlock: { paddingBottom: 24 },
});
