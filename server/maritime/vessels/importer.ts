import type { Importer } from '../../core/imports';

// SCAFFOLD
export const registerImporter: Importer = { run: async () => [] };
