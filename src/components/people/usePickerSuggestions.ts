import type { FamilyTree } from '@/domain/model/FamilyTree';
import type { Person } from '@/domain/model/records';
import { useHomePerson } from '@/hooks/useHomePerson';
import { useRecentlyViewedPeople } from '@/hooks/useRecentlyViewedPeople';
import { useFileAnnotations } from '@/stores/StoresContext';

export interface Suggestion {
  readonly kind: 'home' | 'recent' | 'bookmarked';
  readonly people: readonly Person[];
}

/** Returns the groups that a picker starts with. None is empty, and nobody is in two. */
export function usePickerSuggestions(tree: FamilyTree): Suggestion[] {
  const homePerson = useHomePerson();
  const recentPeople = useRecentlyViewedPeople();
  const bookmarkedXrefs = useFileAnnotations((annotations) => annotations.bookmarkedXrefs);
  const bookmarkedPeople = [...bookmarkedXrefs].flatMap(
    (xref) => tree.peopleByXref.get(xref) ?? [],
  );
  const suggestions: Suggestion[] = [
    { kind: 'home', people: homePerson ? [homePerson] : [] },
    { kind: 'recent', people: recentPeople.filter((person) => person !== homePerson) },
    {
      kind: 'bookmarked',
      people: bookmarkedPeople.filter(
        (person) => person !== homePerson && !recentPeople.includes(person),
      ),
    },
  ];
  return suggestions.filter(({ people }) => people.length > 0);
}
