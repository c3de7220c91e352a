import type { Core, Feature } from '../core/services';
import type { LayerIndex } from './layers/layerIndex';
import type { PortDirectory } from './ports/directory';
import type { SeaRouter } from './routing/router';
import type { Fleet } from './tracking/fleet';
import type { Watcher } from './tracking/watcher';
import type { TeamFilter } from './vessels/filter';
import type { VesselIndex } from './vessels/vesselIndex';

/** The core, and the picture of the world that every process keeps in memory. */
export interface Services extends Core {
  ports: PortDirectory;
  router: SeaRouter;
  layers: LayerIndex;
  fleet: Fleet;
  vesselIndex: VesselIndex;
  teamFilter: TeamFilter;
}

export interface WatchingFeature extends Feature {
  watcher: Watcher;
}
