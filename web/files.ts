import { MINUTE } from '../domain/time';
import type { DeviceFiles } from '../src/services/deviceFiles';
import { callServer, type Credentials } from '../src/services/http';
import { chooseFiles } from './chooseFiles';

export const fetchBlob = (credentials: Credentials, url: string) =>
  callServer<Blob>(credentials, { url, responseType: 'blob', timeout: 0 });

/** The page gets a frame of its own, so it prints free of the app's layout and runs no script. */
function printPage(html: string): Promise<void> {
  const frame = Object.assign(document.createElement('iframe'), { srcdoc: html, title: 'Print' });
  frame.sandbox.add('allow-same-origin', 'allow-modals');
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
  return new Promise(resolve => {
    frame.onload = () => {
      frame.contentWindow?.addEventListener('afterprint', () =>
        setTimeout(() => frame.remove(), MINUTE),
      );
      frame.contentWindow?.print();
      resolve();
    };
    document.body.append(frame);
  });
}

export const files: DeviceFiles = {
  async pickDocument() {
    const file = (await chooseFiles({ accept: '' })).at(0);
    return file && { name: file.name, sizeBytes: file.size, content: file };
  },

  async pickSpreadsheet() {
    const file = (await chooseFiles({ accept: '.csv,.tsv,.txt,.xlsx' })).at(0);
    return file && { name: file.name, sizeBytes: file.size, readBytes: () => file.arrayBuffer() };
  },

  async download(credentials, { path, fileName }) {
    // A blob has our origin, so it gets a type that no browser would run.
    const type = 'application/octet-stream';
    const href = URL.createObjectURL(new Blob([await fetchBlob(credentials, path)], { type }));
    Object.assign(document.createElement('a'), { href, download: fileName }).click();
    setTimeout(() => URL.revokeObjectURL(href), MINUTE);
  },

  print: async (credentials, path) => printPage(await (await fetchBlob(credentials, path)).text()),
};
