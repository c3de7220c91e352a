import { promisify } from 'node:util';
import { constants, gzip } from 'node:zlib';
import type { Cover } from '../../../domain/map/viewport';

/** Clients seldom have a closer view in common, and caching those would only fill the old heap. */
const MAX_CACHED_LEVEL = 3;

const gzipAsync = promisify(gzip);

/** The output fits one chunk, because each further chunk waits for an event loop iteration. */
const compressJson = (json: Buffer) =>
  gzipAsync(json, { level: 1, chunkSize: constants.Z_MIN_CHUNK + Math.ceil(0.6 * json.length) });

/** Gzips map responses, and shares those of wide views for as long as the snapshot is unchanged. */
export class ResponseCache {
  private readonly responses = new Map<string, Promise<Buffer>>();
  private snapshotTime: number | undefined;

  getGzipped(snapshotTime: number, cover: Cover, serialize: () => Buffer): Promise<Buffer> {
    if (snapshotTime !== this.snapshotTime) this.responses.clear();
    this.snapshotTime = snapshotTime;
    if (cover.level > MAX_CACHED_LEVEL) return compressJson(serialize());
    const key = JSON.stringify(cover);
    const response = this.responses.get(key) ?? compressJson(serialize());
    this.responses.set(key, response);
    return response;
  }
}
