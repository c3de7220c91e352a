import type { Response } from 'express';
import { promisify } from 'node:util';
import { constants, gunzipSync, gzip, gzipSync } from 'node:zlib';
import type { Access } from './access';
import { type Call, type Description, type Method, type Route, route } from './route';

const JSON_TYPE = 'application/json';

const gzipAsync = promisify(gzip);

/** Up to this size, compressing costs less than handing the work to the thread pool. */
const MAX_SYNC_BYTES = 4096;

export async function gzipJson(json: Buffer): Promise<Buffer> {
  // The output fits one chunk, because each further chunk waits for an event loop iteration.
  const options = { level: 1, chunkSize: constants.Z_MIN_CHUNK + Math.ceil(0.6 * json.length) };
  return json.length <= MAX_SYNC_BYTES ? gzipSync(json, options) : gzipAsync(json, options);
}

/** Sends a gzipped body, decompressing it for a client that does not accept gzip. */
export function sendGzipped(response: Response, type: string, body: Buffer): void {
  response.type(type).vary('Accept-Encoding');
  if (response.req.acceptsEncodings('gzip')) response.set('Content-Encoding', 'gzip').send(body);
  else response.send(gunzipSync(body));
}

/** Like `route`, but the handler returns the JSON of `description.answer` already gzipped. */
export function gzippedJsonRoute<Needs extends Access, Params, Query, Body>(
  address: `${Method} /${string}`,
  description: Description<Needs, Params, Query, Body, unknown>,
  handler: (call: Call<Needs, Params, Query, Body>) => Promise<Buffer>,
): Route {
  return route(address, { ...description, gives: JSON_TYPE }, async call =>
    sendGzipped(call.response, JSON_TYPE, await handler(call)),
  );
}
