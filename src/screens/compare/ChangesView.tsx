import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { CardSegment } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { ListRow } from '@/components/ListRow';
import { PagedList } from '@/components/PagedList';
import { Avatar } from '@/components/people/Avatar';
import { PersonRow } from '@/components/people/PersonRow';
import type { TreeChanges } from '@/domain/analysis/changes/listChanges';
import type { PersonDescription } from '@/domain/analysis/comparison/describePerson';
import { useOpenPerson } from '@/hooks/useAppNavigation';
import { formatLifeSpanFromDates } from '@/i18n/format/formatLifeSpan';
import { formatPersonCaption } from '@/i18n/format/formatPersonCaption';
import { formatPersonName } from '@/i18n/format/formatText';

import { CategoryTiles, CHANGE_CATEGORIES } from './CategoryTiles';
import { ChangedPersonCard } from './ChangedPersonCard';
import { RemovedPersonDialog } from './RemovedPersonDialog';

interface ChangesViewProps {
  readonly changes: TreeChanges;
  /** Shown above the result. */
  readonly summary: ReactNode;
  /** The name of the previous file. */
  readonly fileName: string;
}

export function ChangesView({ changes, summary, fileName }: ChangesViewProps): ReactNode {
  const { t } = useTranslation('changes');
  const openPerson = useOpenPerson();
  const [category, setCategory] = useState(
    CHANGE_CATEGORIES.find((name) => changes[name].length > 0),
  );
  const [removedPerson, setRemovedPerson] = useState<PersonDescription | null>(null);
  const { changed, added, removed } = changes;

  if (!category) {
    return (
      <EmptyState
        icon="checkmark-done-outline"
        title={t('unchanged.title')}
        message={t('unchanged.message', { fileName })}
      />
    );
  }

  const header = (
    <View style={styles.header}>
      {summary}
      <CategoryTiles changes={changes} selectedCategory={category} onSelect={setCategory} />
      {changes[category].length === 0 && (
        <AppText align="center" style={styles.emptyCategory}>
          {t(`emptyCategories.${category}`)}
        </AppText>
      )}
    </View>
  );

  switch (category) {
    case 'changed':
      return (
        <PagedList
          key={category}
          data={changed}
          header={header}
          renderItem={({ item }) => <ChangedPersonCard {...item} />}
        />
      );
    case 'added':
      return (
        <PagedList
          key={category}
          data={added}
          header={header}
          renderItem={({ item, index }) => (
            <CardSegment isFirst={index === 0} isLast={index === added.length - 1}>
              <PersonRow
                person={item}
                subtitle={formatPersonCaption(item)}
                onPress={() => openPerson(item)}
              />
            </CardSegment>
          )}
        />
      );
    case 'removed':
      return (
        <>
          <PagedList
            key={category}
            data={removed}
            header={header}
            renderItem={({ item, index }) => (
              <CardSegment isFirst={index === 0} isLast={index === removed.length - 1}>
                <ListRow
                  leading={<Avatar person={item} />}
                  title={formatPersonName(item)}
                  subtitle={formatLifeSpanFromDates(item.birthDate, item.deathDate)}
                  onPress={() => setRemovedPerson(item)}
                />
              </CardSegment>
            )}
          />
          {removedPerson && (
            <RemovedPersonDialog
              person={removedPerson}
              fileName={fileName}
              onDismiss={() => setRemovedPerson(null)}
            />
          )}
        </>
      );
  }
}

const styles = StyleSheet.create({
  header: { gap: 12, paddingBottom: 16 },
  emptyCategory: { paddingVertical: 40 },
});
