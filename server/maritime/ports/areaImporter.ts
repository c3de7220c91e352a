import type { Importer } from '../../core/imports';

// SCAFFOLD
export const portAreaImporter: Importer = { run: async () => [] };
