// SCAFFOLD
export type PushChannel = object;
