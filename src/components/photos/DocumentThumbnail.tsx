import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { DOCUMENT_COLORS } from '@/theme/documentColors';
import { CARD_RADIUS } from '@/theme/metrics';
import { SERIF_FONT_FAMILY } from '@/theme/typography';

const RULE_WIDTHS = ['100%', '88%', '96%', '56%'] as const;

interface DocumentThumbnailProps {
  readonly title: string;
  /** Such as "PDF". */
  readonly fileType: string | null;
  readonly size: number;
}

/** A drawn page that stands for a document. As a picture, it ignores the font scale. */
export function DocumentThumbnail({ title, fileType, size }: DocumentThumbnailProps): ReactNode {
  const unit = size / 10;
  return (
    <View
      aria-hidden
      style={[styles.page, { width: size, height: size, padding: unit, gap: unit * 0.8 }]}
    >
      <Text
        allowFontScaling={false}
        numberOfLines={2}
        style={[styles.title, { fontSize: unit, lineHeight: unit * 1.25 }]}
      >
        {title}
      </Text>
      {RULE_WIDTHS.map((width) => (
        <View key={width} style={[styles.rule, { width, height: unit / 6 }]} />
      ))}
      {fileType !== null && (
        <View style={styles.badge}>
          <Text allowFontScaling={false} style={styles.badgeText}>
            {fileType}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: {
    justifyContent: 'center',
    borderRadius: CARD_RADIUS,
    backgroundColor: DOCUMENT_COLORS.paper,
  },
  title: { fontFamily: SERIF_FONT_FAMILY, textAlign: 'center', color: DOCUMENT_COLORS.ink },
  rule: { borderRadius: 2, backgroundColor: DOCUMENT_COLORS.rule },
  badge: {
    position: 'absolute',
    right: 6,
    bottom: 6,
    paddingHorizontal: 6,
    paddingVertical: 1,
    borderRadius: 6,
    backgroundColor: DOCUMENT_COLORS.badge,
  },
  badgeText: { fontSize: 11, lineHeight: 15, fontWeight: '700', color: DOCUMENT_COLORS.onBadge },
});
