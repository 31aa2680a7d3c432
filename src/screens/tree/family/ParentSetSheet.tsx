import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { PersonAvatar } from '@/components/people/PersonAvatar';
import { RadioCard } from '@/components/RadioCard';
import { Sheet } from '@/components/Sheet';
import { getLinealKinship } from '@/domain/analysis/relationship/kinship';
import { getParentSets, getSetLinks } from '@/domain/model/parents';
import type { Person } from '@/domain/model/records';
import type { ParentLink } from '@/domain/model/relatives';
import { useParentSetIndexes } from '@/hooks/useParentSetIndexes';
import { formatLifeSpan } from '@/i18n/format/formatLifeSpan';
import { formatKinshipLabel } from '@/i18n/format/formatRelationship';
import { formatPersonName, joinDetails } from '@/i18n/format/formatText';
import { useFocusStore } from '@/stores/StoresContext';
import { SCREEN_MARGIN } from '@/theme/metrics';
import { usePalette } from '@/theme/themes';

interface ParentSetSheetProps {
  readonly person: Person;
  readonly onDismiss: () => void;
}

/** Chooses which parents of `person` the family chart draws. */
export function ParentSetSheet({ person, onDismiss }: ParentSetSheetProps): ReactNode {
  const { t } = useTranslation('tree');
  const { outlineVariant } = usePalette();
  const selectedIndex = useParentSetIndexes().get(person) ?? 0;
  const selectParentSet = useFocusStore((state) => state.selectParentSet);
  const title = t('parentSets.title', { name: formatPersonName(person) });
  return (
    <Sheet title={title} onDismiss={onDismiss}>
      <View role="radiogroup" aria-label={title} style={styles.sets}>
        {getParentSets(person).map((parentSet, index) => (
          <RadioCard
            key={index}
            isSelected={index === selectedIndex}
            onPress={() => {
              selectParentSet(person, index);
              onDismiss();
            }}
            style={[styles.set, index !== selectedIndex && { borderColor: outlineVariant }]}
          >
            {getSetLinks(parentSet).map((link, linkIndex) => (
              <ParentLine key={linkIndex} link={link} />
            ))}
          </RadioCard>
        ))}
      </View>
    </Sheet>
  );
}

function ParentLine({ link: { parent, pedigree } }: { readonly link: ParentLink }): ReactNode {
  const role = formatKinshipLabel(getLinealKinship(parent, 'parent', pedigree));
  return (
    <View style={styles.parent}>
      <PersonAvatar person={parent} />
      <View style={styles.texts}>
        <AppText variant="rowTitle">{formatPersonName(parent)}</AppText>
        <AppText variant="caption">{joinDetails([role, formatLifeSpan(parent)])}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  sets: { gap: 8, paddingHorizontal: SCREEN_MARGIN },
  set: { gap: 12, padding: 12 },
  parent: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  texts: { flex: 1 },
});
