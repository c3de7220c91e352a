import type { Importer } from '../../core/imports';

// SCAFFOLD
export const portImporter: Importer = { run: async () => [] };
