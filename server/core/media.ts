import { createWriteStream } from 'node:fs';
import { mkdir, readdir, rename, rm, stat } from 'node:fs/promises';
import { dirname, join, resolve } from 'node:path';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';

/** A file on its way in. Nobody can read it until it is committed. */
export interface StagedFile {
  path: string;
  write(content: Readable | Buffer): Promise<void>;
  commit(): Promise<void>;
  /** Does nothing after a commit. */
  discard(): Promise<void>;
}

/** Where photos and documents are kept. Several server processes may share it. */
export interface MediaStore {
  pathOf(name: string): string;
  stage(name: string): Promise<StagedFile>;
  remove(name: string): Promise<void>;
  /** Removes what a process that crashed has left staged. */
  removeStagedBefore(time: number): Promise<void>;
}

export function createDiskMedia(folder: string): MediaStore {
  const incoming = resolve(folder, 'incoming');
  const pathOf = (name: string) => resolve(folder, name.slice(0, 2), name);
  const ensure = (path: string) => mkdir(path, { recursive: true, mode: 0o770 });

  return {
    pathOf,

    async stage(name) {
      await ensure(incoming);
      const path = join(incoming, name);
      return {
        path,
        write: content =>
          pipeline(
            Buffer.isBuffer(content) ? [content] : content,
            createWriteStream(path, { flush: true }),
          ),
        async commit() {
          await ensure(dirname(pathOf(name)));
          await rename(path, pathOf(name));
        },
        discard: () => rm(path, { force: true }),
      };
    },

    remove: name => rm(pathOf(name), { force: true }),

    async removeStagedBefore(time) {
      await ensure(incoming);
      for (const name of await readdir(incoming)) {
        const found = await stat(join(incoming, name)).catch(() => undefined);
        if (found && found.mtimeMs < time) await rm(join(incoming, name), { force: true });
      }
    },
  };
}
