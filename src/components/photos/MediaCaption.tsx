import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { getSourceLabel } from '@/domain/analysis/evidence/readSource';
import { mediaIndex, type MediaItem } from '@/domain/analysis/photos/mediaIndex';
import type { MediaReference } from '@/domain/analysis/photos/readMediaLink';
import { readRecord } from '@/domain/gedcom/readRecord';
import type { FamilyTree, SupportingRecord } from '@/domain/model/FamilyTree';
import { useTreeIndex } from '@/hooks/useTreeIndex';
import { formatSourceTitle } from '@/i18n/format/formatEvidence';
import { formatMediaDate, formatMediaTitle } from '@/i18n/format/formatMedia';
import { formatPersonName } from '@/i18n/format/formatText';
import { MIN_TOUCH_TARGET_SIZE, SCREEN_MARGIN } from '@/theme/metrics';
import { usePalette } from '@/theme/themes';

import { AppText } from '../AppText';
import { IconTile } from '../IconTile';
import { PersonAvatar } from '../people/PersonAvatar';
import { Touchable } from '../Touchable';
import { useExpandableList } from '../useExpandableList';

const INITIAL_LINK_COUNT = 12;
const LINK_ICON_SIZE = 32;

export type LinkedScreen = 'Person' | 'Source';

interface MediaCaptionProps {
  readonly tree: FamilyTree;
  readonly media: MediaReference;
  readonly onOpenScreen: (screen: LinkedScreen, xref: string) => void;
  readonly children?: ReactNode;
}

/** The title and date of `media`, and buttons to the people and sources that link it. */
export function MediaCaption({
  tree,
  media,
  onOpenScreen,
  children,
}: MediaCaptionProps): ReactNode {
  const index = useTreeIndex(mediaIndex, tree);
  const item = index.status === 'done' ? index.result.itemsByPath.get(media.filePath) : undefined;
  const links = item ? [...item.people, ...listSources(tree, item)] : [];
  const { visibleItems, showMoreButton } = useExpandableList(links, INITIAL_LINK_COUNT);
  const date = formatMediaDate(media, item);
  return (
    <ScrollView style={styles.scrollView} contentContainerStyle={styles.content}>
      <View aria-live="polite">
        <AppText variant="heading">{formatMediaTitle(media)}</AppText>
        {date !== '' && <AppText>{date}</AppText>}
      </View>
      <View style={styles.links}>
        {visibleItems.map((record) =>
          'tag' in record ? (
            <LinkButton
              key={record.xref}
              icon={<IconTile icon="book-outline" size={LINK_ICON_SIZE} />}
              label={formatSourceTitle(getSourceLabel(readRecord(tree, record)))}
              onPress={() => onOpenScreen('Source', record.xref)}
            />
          ) : (
            <LinkButton
              key={record.xref}
              icon={<PersonAvatar person={record} size={LINK_ICON_SIZE} />}
              label={formatPersonName(record)}
              onPress={() => onOpenScreen('Person', record.xref)}
            />
          ),
        )}
        {showMoreButton}
      </View>
      {children}
    </ScrollView>
  );
}

function listSources(tree: FamilyTree, { uses }: MediaItem): SupportingRecord[] {
  const xrefs = new Set(uses.flatMap(({ sourceXref }) => sourceXref ?? []));
  return [...xrefs].flatMap((xref) => tree.supportingRecordsByXref.get(xref) ?? []);
}

interface LinkButtonProps {
  readonly icon: ReactNode;
  readonly label: string;
  readonly onPress: () => void;
}

function LinkButton({ icon, label, onPress }: LinkButtonProps): ReactNode {
  const { surface, surfaceBorder } = usePalette();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.link, { backgroundColor: surface, borderColor: surfaceBorder }]}
    >
      {icon}
      <AppText variant="label" numberOfLines={2} style={styles.linkLabel}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0 },
  content: { gap: 12, paddingHorizontal: SCREEN_MARGIN, paddingTop: 12 },
  links: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    maxWidth: '100%',
    minHeight: MIN_TOUCH_TARGET_SIZE,
    paddingLeft: 7,
    paddingRight: 16,
    borderWidth: 1,
    borderRadius: MIN_TOUCH_TARGET_SIZE / 2,
  },
  linkLabel: { flexShrink: 1 },
});
