import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { RowGroup } from '@/components/Card';
import { EventIcon } from '@/components/events/EventIcon';
import { Section } from '@/components/Section';
import { useExpandableList } from '@/components/useExpandableList';
import { getPreferredEvent } from '@/domain/model/events';
import type { Family, GedEvent, Person } from '@/domain/model/records';
import {
  getChildLinksInBirthOrder,
  getPedigreeToParent,
  getSpouseInFamily,
} from '@/domain/model/relatives';
import { formatDateAndPlace } from '@/i18n/format/formatDateAndPlace';
import { formatEventType } from '@/i18n/format/formatEvent';
import { joinDetails } from '@/i18n/format/formatText';
import { CARD_PADDING } from '@/theme/metrics';

import { INITIAL_RELATIVE_COUNT, RelativeRow } from './RelativeRow';

const MARRIAGE_EVENT_TYPES = ['MARR', 'DIV', 'ANUL'];

interface SpouseSectionProps {
  readonly person: Person;
  /** A family in which `person` is a partner. */
  readonly family: Family;
  readonly detail: string | undefined;
}

/** The spouse, the marriage and the children of one family. */
export function SpouseSection({ person, family, detail }: SpouseSectionProps): ReactNode {
  const { t } = useTranslation('person');
  const spouse = getSpouseInFamily(person, family);
  const marriageEvents = MARRIAGE_EVENT_TYPES.flatMap(
    (type) => getPreferredEvent(family, type) ?? [],
  );
  const childLinks = useMemo(() => getChildLinksInBirthOrder(family), [family]);
  const { visibleItems, showMoreButton } = useExpandableList(childLinks, INITIAL_RELATIVE_COUNT);
  const spouseTitle = t(childLinks.length > 0 ? 'sections.spouseAndChildren' : 'sections.spouse');

  return (
    <Section title={spouse ? spouseTitle : t('sections.children')} detail={detail}>
      <RowGroup>
        {spouse && (
          <View>
            <RelativeRow relative={spouse} roleLabel={t(`roles.spouse.${spouse.sex}`)} />
            {marriageEvents.map((event) => (
              <MarriageLine key={event.type} event={event} />
            ))}
          </View>
        )}
        {visibleItems.map((link) => (
          <RelativeRow
            key={link.child.xref}
            relative={link.child}
            roleLabel={t(`roles.child.${getPedigreeToParent(link, person)}.${link.child.sex}`)}
          />
        ))}
        {showMoreButton}
      </RowGroup>
    </Section>
  );
}

function MarriageLine({ event }: { readonly event: GedEvent }): ReactNode {
  return (
    <View style={styles.marriageLine}>
      <EventIcon event={event} size={28} isRound />
      <AppText variant="caption" color="onSurfaceVariant" style={styles.marriageText}>
        {joinDetails([formatEventType(event), formatDateAndPlace(event)])}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  // The icon is centred under the spouse's avatar, and the text aligns with their name.
  marriageLine: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 18,
    paddingLeft: CARD_PADDING + 6,
    paddingRight: CARD_PADDING,
    paddingBottom: 12,
  },
  marriageText: { flex: 1 },
});
