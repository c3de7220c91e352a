import { LRUCache } from 'lru-cache';
import { gzipSync } from 'node:zlib';
import * as z from 'zod';
import { LAYER_KINDS, LAYER_TILE_MAX_ZOOM, type LayerKind } from '../../../domain/layers/kinds';
import {
  constraintQuerySchema,
  constraintSchema,
  layerKindSchema,
  type LayerStatus,
  layerStatusSchema,
} from '../../../domain/layers/layer';
import { pageOf } from '../../../domain/paging';
import { sendGzipped } from '../../core/http/gzip';
import { route } from '../../core/http/route';
import type { Feature } from '../../core/services';
import type { Services } from '../services';
import { importUpload, UPLOAD } from '../sources/importStreams';
import { layerImporter } from './importer';
import { createInlandTest } from './inland';
import { deleteLayer, LAYERS_CHANGED } from './queries';
import { dayOf } from './zone';

const VECTOR_TILE = 'application/vnd.mapbox-vector-tile';

const kindParams = z.object({ kind: layerKindSchema });
const place = z.coerce.number().int().min(0);
const tileParams = kindParams
  .extend({ z: place.max(LAYER_TILE_MAX_ZOOM), x: place, y: place })
  .refine(tile => Math.max(tile.x, tile.y) < 2 ** tile.z, 'There is no such tile');

const nothingLoaded = (kind: LayerKind): LayerStatus => ({
  kind,
  origin: 'none',
  source: null,
  edition: null,
  updatedAt: null,
  outdated: false,
  shades: [],
  version: '',
});

export function layersFeature(services: Services): Feature {
  const { db, layers, now, rooms, signals } = services;
  const isFarInland = createInlandTest(services.ports);
  const tiles = new LRUCache<string, Buffer>({
    max: 20_000,
    maxSize: 32 * 2 ** 20,
    sizeCalculation: tile => tile.length,
  });
  layers.onChange(() => {
    tiles.clear();
    rooms.toEveryone('layer:changed', {});
  });

  function gzippedTile({ kind, ...address }: z.infer<typeof tileParams>): Buffer {
    const day = dayOf(now());
    const key = [kind, day, address.z, address.x, address.y].join('/');
    // Copied, because zlib answers with a slice of a much larger buffer.
    const tile =
      tiles.get(key) ?? Buffer.from(gzipSync(layers.get(kind)?.tile(address, day) ?? ''));
    tiles.set(key, tile);
    return tile;
  }

  const routes = [
    route(
      'GET /layers',
      {
        summary: 'The ten layers, with their sources and dates',
        access: 'user',
        answer: pageOf(layerStatusSchema),
      },
      () => ({
        items: LAYER_KINDS.map(kind => layers.get(kind)?.status(now()) ?? nothingLoaded(kind)),
        next: null,
      }),
    ),

    route(
      'GET /layers/at',
      {
        summary: 'The rules and values of every layer at a point',
        access: 'user',
        query: constraintQuerySchema,
        answer: pageOf(constraintSchema),
      },
      ({ query }) => {
        const farInland = isFarInland(query);
        const loaded = LAYER_KINDS.flatMap(kind => layers.get(kind) ?? []);
        const items = loaded.flatMap(layer => layer.constraintsAt(query, now(), farInland));
        return { items, next: null };
      },
    ),

    route(
      'GET /layers/:kind/tiles/:z/:x/:y',
      {
        summary: 'A vector tile of a layer',
        access: 'user',
        params: tileParams,
        gives: VECTOR_TILE,
      },
      ({ params, request, response }) => {
        if (request.query.version) response.set('Cache-Control', 'private, max-age=3600');
        sendGzipped(response, VECTOR_TILE, gzippedTile(params));
      },
    ),

    route(
      'PUT /operator/layers/:kind',
      { summary: 'Replace a layer with the file in the body', params: kindParams, ...UPLOAD },
      async call => {
        const outcome = await importUpload(services, layerImporter(call.params.kind), call);
        await signals.send(LAYERS_CHANGED);
        return outcome;
      },
    ),

    route(
      'DELETE /operator/layers/:kind',
      {
        summary: 'Remove what was loaded; a built-in layer then shows again',
        access: 'operator',
        params: kindParams,
      },
      async ({ params }) => {
        await deleteLayer(db, params.kind);
        await signals.send(LAYERS_CHANGED);
      },
    ),
  ];
  return { routes };
}
