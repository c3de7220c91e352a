// SCAFFOLD
export type DeviceFiles = object;
