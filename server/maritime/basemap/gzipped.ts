import type { Response } from 'express';
import { gunzipSync } from 'node:zlib';

/** Sends a body that was compressed once for many callers. */
export function sendGzipped(response: Response, type: string, body: Buffer): void {
  response.type(type).vary('Accept-Encoding');
  if (response.req.acceptsEncodings('gzip')) response.set('Content-Encoding', 'gzip').send(body);
  else response.send(gunzipSync(body));
}
