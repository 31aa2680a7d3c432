import assert from 'node:assert/strict';
import { globSync } from 'node:fs';
import path from 'node:path';

import type { FamilyTree } from '@/domain/model/FamilyTree';
import { activateLanguage } from '@/i18n/i18n';

import { checkFamilyChart, checkSearch, runPersonAnalyses, runTreeAnalyses } from './checkAnalyses';
import { checkCarryOverBetweenExports, checkMatching, checkUnrelatedTree } from './checkCarryOver';
import { checkExportRoundTrip } from './checkExportRoundTrip';
import { checkNothingHidden } from './checkNothingHidden';
import { readManifest, readRelationshipPairs, type ManifestEntry } from './manifest';
import { checkCounts, checkRelationshipPair, checkSamples, loadCorpusTree } from './manifestChecks';
import { loadTree } from '../../dev/inspect/loadTree';

activateLanguage('en');

const SAMPLE_FILE_PATH = path.join(__dirname, '../../assets/sample/ashby-family.ged');
const FOCUS_PERSON_COUNT = 50;
const EXPORT_ROOT_COUNT = 8;
/** Files with this suffix are exports of one family from different programs. */
const SAME_FAMILY_SUFFIX = '-fictional.ged';

/** Throws at the first failed check. Returns a remark for the file's result line. */
function checkFile(filePath: string, entry: ManifestEntry) {
  if (entry.personCount === 0) {
    assert.throws(() => loadCorpusTree(filePath, entry), { code: 'noPeople' });
    return 'refused: no people';
  }
  const tree = loadCorpusTree(filePath, entry);
  checkCounts(tree, entry);
  checkSamples(tree, entry);
  for (const pair of readRelationshipPairs(filePath)) checkRelationshipPair(tree, pair);
  runTreeAnalyses(tree);
  const matchingRemark = checkMatching(tree);
  checkUnrelatedTree(tree, loadTree(SAMPLE_FILE_PATH));
  if (filePath.endsWith(SAME_FAMILY_SUFFIX)) {
    const exportPaths = globSync(path.join(path.dirname(filePath), `*${SAME_FAMILY_SUFFIX}`));
    checkCarryOverBetweenExports(exportPaths.map((exportPath) => loadTree(exportPath)));
  }
  for (const person of samplePeople(tree, FOCUS_PERSON_COUNT)) {
    runPersonAnalyses(tree, person);
    checkSearch(tree, person);
    checkFamilyChart(person);
  }
  for (const root of samplePeople(tree, EXPORT_ROOT_COUNT)) {
    checkExportRoundTrip(tree, root, { hidesLivingPeople: false });
    checkExportRoundTrip(tree, root, { hidesLivingPeople: true });
  }
  const valueCounts = Object.entries(checkNothingHidden(tree)).filter(([, count]) => count > 0);
  const valueRemark = valueCounts.map(([outcome, count]) => `${count} ${outcome}`).join(', ');
  const isChosen = tree.encoding !== tree.declaredEncoding;
  return `${tree.encoding}${isChosen ? ', chosen' : ''}; ${matchingRemark}; values: ${valueRemark}`;
}

function samplePeople({ people }: FamilyTree, maxCount: number) {
  return people.filter((person) => person.index % Math.ceil(people.length / maxCount) === 0);
}

function checkDirectory(directory: string) {
  const entries = readManifest(directory);
  let failedCount = 0;
  for (const entry of entries) {
    try {
      console.log(`pass ${entry.file} (${checkFile(path.join(directory, entry.file), entry)})`);
    } catch (error) {
      failedCount += 1;
      console.log(`FAIL ${entry.file}\n${error instanceof Error ? error.stack : error}`);
    }
  }
  console.log(`${entries.length - failedCount} passed, ${failedCount} failed`);
  return failedCount === 0;
}

const [corpusDirectory] = process.argv.slice(2);
if (!corpusDirectory) console.error('Usage: npm run test:corpus -- DIRECTORY');
process.exitCode = corpusDirectory && checkDirectory(corpusDirectory) ? 0 : 1;
