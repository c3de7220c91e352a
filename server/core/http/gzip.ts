import type { Response } from 'express';
import { promisify } from 'node:util';
import { constants, gunzipSync, gzip, gzipSync } from 'node:zlib';
import type { ZodType } from 'zod';
import type { Route } from './route';

export const JSON_TYPE = 'application/json';

const gzipAsync = promisify(gzip);

/** Up to this size, compressing costs less than handing the work to the thread pool. */
const MAX_SYNC_BYTES = 4096;

export async function gzipJson(json: Buffer): Promise<Buffer> {
  // The output fits one chunk, because each further chunk waits for an event loop iteration.
  const options = { level: 1, chunkSize: constants.Z_MIN_CHUNK + Math.ceil(0.6 * json.length) };
  return json.length <= MAX_SYNC_BYTES ? gzipSync(json, options) : gzipAsync(json, options);
}

/** Documents the schema of a response that the route's handler serializes itself. */
export const withResponseSchema = (answer: ZodType, route: Route): Route => ({ ...route, answer });

/** Sends a body that was compressed once for many callers. */
export function sendGzipped(response: Response, type: string, body: Buffer): void {
  response.type(type).vary('Accept-Encoding');
  if (response.req.acceptsEncodings('gzip')) response.set('Content-Encoding', 'gzip').send(body);
  else response.send(gunzipSync(body));
}
