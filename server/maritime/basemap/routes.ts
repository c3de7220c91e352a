import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { gzipSync } from 'node:zlib';
import * as z from 'zod';
import { MAP_FONTS, mapProviderSchema } from '../../../domain/map/baseMaps';
import { notFound } from '../../core/errors';
import { sendGzipped } from '../../core/http/gzip';
import { route } from '../../core/http/route';
import type { Feature } from '../../core/services';
import type { Services } from '../services';
import { openBasemap, TILE_SETS } from './prepare';
import { placeInPyramid } from './pyramid';

const PROTOBUF = 'application/x-protobuf';
const KEEP_A_WEEK = 'private, max-age=604800';
const NO_GLYPHS = gzipSync('');

const index = z.coerce.number().int().min(0);
const tileSchema = z.object({ set: z.enum(TILE_SETS), z: index, x: index, y: index });
const glyphsSchema = z.object({ font: z.enum(MAP_FONTS), range: z.string().regex(/^\d+-\d+$/) });

const glyphFiles = new Map<string, Buffer>();

/** A range that the font lacks is empty, since a refusal would cost a phone all nearby labels. */
async function readGlyphs({ font, range }: z.infer<typeof glyphsSchema>): Promise<Buffer> {
  const path = `assets/map/glyphs/${font}/${range}.pbf`;
  if (!glyphFiles.has(path) && existsSync(path))
    glyphFiles.set(path, gzipSync(await readFile(path)));
  return glyphFiles.get(path) ?? NO_GLYPHS;
}

export async function basemapFeature({ settings, log }: Services): Promise<Feature> {
  const basemap = await openBasemap(settings.CACHE_DIR, log);

  const routes = [
    route(
      'GET /map/tiles/:set/:z/:x/:y',
      {
        summary: 'A vector tile of the base map, or a WebP tile of the satellite picture',
        access: 'user',
        params: tileSchema,
        gives: PROTOBUF,
      },
      ({ params, response }) => {
        const inWorld = Math.max(params.x, params.y) < 2 ** params.z;
        const tile = inWorld && basemap[params.set][placeInPyramid(params)];
        if (!tile) throw notFound('Tile');
        response.set('Cache-Control', KEEP_A_WEEK);
        if (params.set.startsWith('satellite')) response.type('webp').send(tile);
        else sendGzipped(response, PROTOBUF, tile);
      },
    ),

    route(
      'GET /map/glyphs/:font/:range',
      {
        summary: "Glyphs for the map's labels",
        access: 'user',
        params: glyphsSchema,
        gives: PROTOBUF,
      },
      async ({ params, response }) =>
        sendGzipped(response.set('Cache-Control', KEEP_A_WEEK), PROTOBUF, await readGlyphs(params)),
    ),

    route(
      'GET /map/provider',
      {
        summary: 'The map provider that the settings name',
        access: 'user',
        answer: mapProviderSchema,
      },
      () => ({
        styleUrl: settings.MAP_STYLE_URL ?? null,
        darkStyleUrl: settings.MAP_DARK_STYLE_URL ?? null,
        satelliteTilesUrl: settings.SATELLITE_TILES_URL ?? null,
        attribution: settings.MAP_ATTRIBUTION ?? null,
      }),
    ),
  ];
  return { routes };
}
