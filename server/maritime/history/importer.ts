import type { Importer } from '../../core/imports';

// SCAFFOLD
export const aisImporter: Importer = { run: async () => [] };
