import assert from 'node:assert/strict';

import { findUpcomingAnniversaries } from '@/domain/analysis/anniversaries/findAnniversaries';
import { findDuplicates } from '@/domain/analysis/duplicates/findDuplicates';
import { sourceIndex } from '@/domain/analysis/evidence/sourceIndex';
import { fileProblemIndex } from '@/domain/analysis/fileProblems/fileProblemIndex';
import { placeIndex } from '@/domain/analysis/places/placeIndex';
import { checkQuality } from '@/domain/analysis/quality/checkQuality';
import { createEveryoneMembers } from '@/domain/analysis/scope/ScopeMembers';
import { filterPeople } from '@/domain/analysis/search/filterPeople';
import {
  loadDemographics,
  loadOverview,
  loadRankings,
} from '@/domain/analysis/statistics/statisticsIndex';
import { buildSurnameList } from '@/domain/analysis/surnames/buildSurnameList';
import { buildTimeline } from '@/domain/analysis/timeline/buildTimeline';
import { NODE_SIZE } from '@/domain/layout/familyChart/FamilyChart';
import { layOutFamilyChart } from '@/domain/layout/familyChart/layOutFamilyChart';
import { DEFAULT_FAN_GENERATION_COUNT } from '@/domain/layout/fanChart/FanChart';
import { layOutFanChart } from '@/domain/layout/fanChart/layOutFanChart';
import { EVENT_CATEGORIES } from '@/domain/model/events';
import type { FamilyTree } from '@/domain/model/FamilyTree';
import { createLocalDateKey } from '@/domain/model/GedDate';
import type { Person } from '@/domain/model/records';
import { runTaskToCompletion, type ChunkedTask } from '@/domain/task/ChunkedTask';

/** A manifest has no expected values for these analyses, so they only have to finish. */
export function runTreeAnalyses(tree: FamilyTree) {
  const todayKey = createLocalDateKey(new Date());
  const members = createEveryoneMembers(tree);
  const tasks: ChunkedTask<unknown>[] = [
    fileProblemIndex.load(tree),
    buildSurnameList(tree, tree.people),
    placeIndex.load(tree),
    sourceIndex.load(tree),
    loadOverview(tree, members, todayKey),
    loadRankings(tree, members),
    loadDemographics(tree, members),
    buildTimeline(tree, EVENT_CATEGORIES),
    findUpcomingAnniversaries(tree, members, todayKey),
    checkQuality(tree, todayKey),
    findDuplicates(tree),
  ];
  tasks.forEach(runTaskToCompletion);
}

export function runPersonAnalyses(tree: FamilyTree, person: Person) {
  layOutFanChart(person, DEFAULT_FAN_GENERATION_COUNT);
}

export function checkSearch(tree: FamilyTree, person: Person) {
  const query = `${person.givenName} ${person.surname}`;
  for (const isBroad of [false, true]) {
    const { people } = runTaskToCompletion(filterPeople(tree, { query, isBroad, xrefs: null }));
    assert.ok(
      people.includes(person),
      `Query "${query}" with isBroad ${isBroad} misses ${person.xref}`,
    );
  }
}

export function checkFamilyChart(focusPerson: Person) {
  const centers = layOutFamilyChart(focusPerson).nodes.map((node) => node.center);
  for (const center of centers) {
    const hasOverlap = centers.some(
      (other) =>
        other !== center &&
        Math.abs(other.x - center.x) < NODE_SIZE.width &&
        Math.abs(other.y - center.y) < NODE_SIZE.height,
    );
    assert.ok(
      !hasOverlap,
      `Nodes overlap at (${center.x}, ${center.y}) with focus ${focusPerson.xref}`,
    );
  }
}
