import type { DevicePhotos } from '../src/services/devicePhotos';

// SCAFFOLD
export const photos: DevicePhotos = {};
