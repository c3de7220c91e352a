import type { Upload, UploadKind } from '../../domain/media';
import { MINUTE } from '../../domain/time';
import type { DevicePhotos, FormFile } from './devicePhotos';
import { callServer, type Credentials } from './http';

const STALL_MS = MINUTE;

type OnProgress = (share: number) => void;

/** Takes as long as a slow link needs, and gives up only when nothing moves. Gives the key. */
export async function uploadFile(
  credentials: Credentials,
  kind: UploadKind,
  file: FormFile,
  onProgress?: OnProgress,
): Promise<string> {
  const data = new FormData();
  data.append('file', file as Blob);
  const stalled = new AbortController();
  const watch = () => setTimeout(() => stalled.abort(), STALL_MS);
  let timer = watch();

  const upload = await callServer<Upload>(credentials, {
    method: 'POST',
    url: '/media',
    params: { as: kind },
    // Axios would label it as a URL-encoded form, which Android refuses to send.
    headers: { 'Content-Type': 'multipart/form-data' },
    data,
    timeout: 0,
    signal: stalled.signal,
    onUploadProgress({ progress = 0 }) {
      clearTimeout(timer);
      timer = watch();
      onProgress?.(progress);
    },
  }).finally(() => clearTimeout(timer));
  return upload.storageKey;
}

export async function uploadKeptPhoto(
  credentials: Credentials,
  device: DevicePhotos,
  file: string,
  onProgress?: OnProgress,
): Promise<string> {
  const content = await device.readKept(file);
  if (!content) throw new Error('A photo is no longer on this device.');
  return uploadFile(credentials, 'photo', content, onProgress);
}
