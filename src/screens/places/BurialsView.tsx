import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { CardSegment } from '@/components/Card';
import { ListHeading } from '@/components/ListHeading';
import { PagedList } from '@/components/PagedList';
import { PersonRow } from '@/components/people/PersonRow';
import { TaskResult } from '@/components/TaskResult';
import { listBurials, type Burial } from '@/domain/analysis/places/listBurials';
import type { Place } from '@/domain/analysis/places/placeIndex';
import type { FamilyTree } from '@/domain/model/FamilyTree';
import { PART_SEPARATOR, splitPlaceParts } from '@/domain/text/placeNames';
import { useOpenPerson } from '@/hooks/useAppNavigation';
import { useSearchTask } from '@/hooks/useSearchTask';
import { CARD_PADDING } from '@/theme/metrics';

import { formatBurialDate } from './formatBurial';

interface BurialsViewProps {
  readonly tree: FamilyTree;
  readonly place: Place;
  readonly emptyState: ReactNode;
}

/** One card for each cemetery at or within `place`. */
export function BurialsView({ tree, place, emptyState }: BurialsViewProps): ReactNode {
  const { t } = useTranslation('places');
  const task = useSearchTask(useCallback(() => listBurials(tree, place), [tree, place]));
  return (
    <TaskResult state={task} progressLabel={t('burials.preparing')}>
      {(burials) =>
        burials.length > 0 ? <BurialList burials={burials} place={place} /> : emptyState
      }
    </TaskResult>
  );
}

interface BurialListProps {
  readonly burials: readonly Burial[];
  readonly place: Place;
}

function BurialList({ burials, place }: BurialListProps): ReactNode {
  const { t } = useTranslation('places');
  const openPerson = useOpenPerson();
  const count = t('burials.count', { count: burials.length });
  return (
    <PagedList
      data={burials}
      header={<ListHeading title={t('burials.order')} detail={count} />}
      renderItem={({ item: { person, event, site }, index }) => {
        const isFirst = burials[index - 1]?.site !== site;
        const isLast = burials[index + 1]?.site !== site;
        return (
          <View style={isLast && styles.lastRow}>
            <CardSegment isFirst={isFirst} isLast={isLast}>
              {isFirst && <SiteHeading site={site} place={place} />}
              <PersonRow
                person={person}
                detail={formatBurialDate(event)}
                onPress={() => openPerson(person)}
              />
            </CardSegment>
          </View>
        );
      }}
    />
  );
}

/** Names `site`, and the levels between it and `place`. */
function SiteHeading({ site, place }: { readonly site: Place; readonly place: Place }): ReactNode {
  const levels = splitPlaceParts(site.fullName).slice(1, -(place.depth + 1));
  return (
    <View style={styles.siteHeading}>
      <AppText variant="heading" role="heading" numberOfLines={4}>
        {site.name}
      </AppText>
      {levels.length > 0 && <AppText variant="caption">{levels.join(PART_SEPARATOR)}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  lastRow: { paddingBottom: 12 },
  siteHeading: { paddingTop: 12, paddingHorizontal: CARD_PADDING },
});
