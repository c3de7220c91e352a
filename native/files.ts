import { errorCodes, pick, types } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { v4 as uuid } from 'uuid';
import { MINUTE } from '../domain/time';
import type { DeviceFiles } from '../src/services/deviceFiles';
import { hasCode, UNREACHABLE } from '../src/services/failure';
import { authHeaders, type Credentials } from '../src/services/http';

const FOLDER = `${BlobUtil.fs.dirs.CacheDir}/downloads`;
// A name may take 255 bytes, and a character up to four.
const MAX_NAME_CHARS = 60;

let emptied: Promise<void> | undefined;

/** Keeps the end of a long name, by which viewers know the file's type. */
const nameOnDisk = (fileName: string) =>
  [...fileName.replace(/[/\\?%*:|"<>#]/g, '_')].slice(-MAX_NAME_CHARS).join('');

async function fetchTo(target: string, credentials: Credentials, path: string): Promise<void> {
  const response = await BlobUtil.config({ path: target, timeout: MINUTE, followRedirect: false })
    .fetch('GET', credentials.serverUrl + path, authHeaders(credentials))
    .catch(() => Promise.reject(UNREACHABLE));
  // The library writes any answer to the file, a refusal too.
  const { status } = response.info();
  if (status === 404) throw new Error('This file is no longer on the server.');
  if (status !== 200) throw new Error(`The server answered with error ${status}.`);
}

async function view(target: string, mime: string): Promise<void> {
  try {
    if (Platform.OS === 'ios') await BlobUtil.ios.openDocument(target);
    else await BlobUtil.android.actionViewIntent(target, mime);
  } catch {
    throw new Error('No app on this phone can open this kind of file. Open it on the web.');
  }
}

export const files: DeviceFiles = {
  async pickSpreadsheet() {
    try {
      // Some Android file providers label CSV files as XLS.
      const [file] = await pick({
        type: [types.csv, types.plainText, types.xls, types.xlsx].flat(),
      });
      return {
        name: file.name ?? 'Spreadsheet',
        // When the provider reports no size, the server's limit still applies.
        sizeBytes: file.size ?? 0,
        readBytes: async () => (await fetch(file.uri)).arrayBuffer(),
      };
    } catch (error) {
      if (hasCode(error, errorCodes.OPERATION_CANCELED)) return undefined;
      throw error;
    }
  },

  async download(credentials, { path, fileName, mime }) {
    // What an earlier run downloaded is no longer open in any viewer.
    await (emptied ??= BlobUtil.fs.unlink(FOLDER).catch(() => {}));
    const target = `${FOLDER}/${uuid()}/${nameOnDisk(fileName)}`;
    await fetchTo(target, credentials, path);
    await view(target, mime);
  },
};
