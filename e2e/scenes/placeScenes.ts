import { fillField, goBack, selectTab, tapButton, waitForText, type Step } from './steps';
import { openSampleTree } from '../support/appActions';

function selectView(name: string): Step {
  return (page) => page.getByRole('tab', { name, exact: true }).filter({ visible: true }).tap();
}

export const PLACE_SCENES: Record<string, Step[]> = {
  'to-find': [
    openSampleTree,
    selectTab('More'),
    tapButton(/^To find/),
    waitForText('Closest first'),
  ],
  'place-events': [goBack, tapButton(/^Places/), tapButton(/^Shropshire/), selectView('Events')],
  'place-burials': [selectView('Burials'), waitForText('By cemetery and surname')],
  'place-places': [selectView('Places')],
  'place-to-find': [selectView('To find'), waitForText('things to find')],
  'place-location': [tapButton('Approximate pin'), waitForText('Remove the pin')],
  'place-location-search': [
    fillField('Search for the right town', 'newport'),
    waitForText('Population'),
  ],
  'place-location-no-towns': [
    fillField('Search for the right town', 'qqq'),
    waitForText('No town by that name'),
  ],
  'share-list': [goBack, tapButton('Share this list')],
  'share-list-text': [tapButton(/^Share as text/), waitForText('To find in Shropshire')],
};
