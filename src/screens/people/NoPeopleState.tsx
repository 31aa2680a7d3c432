import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { EmptyScopeState } from '@/components/scope/EmptyScopeState';
import type { PersonScope } from '@/domain/analysis/scope/PersonScope';
import type { PeopleFilter } from '@/domain/analysis/search/filterPeople';

import type { SearchOptions } from './usePeopleSearch';

interface NoPeopleStateProps {
  /** The filter that nobody matched. */
  readonly filter: PeopleFilter;
  readonly onChange: (changes: Partial<SearchOptions>) => void;
  readonly onScopeChange: (scope: PersonScope) => void;
}

/** Says why the list is empty and offers the next wider search. */
export function NoPeopleState({ filter, onChange, onScopeChange }: NoPeopleStateProps): ReactNode {
  const { t } = useTranslation('people');
  if (filter.members?.isEveryone === false && filter.xrefs?.length !== 0) {
    return <EmptyScopeState onChange={onScopeChange} />;
  }
  if (filter.xrefs) {
    const textKey = filter.xrefs.length === 0 ? 'noBookmarks' : 'noBookmarkMatches';
    return (
      <EmptyState
        icon="star-outline"
        title={t(`${textKey}.title`)}
        message={t(`${textKey}.message`)}
        action={{
          label: t(`${textKey}.action`),
          onPress: () => onChange({ isBookmarkedOnly: false }),
        }}
      />
    );
  }
  if (filter.isBroad) {
    return (
      <EmptyState
        icon="search-outline"
        title={t('noBroaderMatches.title')}
        message={t('noBroaderMatches.message')}
      />
    );
  }
  return (
    <EmptyState
      icon="search-outline"
      title={t('noMatches.title')}
      message={t('noMatches.offerMessage')}
      action={{ label: t('noMatches.offerAction'), onPress: () => onChange({ isBroad: true }) }}
    />
  );
}
