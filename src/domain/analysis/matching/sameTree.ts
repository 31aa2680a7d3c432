/** Fewer names can be in both files by accident. */
const MIN_COMMON_NAME_COUNT = 3;

type TreeSizes = readonly [number, number];

/** The names that two trees have in common, and the number of people who have them in each. */
export interface CommonNames {
  readonly nameCount: number;
  readonly personCount: number;
}

/** A newer export may have four times the people and still count as the same tree. */
export function haveMostPeopleInCommon(matchCount: number, sizes: TreeSizes): boolean {
  return matchCount > Math.min(...sizes) / 2 && matchCount >= Math.max(...sizes) / 4;
}

/** Recognizes the exports of a tree that has too few dates and relatives for certain matches. */
export function haveSameNames({ nameCount, personCount }: CommonNames, sizes: TreeSizes): boolean {
  return (
    nameCount >= MIN_COMMON_NAME_COUNT &&
    personCount >= Math.min(...sizes) * 0.8 &&
    personCount >= Math.max(...sizes) / 2
  );
}
