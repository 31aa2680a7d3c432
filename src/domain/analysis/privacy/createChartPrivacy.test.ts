import type { PersonSpec } from '@tests/builders/buildGedcomText';
import { buildTree, getPerson } from '@tests/builders/buildTree';

import { createChartPrivacy } from './createChartPrivacy';
import { runTaskToCompletion } from '../../task/ChunkedTask';

const PLACEHOLDER_NAMES = { living: 'Living', private: 'Private' };

function getPublicDetails(spec: PersonSpec) {
  const tree = buildTree({ people: { Ada: { sex: 'F', ...spec } } });
  const task = createChartPrivacy(tree, tree.people, 2026, PLACEHOLDER_NAMES);
  const { fullName, surname, sex, events } = runTaskToCompletion(task).getPublicPerson(
    getPerson(tree, 'Ada'),
  );
  return { fullName, surname, sex, eventTypes: events.map((event) => event.type) };
}

test('removes the name, sex and events of a living person', () => {
  expect(getPublicDetails({ birthDate: '1990' })).toEqual({
    fullName: 'Living',
    surname: '',
    sex: 'U',
    eventTypes: [],
  });
});

test('hides a dead person whose record is confidential', () => {
  const details = getPublicDetails({ deathDate: '1900', lines: ['1 RESN confidential'] });

  expect(details).toMatchObject({ fullName: 'Private', eventTypes: [] });
});

test('removes only the restricted facts of a dead person', () => {
  const details = getPublicDetails({
    birthDate: '1850',
    deathDate: '1900',
    lines: ['2 RESN privacy'],
  });

  expect(details).toEqual({
    fullName: 'Ada Test',
    surname: 'Test',
    sex: 'F',
    eventTypes: ['BIRT'],
  });
});

test('hides a person who is not among the checked people', () => {
  const tree = buildTree({ people: { Ada: { birthDate: '1990' } } });

  const privacy = runTaskToCompletion(createChartPrivacy(tree, [], 2026, PLACEHOLDER_NAMES));

  expect(privacy.getPublicPerson(getPerson(tree, 'Ada')).fullName).toBe('Private');
});
