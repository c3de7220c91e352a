import type { DeviceFiles } from '../src/services/deviceFiles';

// SCAFFOLD
export const files: DeviceFiles = {};
