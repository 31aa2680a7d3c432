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
import type { TreeChanges, UnpairedPerson } from '@/domain/analysis/changes/listChanges';
import type { PersonDescription } from '@/domain/analysis/comparison/describePerson';
import { useOpenPerson } from '@/hooks/useAppNavigation';
import { formatLifeSpanFromDates } from '@/i18n/format/formatLifeSpan';
import { formatPersonCaption } from '@/i18n/format/formatPersonCaption';
import { formatPersonName } from '@/i18n/format/formatText';

import { CategoryTiles, CHANGE_CATEGORIES } from './CategoryTiles';
import { ChangedPersonCard } from './ChangedPersonCard';
import { OtherFilePersonDialog } from './OtherFilePersonDialog';

interface ChangesViewProps {
  readonly changes: TreeChanges;
  /** Shown above the result. */
  readonly summary: ReactNode;
  /** The name of the file that is not open. */
  readonly fileName: string;
}

export function ChangesView({ changes, summary, fileName }: ChangesViewProps): ReactNode {
  const { t } = useTranslation('changes');
  const openPerson = useOpenPerson();
  const [category, setCategory] = useState(
    CHANGE_CATEGORIES.find((name) => changes[name].length > 0),
  );
  const [otherFilePerson, setOtherFilePerson] = useState<PersonDescription | null>(null);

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

  if (category === 'changed') {
    return (
      <PagedList
        key={category}
        data={changes.changed}
        header={header}
        renderItem={({ item }) => <ChangedPersonCard {...item} />}
      />
    );
  }

  function renderPerson(person: UnpairedPerson): ReactNode {
    return 'xref' in person ? (
      <PersonRow
        person={person}
        subtitle={formatPersonCaption(person)}
        onPress={() => openPerson(person)}
      />
    ) : (
      <ListRow
        leading={<Avatar person={person} />}
        title={formatPersonName(person)}
        subtitle={formatLifeSpanFromDates(person.birthDate, person.deathDate, person.sex)}
        onPress={() => setOtherFilePerson(person)}
      />
    );
  }

  const people = changes[category];
  return (
    <>
      <PagedList
        key={category}
        data={people}
        header={header}
        renderItem={({ item, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === people.length - 1}>
            {renderPerson(item)}
          </CardSegment>
        )}
      />
      {otherFilePerson && (
        <OtherFilePersonDialog
          person={otherFilePerson}
          fileName={fileName}
          onDismiss={() => setOtherFilePerson(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: 12, paddingBottom: 16 },
  emptyCategory: { paddingVertical: 40 },
});
