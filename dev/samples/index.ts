import * as alerts from './alerts';
import * as fields from './fields';
import * as layers from './layers';
import * as lists from './lists';
import * as notes from './notes';
import * as prices from './prices';
import type { SampleWorld } from './world';

/** Prices and layers are made anew on each start, so they never look outdated; team content only once. */
export async function seedSamples(world: SampleWorld): Promise<void> {
  const teamContent = world.isNew ? [lists, fields, notes, alerts] : [];
  for (const { seed } of [layers, prices, ...teamContent]) await seed(world);
}
