import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { CardSegment } from '@/components/Card';
import { ListHeading } from '@/components/ListHeading';
import { ListRow } from '@/components/ListRow';
import { PagedList } from '@/components/PagedList';
import { MAX_TOWN_RESULT_COUNT, type TownResult } from '@/domain/analysis/locations/searchTowns';
import { PART_SEPARATOR, splitPlaceParts } from '@/domain/text/placeNames';

interface TownListProps {
  readonly towns: readonly TownResult[];
  readonly title: string;
  readonly header?: ReactNode;
  readonly onChoose: (town: TownResult) => void;
}

export function TownList({ towns, title, header, onChoose }: TownListProps): ReactNode {
  const { t } = useTranslation('placeLocation');
  const hasPopulations = towns.some(({ population }) => population > 0);
  return (
    <PagedList
      data={towns}
      header={
        <>
          {header}
          {towns.length > 0 && (
            <ListHeading title={title} detail={hasPopulations ? t('population') : undefined} />
          )}
        </>
      }
      footer={
        towns.length === MAX_TOWN_RESULT_COUNT && (
          <AppText variant="caption" style={styles.footer}>
            {t('moreTowns')}
          </AppText>
        )
      }
      renderItem={({ item: town, index }) => {
        const [name, ...areaNames] = splitPlaceParts(town.fullName);
        const population =
          town.population > 0 ? t('roundedPopulation', { population: town.population }) : null;
        return (
          <CardSegment isFirst={index === 0} isLast={index === towns.length - 1}>
            <ListRow
              title={name}
              subtitle={areaNames.join(PART_SEPARATOR)}
              trailing={population && <AppText variant="caption">{population}</AppText>}
              hasChevron={false}
              aria-label={t(population ? 'chooseTownWithPopulation' : 'chooseTown', {
                name: town.fullName,
                count: town.population,
              })}
              onPress={() => onChoose(town)}
            />
          </CardSegment>
        );
      }}
    />
  );
}

const styles = StyleSheet.create({
  footer: { marginTop: 12 },
});
