import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import ImagePicker, { type Image } from 'react-native-image-crop-picker';
import {
  check,
  openSettings,
  type Permission,
  PERMISSIONS,
  request,
  RESULTS,
} from 'react-native-permissions';
import {
  type DevicePhotos,
  type OfferedPhoto,
  PHOTO_EDGE,
  PHOTO_QUALITY,
  type PhotoOrigin,
} from '../src/services/devicePhotos';
import { hasCode } from '../src/services/failure';
import { authHeaders } from '../src/services/http';

const { fs } = BlobUtil;
// iOS moves this folder on an update, so only the names within it are stored.
const FOLDER = `${fs.dirs.DocumentDir}/photos`;
const LAST_ANDROID_WITH_STORAGE_PERMISSION = 29;

const SHRUNK = {
  mediaType: 'photo',
  forceJpg: true,
  compressImageMaxWidth: PHOTO_EDGE,
  compressImageMaxHeight: PHOTO_EDGE,
  compressImageQuality: PHOTO_QUALITY,
} as const;

/** What the picker itself insists on. */
function permissionsFor(origin: PhotoOrigin): Permission[] {
  const { IOS, ANDROID } = PERMISSIONS;
  if (Platform.OS !== 'android') return [origin === 'camera' ? IOS.CAMERA : IOS.PHOTO_LIBRARY];
  const needsStorage = Platform.Version <= LAST_ANDROID_WITH_STORAGE_PERMISSION;
  return [
    ...(origin === 'camera' ? [ANDROID.CAMERA] : []),
    ...(needsStorage ? [ANDROID.WRITE_EXTERNAL_STORAGE] : []),
  ];
}

const offer = ({ path }: Image): OfferedPhoto => ({
  async keepAs(file) {
    if (!(await fs.isDir(FOLDER))) await fs.mkdir(FOLDER);
    // Android answers with a file:// address, and iOS with a plain path.
    await fs.cp(path.replace(/^file:\/\//, ''), `${FOLDER}/${file}`);
    await ImagePicker.cleanSingle(path).catch(() => {});
  },
});

async function findKept(file: string) {
  const path = `${FOLDER}/${file}`;
  return (await fs.exists(path)) ? { uri: `file://${path}` } : undefined;
}

export const photos: DevicePhotos = {
  async access(origin) {
    const statuses = await Promise.all(permissionsFor(origin).map(needed => check(needed)));
    const missing = statuses.filter(
      status => status !== RESULTS.GRANTED && status !== RESULTS.LIMITED,
    );
    if (missing.length === 0) return 'granted';
    return missing.every(status => status === RESULTS.DENIED) ? 'unasked' : 'denied';
  },

  async askAccess(origin) {
    for (const needed of permissionsFor(origin)) await request(needed);
    return (await photos.access(origin)) === 'granted' ? 'granted' : 'denied';
  },

  openSettings: () => openSettings('application'),

  async choose(origin, most) {
    try {
      if (origin === 'camera') return [offer(await ImagePicker.openCamera(SHRUNK))];
      const images = await ImagePicker.openPicker({ ...SHRUNK, multiple: true, maxFiles: most });
      return images.map(offer);
    } catch (error) {
      if (hasCode(error, 'E_PICKER_CANCELLED')) return [];
      throw error;
    }
  },

  showKept: findKept,

  async readKept(name) {
    const kept = await findKept(name);
    return kept && { ...kept, name, type: 'image/jpeg' };
  },

  removeKept: file => fs.unlink(`${FOLDER}/${file}`),

  showFromServer: async (credentials, path) => ({
    uri: credentials.serverUrl + path,
    headers: authHeaders(credentials),
  }),
};
