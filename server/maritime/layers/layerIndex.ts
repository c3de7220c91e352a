import type { LatLon } from '../../../domain/geo';
import { LAYER_KINDS, type LayerKind, LAYERS } from '../../../domain/layers/kinds';
import type { RouteWarning } from '../../../domain/layers/layer';
import { foldName } from '../../../domain/text';
import type { AreaGeometry } from '../../core/geodata/rings';
import type { Core } from '../../core/services';
import { areasCrossed, legsOf, milesInside, WARNED_KINDS } from './alongRoute';
import { BUILT_IN } from './builtIn';
import { Layer } from './layer';
import { LAYERS_CHANGED, listLayers } from './queries';

export interface NamedArea {
  id: string;
  kind: LayerKind;
  title: string;
  geometry: AreaGeometry;
}

export interface LayerIndex {
  /** Undefined while nothing is loaded. */
  get(kind: LayerKind): Layer | undefined;
  /** An area keeps its id for as long as later editions keep its name. */
  findArea(id: string): NamedArea | undefined;
  /** By any words of its title or its layer's name. No text gives the areas of the rule layers. */
  searchAreas(text: string): NamedArea[];
  /** Miles under the ECA sulphur limit, and the areas to warn of, each on the day it is reached. */
  alongRoute(
    points: readonly LatLon[],
    departAt: number,
    speedKn: number,
  ): { ecaNm: number; warnings: RouteWarning[] };
  onChange(listener: () => void): void;
}

let builtInLayers: Map<LayerKind, Layer> | undefined;

function catalogue(layers: Iterable<Layer>) {
  const entries = new Map<string, { area: NamedArea; words: string }>();
  for (const { kind, areas } of layers) {
    for (const { id, title, geometry } of areas) {
      if (!id) continue;
      const words = ` ${foldName(`${title} ${LAYERS[kind].name}`)}`;
      entries.set(id, { area: { id, kind, title, geometry }, words });
    }
  }
  return entries;
}

export async function openLayers({ db, signals }: Core): Promise<LayerIndex> {
  const builtIn = (builtInLayers ??= new Map(
    BUILT_IN.map(([kind, data]) => [kind, new Layer(kind, data)]),
  ));
  const listeners: (() => void)[] = [];
  let layers = builtIn;
  let named = catalogue(layers.values());

  async function reload() {
    const known = [...layers.values()].flatMap(layer => layer.revision ?? []);
    const next = new Map(builtIn);
    for (const stored of await listLayers(db, known)) {
      const { kind, revision } = stored;
      const layer = stored.zones ? new Layer(kind, stored, revision) : layers.get(kind);
      if (layer) next.set(kind, layer);
    }
    if (LAYER_KINDS.every(kind => next.get(kind) === layers.get(kind))) return;
    layers = next;
    named = catalogue(layers.values());
    listeners.forEach(listener => listener());
  }

  let reloading = reload();
  signals.on(LAYERS_CHANGED, () => (reloading = reloading.then(reload, reload)));
  await reloading;

  return {
    get: kind => layers.get(kind),
    findArea: id => named.get(id)?.area,
    searchAreas(text) {
      const wanted = foldName(text).split(' ');
      return [...named.values()]
        .filter(({ area, words }) =>
          wanted[0] ? wanted.every(word => words.includes(` ${word}`)) : builtIn.has(area.kind),
        )
        .map(({ area }) => area);
    },
    alongRoute(points, departAt, speedKn) {
      const legs = legsOf(points, departAt, speedKn);
      const eca = layers.get('eca');
      const warned = WARNED_KINDS.flatMap(kind => layers.get(kind) ?? []);
      return {
        ecaNm: eca ? milesInside(eca, legs) : 0,
        warnings: warned.flatMap(layer => areasCrossed(layer, legs)),
      };
    },
    onChange: listener => void listeners.push(listener),
  };
}
