import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PersonRow } from '@/components/people/PersonRow';
import { Section } from '@/components/Section';
import { Sheet } from '@/components/Sheet';
import { TaskResult } from '@/components/TaskResult';
import { useExpandableList } from '@/components/useExpandableList';
import { collectEventPeople } from '@/domain/analysis/places/placeEvents';
import type { PersonScope } from '@/domain/analysis/scope/PersonScope';
import type { SiteCluster } from '@/domain/layout/map/layOutSites';
import type { FamilyTree } from '@/domain/model/FamilyTree';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useChunkedTask } from '@/hooks/useChunkedTask';
import { formatNumber } from '@/i18n/format/formatText';
import { CARD_PADDING, SCREEN_MARGIN } from '@/theme/metrics';

import { SiteRow } from './SiteRow';

const INITIAL_PLACE_COUNT = 3;
const INITIAL_PERSON_COUNT = 10;

interface ClusterSheetProps {
  readonly tree: FamilyTree;
  readonly cluster: SiteCluster;
  readonly scope: PersonScope;
  readonly onDismiss: () => void;
}

/** The places and the people that a pin counts. */
export function ClusterSheet({ tree, cluster, scope, onDismiss }: ClusterSheetProps): ReactNode {
  const { t } = useTranslation('map');
  const navigation = useAppNavigation();
  const { mainSite, sites, personCount } = cluster;
  const state = useChunkedTask(
    useCallback(
      () =>
        collectEventPeople(
          tree,
          sites.flatMap(({ events }) => events),
        ),
      [tree, sites],
    ),
  );
  const siteList = useExpandableList(sites, INITIAL_PLACE_COUNT);
  const peopleList = useExpandableList(
    state.status === 'done' ? state.result : [],
    INITIAL_PERSON_COUNT,
  );
  const { name } = mainSite.place;
  return (
    <Sheet
      title={sites.length > 1 ? t('cluster.title', { name, count: sites.length - 1 }) : name}
      onDismiss={onDismiss}
    >
      <View style={styles.content}>
        <View style={styles.heading}>
          <Section title={t('places')} detail={formatNumber(sites.length)} />
        </View>
        {siteList.visibleItems.map((site) => (
          <SiteRow
            key={site.place.key}
            site={site}
            onPress={() => {
              onDismiss();
              navigation.push('Place', { name: site.place.fullName, scope });
            }}
          />
        ))}
        {siteList.showMoreButton}
        <View style={styles.heading}>
          <Section title={t('people')} detail={formatNumber(personCount)} />
        </View>
        <TaskResult state={state} progressLabel={t('cluster.loading')}>
          {() =>
            peopleList.visibleItems.map((person) => (
              <PersonRow
                key={person.xref}
                person={person}
                onPress={() => {
                  onDismiss();
                  navigation.push('Person', { xref: person.xref });
                }}
              />
            ))
          }
        </TaskResult>
        {peopleList.showMoreButton}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_MARGIN - CARD_PADDING },
  heading: { paddingHorizontal: CARD_PADDING, paddingTop: 8 },
});
