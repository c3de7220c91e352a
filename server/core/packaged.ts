import { readFileSync } from 'node:fs';

/** A JSON file from an npm package. Unlike an import, it is not kept in memory. */
export const readPackaged = <Content>(path: string): Content =>
  JSON.parse(readFileSync(`node_modules/${path}`, 'utf8'));
