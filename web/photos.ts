import { createStore, del, get, set } from 'idb-keyval';
import { LRUCache } from 'lru-cache';
import type { DevicePhotos, OfferedPhoto } from '../src/services/devicePhotos';
import { askForCamera, cameraAccess, takePhoto } from './camera';
import { chooseFiles } from './chooseFiles';
import { fetchBlob } from './files';
import { shrinkPhoto } from './shrinkPhoto';

const kept = createStore('roadstead-photos', 'photos');

// An <img> cannot send our credentials, so every photo is shown from a blob.
const shown = new LRUCache<string, string>({ max: 500, dispose: uri => URL.revokeObjectURL(uri) });

async function show(name: string, load: () => Blob | Promise<Blob>) {
  const known = shown.get(name);
  if (known) return { uri: known };
  const blob = await load();
  const uri = shown.get(name) ?? URL.createObjectURL(blob);
  shown.set(name, uri);
  return { uri };
}

const offer = (image: ImageBitmapSource): OfferedPhoto => ({
  async keepAs(file) {
    await set(file, await shrinkPhoto(image), kept);
    // Asks the browser not to clear this site's storage when the disk runs low.
    void navigator.storage?.persist();
  },
});

export const photos: DevicePhotos = {
  access: async origin => (origin === 'camera' ? cameraAccess() : 'granted'),
  askAccess: async origin => (origin === 'camera' ? askForCamera() : 'granted'),

  async choose(origin) {
    const images =
      origin === 'camera' ? takePhoto() : chooseFiles({ accept: 'image/*', multiple: '' });
    return (await images).map(offer);
  },

  watchDrops(onOffer) {
    const watching = new AbortController();
    const { signal } = watching;
    function take(event: Event, data: DataTransfer | null) {
      if (!data?.types.includes('Files')) return;
      event.preventDefault();
      if (event.type !== 'dragover') onOffer([...data.files].map(offer));
    }
    function paste(event: ClipboardEvent) {
      // Office programs put a picture of the copied text beside it; the text is what is wanted.
      if (!event.clipboardData?.types.includes('text/rtf')) take(event, event.clipboardData);
    }
    addEventListener('dragover', event => take(event, event.dataTransfer), { signal });
    addEventListener('drop', event => take(event, event.dataTransfer), { signal });
    addEventListener('paste', paste, { signal });
    return () => watching.abort();
  },

  async showKept(file) {
    const blob = await get<Blob>(file, kept);
    return blob && show(file, () => blob);
  },

  async readKept(file) {
    const blob = await get<Blob>(file, kept);
    return blob && new File([blob], file, { type: blob.type });
  },

  removeKept: file => del(file, kept),

  showFromServer: (credentials, path) =>
    show(`${credentials.token} ${path}`, () => fetchBlob(credentials, path)),
};
