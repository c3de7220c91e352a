import type { Importer } from '../../core/imports';

// SCAFFOLD
export const bunkerImporter: Importer = { run: async () => [] };
