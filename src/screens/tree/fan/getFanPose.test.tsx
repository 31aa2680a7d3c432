import { FAN_GENERATION_COUNTS } from '@/domain/layout/fanChart/FanChart';
import { fitFanCaption } from '@/domain/layout/fanChart/fitFanCaption';
import { layOutFanChart } from '@/domain/layout/fanChart/layOutFanChart';
import { formatCaption } from '@/i18n/format/formatCaption';
import { buildPedigreeFamilies } from '@tests/builders/buildPedigreeFamilies';
import { buildTree, getPerson } from '@tests/builders/buildTree';

import { getFanPose } from './getFanPose';

const SMALL_VIEWPORT = { width: 320, height: 230 };
const focusPerson = getPerson(buildTree({ families: buildPedigreeFamilies(7) }), 'p1');

test.each(FAN_GENERATION_COUNTS)('a fan of %i generations names four at 320 points', (count) => {
  const chart = layOutFanChart(focusPerson, count);

  const { scale } = getFanPose(chart, SMALL_VIEWPORT);

  const unnamedNodes = chart.nodes.filter(
    ({ generation, person, labelBox }) =>
      generation <= 4 && fitFanCaption(formatCaption(person), labelBox, scale).length === 0,
  );
  expect(unnamedNodes.map(({ id }) => id)).toEqual([]);
});
