import { goBack, selectTab, tapButton, waitForText, type Step } from './steps';
import { openSampleTree } from '../support/appActions';

const waitForPins: Step = (page) =>
  page.getByTestId('map-pin').filter({ visible: true }).first().waitFor();
const tapLargestPin: Step = async (page) => {
  const box = await page.getByTestId('map-pin').first().boundingBox();
  if (box) await page.touchscreen.tap(box.x + box.width / 2, box.y + box.height / 2);
};

export const MAP_SCENES: Record<string, Step[]> = {
  overview: [openSampleTree, selectTab('More'), tapButton(/^Map/), waitForPins],
  moves: [tapButton('Moves'), waitForText(/\d moves/)],
  'move-list': [tapButton('Show as a list')],
  'place-list': [tapButton('Moves'), waitForText('Ludlow')],
  'earlier-years': [tapButton('Show the map'), (page) => page.getByRole('slider').tap()],
  cluster: [tapLargestPin, (page) => page.getByRole('dialog').waitFor()],
  place: [
    (page) =>
      page
        .getByRole('dialog')
        .getByRole('button', { name: /people/ })
        .first()
        .tap(),
  ],
  'event-filter': [goBack, tapButton(/^All events/)],
};
