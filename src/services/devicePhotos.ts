import type { Credentials } from './http';

/** Photos are shrunk to this many pixels on their longer side before they are kept and sent. */
export const PHOTO_EDGE = 2048;
export const PHOTO_QUALITY = 0.8;

export type PhotoOrigin = 'camera' | 'library';
export type PhotoAccess = 'granted' | 'unasked' | 'denied';

/** A photo that the user has chosen, and that the system may throw away at any time. */
export interface OfferedPhoto {
  /** Copies it, shrunk, into the app's own storage. */
  keepAs(file: string): Promise<void>;
}

export interface PhotoSource {
  uri: string;
  headers?: Record<string, string>;
}

/** A file as the platform's FormData takes it. */
export type FormFile = Blob | { uri: string; name: string; type: string };

export interface DevicePhotos {
  access(origin: PhotoOrigin): Promise<PhotoAccess>;
  /** Has the system ask the user. */
  askAccess(origin: PhotoOrigin): Promise<PhotoAccess>;
  /** Only on a phone: a page cannot open its browser's settings. */
  openSettings?(): Promise<void>;
  /** Empty when cancelled. `most` is a wish that not every picker honours. */
  choose(origin: PhotoOrigin, most: number): Promise<OfferedPhoto[]>;
  /** Only on the web. Reports dropped and pasted files until the returned function is called. */
  watchDrops?(onOffer: (photos: OfferedPhoto[]) => void): () => void;

  /** These two give nothing for a file that is no longer on the device. */
  showKept(file: string): Promise<PhotoSource | undefined>;
  readKept(file: string): Promise<FormFile | undefined>;
  removeKept(file: string): Promise<void>;

  showFromServer(credentials: Credentials, path: string): Promise<PhotoSource>;
}
