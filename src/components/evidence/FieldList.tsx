import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type sources from '@/i18n/locales/en/sources.json';
import { CARD_PADDING } from '@/theme/metrics';
import { usePalette } from '@/theme/themes';

import { AppText } from '../AppText';
import { ExpandableText } from '../ExpandableText';

type FieldName = keyof typeof sources.fields;

interface Field {
  readonly name: FieldName;
  readonly text: string;
}

/** Returns one field for each non-empty text of `entries`, in their order. */
export function createFields(
  entries: readonly (readonly [FieldName, string | null | readonly string[]])[],
): Field[] {
  return entries.flatMap(([name, texts]) =>
    [texts].flat().flatMap((text) => (text ? [{ name, text }] : [])),
  );
}

interface FieldListProps {
  readonly fields: readonly Field[];
  /** Shown above the fields. */
  readonly children?: ReactNode;
}

/** Labelled, selectable texts inside a card. A web address is plain text, never a link. */
export function FieldList({ fields, children }: FieldListProps): ReactNode {
  const { t } = useTranslation('sources');
  const quoteStyle = [styles.quote, { borderColor: usePalette().gold }];
  return (
    <View style={styles.list}>
      {children}
      {fields.map(({ name, text }, index) => (
        <View key={index} style={[styles.field, name === 'transcription' && quoteStyle]}>
          <AppText variant="smallLabel" color="caption">
            {t(`fields.${name}`)}
          </AppText>
          <ExpandableText key={text} text={text} color="onSurface" />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 12, padding: CARD_PADDING },
  field: { gap: 2 },
  quote: { borderLeftWidth: 3, paddingLeft: 12 },
});
