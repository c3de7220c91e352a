import * as lists from './lists';
import type { SampleWorld } from './world';

/** Prices and layers are made anew on each start, so they never look outdated; team content only once. */
export async function seedSamples(world: SampleWorld): Promise<void> {
  const teamContent = world.isNew ? [lists] : [];
  for (const { seed } of [...teamContent]) await seed(world);
}
