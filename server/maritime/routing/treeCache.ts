import { LRUCache } from 'lru-cache';
import type { Network } from './graph';
import { Tree } from './tree';

const MAX_CACHED_TREES = 24;
const MAX_SPARE_TREES = 8;

/**
 * Recent trees, by key. An evicted tree's arrays are reused once nothing refers to it, because V8
 * starts a major collection for every 64 MB of long-lived arrays that it allocates.
 */
export class TreeCache {
  private readonly spareTrees: Tree[] = [];
  private readonly referenceCounts = new WeakMap<Tree, number>();
  private readonly trees = new LRUCache<string, Tree>({
    max: MAX_CACHED_TREES,
    dispose: tree => this.release(tree),
  });

  constructor(private readonly network: Network) {}

  /** Calls `grow` on a cache miss. The result stays valid until it is passed to `release`. */
  acquire(key: string, grow: (tree: Tree) => void): Tree {
    let tree = this.trees.get(key);
    if (!tree) {
      tree = this.spareTrees.pop() ?? new Tree(this.network);
      grow(tree);
      this.addReferences(tree, 1);
      this.trees.set(key, tree);
    }
    this.addReferences(tree, 1);
    return tree;
  }

  release(tree: Tree): void {
    const isUnused = this.addReferences(tree, -1) === 0;
    if (isUnused && this.spareTrees.length < MAX_SPARE_TREES) this.spareTrees.push(tree);
  }

  private addReferences(tree: Tree, change: number): number {
    const count = (this.referenceCounts.get(tree) ?? 0) + change;
    this.referenceCounts.set(tree, count);
    return count;
  }
}
