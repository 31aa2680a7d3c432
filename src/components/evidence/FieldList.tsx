import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { Field } from '@/i18n/format/formatDetails';
import { CARD_PADDING } from '@/theme/metrics';
import { usePalette } from '@/theme/themes';

import { AppText } from '../AppText';
import { ExpandableText } from '../ExpandableText';
import { useExpandableList } from '../useExpandableList';

const INITIAL_FIELD_COUNT = 8;

interface FieldListProps {
  readonly fields: readonly Field[];
  readonly title?: string | null;
  readonly style?: StyleProp<ViewStyle>;
  /** Shown above the fields. */
  readonly children?: ReactNode;
}

/** Labelled, selectable texts inside a card. A web address is plain text, never a link. */
export function FieldList({ fields, title, style, children }: FieldListProps): ReactNode {
  const quoteStyle = [styles.quote, { borderColor: usePalette().gold }];
  const { visibleItems, showMoreButton } = useExpandableList(fields, INITIAL_FIELD_COUNT);
  return (
    <View style={[styles.list, style]}>
      {Boolean(title) && (
        <AppText variant="sectionTitle" role="heading" color="caption">
          {title}
        </AppText>
      )}
      {children}
      {visibleItems.map(({ label, text, qualifiers, isQuotation }, index) => (
        // The key resets "Read more" when a list recycles the card for another text.
        <View key={`${index} ${text}`} style={[styles.field, isQuotation && quoteStyle]}>
          <AppText variant="smallLabel" color="caption">
            {label}
          </AppText>
          {text !== '' && <ExpandableText text={text} color="onSurface" />}
          {qualifiers.length > 0 && (
            <ExpandableText
              text={qualifiers.join('\n')}
              color={text === '' ? 'onSurface' : 'onSurfaceVariant'}
            />
          )}
        </View>
      ))}
      {showMoreButton}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 12, padding: CARD_PADDING },
  field: { gap: 2 },
  quote: { borderLeftWidth: 3, paddingLeft: 12 },
});
