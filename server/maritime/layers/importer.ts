import type { Importer } from '../../core/imports';

// SCAFFOLD: one entry for each `layer:<kind>`
export const layerImporters: [string, Importer][] = [];
