import {
  fillField,
  goBack,
  openSampleTree,
  openTool,
  pickPerson,
  selectChoice,
  selectTab,
  tapButton,
  waitForText,
  type SceneGroup,
  type Step,
} from './steps';

const openScopeSheet = tapButton('people:scope.chipLabel');

function fillSearch(query: string): Step {
  return fillField('people:searchPlaceholder', query);
}

function fillBroaderSearch(query: string): Step {
  return fillField('people:broader.placeholder', query);
}

export const PEOPLE_SCENES: SceneGroup = {
  all: [openSampleTree, selectTab('People')],
  'no-bookmarks': [tapButton('people:bookmarked')],
  surnames: [tapButton('people:noBookmarks.action'), tapButton('people:views.surnames')],
  surname: [tapButton(/^Ashby/)],
  search: [goBack, tapButton('people:views.all'), fillSearch('ash')],
  'no-results': [fillSearch('mary smyth ludlow')],
  'broader-search': [tapButton('people:noMatches.offerAction')],
  'match-groups': [fillBroaderSearch('mar')],
  'year-range': [fillBroaderSearch('ashby 1850-1900')],
  notes: [fillBroaderSearch('letter')],
  'broader-no-results': [fillBroaderSearch('qqq'), waitForText('people:noBroaderMatches.title')],
  'last-row': [tapButton('people:broader.chip'), fillSearch('thomas')],
  'no-bookmark-matches': [
    tapButton('people:addBookmark'),
    tapButton('people:bookmarked'),
    fillSearch('qqq'),
    waitForText('people:noBookmarkMatches.title'),
  ],
};

export const SCOPE_SCENES: SceneGroup = {
  sheet: [openSampleTree, selectTab('People'), openScopeSheet],
  ancestors: [selectChoice('people:scope.myAncestors.title'), pickPerson('Eleanor Ashby')],
  sort: [tapButton('people:sort.button')],
  closeness: [selectChoice('people:sort.closeness.title'), tapButton('people:addBookmark')],
  surname: [tapButton('people:views.surnames'), tapButton(/^Ashby/)],
  picker: [openScopeSheet, selectChoice('people:scope.descendants.title')],
  empty: [pickPerson('Karin Lind')],
  timeline: [
    goBack,
    selectTab('More'),
    openTool('Timeline'),
    openScopeSheet,
    selectChoice('people:scope.bloodRelatives.title'),
  ],
};
