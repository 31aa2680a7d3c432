import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import type { Person } from '@/domain/model/records';
import { useOpenPerson } from '@/hooks/useAppNavigation';
import { formatPersonName } from '@/i18n/format/formatText';
import { applyOpacity } from '@/theme/colors';
import { usePalette } from '@/theme/themes';

import { formatParentage } from './formatParentage';

/** "Son of X and Y", in which each name opens that parent. */
export function ParentageLine({ person }: { readonly person: Person }): ReactNode {
  const openPerson = useOpenPerson();
  const underlineColor = { textDecorationColor: applyOpacity(usePalette().primary, 0.35) };
  const parts = formatParentage(person);
  if (parts.length === 0) return null;
  return (
    <AppText
      variant="quote"
      color="onSurfaceVariant"
      align="center"
      numberOfLines={8}
      style={[styles.text, styles.line]}
    >
      {parts.map((part, index) =>
        typeof part === 'string' ? (
          part
        ) : (
          <AppText
            key={index}
            variant="quote"
            color="primary"
            align="center"
            role="link"
            onPress={() => openPerson(part)}
            style={[styles.text, styles.link, underlineColor]}
          >
            {formatPersonName(part)}
          </AppText>
        ),
      )}
    </AppText>
  );
}

const styles = StyleSheet.create({
  line: { alignSelf: 'stretch', marginTop: 2 },
  text: { fontSize: 15, lineHeight: 24 },
  link: { textDecorationLine: 'underline' },
});
