import type { ChunkedTask } from './ChunkedTask';
import type { FamilyTree } from '../model/FamilyTree';

/** A value derived from a tree, built once and released with the tree. */
export interface TreeIndex<Value> {
  /** Builds the value, resumes an unfinished build, or returns the cached value. */
  readonly load: (tree: FamilyTree) => ChunkedTask<Value>;
  /** Returns null until a `load` for `tree` has finished. */
  readonly getCached: (tree: FamilyTree) => Value | null;
}

/** Concurrent loads advance one shared build, so aborting one of them discards no work. */
export function defineTreeIndex<Value>(
  buildValue: (tree: FamilyTree) => ChunkedTask<Value>,
): TreeIndex<Value> {
  // On Hermes a finished generator retains its local variables, so only unfinished ones are kept.
  const unfinishedBuilds = new WeakMap<FamilyTree, ChunkedTask<Value>>();
  const results = new WeakMap<FamilyTree, IteratorReturnResult<Value>>();

  function advanceBuild(tree: FamilyTree): IteratorResult<number, Value> {
    const result = results.get(tree);
    if (result) return result;
    const build = unfinishedBuilds.get(tree) ?? buildValue(tree);
    // A step that throws leaves no entry, so the next load starts a new build.
    unfinishedBuilds.delete(tree);
    const step = build.next();
    if (step.done) results.set(tree, step);
    else unfinishedBuilds.set(tree, build);
    return step;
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
    return results.get(tree)?.value ?? null;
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
