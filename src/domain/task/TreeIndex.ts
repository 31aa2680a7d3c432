import type { FamilyTree } from '../model/FamilyTree';
import type { ChunkedTask } from './ChunkedTask';

/** A value derived from a tree, built once and released with the tree. */
export interface TreeIndex<Value> {
  /** Builds the value, resumes an unfinished build, or returns the cached value. */
  readonly load: (tree: FamilyTree) => ChunkedTask<Value>;
  /** Returns null until a `load` for `tree` has finished. */
  readonly getCached: (tree: FamilyTree) => Value | null;
}

interface Build<Value> {
  readonly task: ChunkedTask<Value>;
  readonly lastStep: IteratorResult<number, Value>;
}

/** Concurrent loads advance one shared build, so aborting one of them discards no work. */
export function defineTreeIndex<Value>(
  buildValue: (tree: FamilyTree) => ChunkedTask<Value>,
): TreeIndex<Value> {
  const builds = new WeakMap<FamilyTree, Build<Value>>();

  function advanceBuild(tree: FamilyTree): IteratorResult<number, Value> {
    const build = builds.get(tree);
    if (build?.lastStep.done) return build.lastStep;
    const task = build?.task ?? buildValue(tree);
    // A step that throws leaves no entry, so the next load starts a new build.
    builds.delete(tree);
    const lastStep = task.next();
    builds.set(tree, { task, lastStep });
    return lastStep;
  }

  function* load(tree: FamilyTree): ChunkedTask<Value> {
    let step = advanceBuild(tree);
    while (!step.done) {
      yield step.value;
      step = advanceBuild(tree);
    }
    return step.value;
  }

  function getCached(tree: FamilyTree): Value | null {
    const lastStep = builds.get(tree)?.lastStep;
    return lastStep?.done ? lastStep.value : null;
  }

  return { load, getCached };
}

/** Returns a getter of one index for each `key`, for a value that also depends on the date. */
export function defineKeyedTreeIndex<Value>(
  buildValue: (tree: FamilyTree, key: number) => ChunkedTask<Value>,
): (key: number) => TreeIndex<Value> {
  const indexesByKey = new Map<number, TreeIndex<Value>>();
  return function getIndex(key) {
    const index = indexesByKey.get(key) ?? defineTreeIndex((tree) => buildValue(tree, key));
    indexesByKey.set(key, index);
    return index;
  };
}
