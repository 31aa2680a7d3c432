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
  return (
    <PagedList
      data={towns}
      header={
        <>
          {header}
          {towns.length > 0 && <ListHeading title={title} detail={t('population')} />}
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
        return (
          <CardSegment isFirst={index === 0} isLast={index === towns.length - 1}>
            <ListRow
              title={name}
              subtitle={areaNames.join(PART_SEPARATOR)}
              trailing={
                town.population > 0 && (
                  <AppText variant="caption">
                    {t('roundedPopulation', { population: town.population })}
                  </AppText>
                )
              }
              hasChevron={false}
              aria-label={t('chooseTown', { name: town.fullName })}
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
