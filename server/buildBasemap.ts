import { exitWith } from './core/errors';
import { prepareBasemap } from './maritime/basemap/prepare';

const cacheDir = process.argv[2];
prepareBasemap(cacheDir, console).catch(exitWith);
