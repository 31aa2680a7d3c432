import { findRelationships } from '@/domain/analysis/relationship/findRelationships';
import { layOutFanChart } from '@/domain/layout/fanChart/layOutFanChart';
import { runTaskToCompletion } from '@/domain/task/ChunkedTask';
import { createRelationshipDrawing } from '@/screens/relationship/createRelationshipDrawing';
import { createFamilyDrawing } from '@/screens/tree/print/createFamilyDrawing';
import { createFanDrawing } from '@/screens/tree/print/createFanDrawing';
import { buildTree, getPerson } from '@tests/builders/buildTree';
import { buildPrintPrivacy } from '@tests/support/buildPrintPrivacy';

/** Returns all that the pages show of a dead father and his living child, who has `childLines`. */
function drawPages(childLines: string[]) {
  const tree = buildTree({
    people: {
      father: { sex: 'M', deathDate: '2020' },
      child: { lines: childLines },
      sibling: { birthDate: '1975', deathDate: '2000' },
    },
    families: [{ husband: 'father', children: ['child', 'sibling'] }],
  });
  const [father, child] = [getPerson(tree, 'father'), getPerson(tree, 'child')];
  const privacy = buildPrintPrivacy(tree);
  const result = runTaskToCompletion(findRelationships(father, child));
  const drawings = [
    createFamilyDrawing(father, privacy),
    createFanDrawing(layOutFanChart(child, 3), 'sex', null, privacy),
    createRelationshipDrawing(
      result.bloodRelationships[0] ?? result.nonBloodRelationship!,
      privacy,
    ),
  ];
  return drawings.map(({ title, subtitle, drawContent }) => [title, subtitle, drawContent()]);
}

test.each([
  ['adoption', ['1 FAMC @F1@', '2 PEDI adopted']],
  ['birth order', ['1 BIRT', '2 DATE 1980']],
  ['sex', ['1 SEX F']],
])('no page depends on a hidden person’s %s', (_description, childLines) => {
  expect(drawPages(childLines)).toEqual(drawPages([]));
});
