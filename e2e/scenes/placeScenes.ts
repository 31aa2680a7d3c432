import {
  cancelDialog,
  fillField,
  goBack,
  openSampleTree,
  openTool,
  selectSection,
  selectTab,
  tapButton,
  waitForText,
  type SceneGroup,
} from './steps';

export const PLACE_SCENES: SceneGroup = {
  'to-find': [
    openSampleTree,
    selectTab('More'),
    openTool('ToFind'),
    waitForText('toFind:closestFirst'),
  ],
  all: [goBack, openTool('Places')],
  'no-results': [fillField('places:searchPlaceholder', 'qqq')],
  search: [fillField('places:searchPlaceholder', 'shropshire')],
  'place-people': [tapButton(/^Shropshire/)],
  'place-events': [selectSection('places:views.events')],
  'place-burials': [selectSection('places:views.burials'), waitForText('places:burials.order')],
  'place-places': [selectSection('places:views.places')],
  'place-to-find': [selectSection('places:views.toFind'), waitForText('toFind:itemCount')],
  'place-location': [
    tapButton('placeLocation:chip.approximate'),
    waitForText('placeLocation:removePin'),
  ],
  'place-location-search': [
    fillField('placeLocation:searchPlaceholder', 'newport'),
    waitForText('placeLocation:population'),
  ],
  'place-location-no-towns': [
    fillField('placeLocation:searchPlaceholder', 'qqq'),
    waitForText('placeLocation:noTowns.title'),
  ],
  'share-list': [goBack, tapButton('share:list.open')],
  'share-list-text': [tapButton('share:list.text.title'), waitForText('share:list.disclosure')],
  'share-list-print': [
    cancelDialog,
    tapButton('share:list.open'),
    tapButton('share:list.print.title'),
    waitForText('print:paper.title'),
  ],
};
