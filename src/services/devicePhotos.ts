// SCAFFOLD
export type DevicePhotos = object;
