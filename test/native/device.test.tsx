import { pick } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import ImagePicker from 'react-native-image-crop-picker';
import { check, request } from 'react-native-permissions';
import { files } from '../../native/files';
import { photos } from '../../native/photos';

jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));
jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  types: {},
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
}));
jest.mock('react-native-image-crop-picker', () => ({
  openCamera: jest.fn(),
  openPicker: jest.fn(),
  cleanSingle: async () => {},
}));
jest.mock('react-native-blob-util', () => {
  const disk = new Set();
  const fetch = jest.fn();
  const fs = {
    dirs: { DocumentDir: '/documents', CacheDir: '/cache' },
    exists: async path => disk.has(path),
    isDir: async path => disk.has(path),
    mkdir: async path => (disk.has(path) ? Promise.reject({ code: 'EEXIST' }) : disk.add(path)),
    cp: async (from, to) => (disk.has(from) ? disk.add(to) : Promise.reject({ code: 'ENOENT' })),
    unlink: async path => void disk.delete(path),
  };
  const viewers = { ios: { openDocument: jest.fn() }, android: { actionViewIntent: jest.fn() } };
  return { disk, fs, fetch, config: () => ({ fetch }), ...viewers };
});

const credentials = { serverUrl: 'https://fleet.example.test', token: 'secret', teamId: 'team' };

function onAndroid(version) {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
}

afterEach(() => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
  BlobUtil.disk.clear();
});

test("a picked photo outlives the picker's temporary folder (B46)", async () => {
  const temporary = ['/tmp/ios.jpg', '/tmp/android.jpg'];
  temporary.forEach(path => BlobUtil.disk.add(path));
  ImagePicker.openPicker.mockResolvedValue([
    { path: '/tmp/ios.jpg' },
    { path: 'file:///tmp/android.jpg' },
  ]);

  const offered = await photos.choose('library', 6);
  for (const [index, photo] of offered.entries()) await photo.keepAs(`${index}.jpg`);
  temporary.forEach(path => BlobUtil.disk.delete(path));

  expect(ImagePicker.openPicker).toHaveBeenCalledWith(
    expect.objectContaining({ maxFiles: 6, compressImageMaxWidth: 2048, forceJpg: true }),
  );
  expect(await photos.readKept('1.jpg')).toEqual({
    uri: 'file:///documents/photos/1.jpg',
    name: '1.jpg',
    type: 'image/jpeg',
  });
  await photos.removeKept('1.jpg');
  expect(await photos.readKept('1.jpg')).toBeUndefined();
});

test('cancelling the picker is no error, and a refusal is', async () => {
  ImagePicker.openCamera.mockRejectedValueOnce({ code: 'E_PICKER_CANCELLED' });
  expect(await photos.choose('camera', 1)).toEqual([]);
  ImagePicker.openCamera.mockRejectedValueOnce({ code: 'E_NO_CAMERA_PERMISSION' });
  await expect(photos.choose('camera', 1)).rejects.toEqual({ code: 'E_NO_CAMERA_PERMISSION' });
});

test.each([
  ['granted', 'granted'],
  ['limited', 'granted'],
  ['denied', 'unasked'],
  ['blocked', 'denied'],
  ['unavailable', 'denied'],
])('on iOS a permission that is %s counts as %s', async (status, access) => {
  check.mockResolvedValue(status);
  expect(await photos.access('library')).toBe(access);
  expect(check).toHaveBeenCalledWith('ios.permission.PHOTO_LIBRARY');
});

test("Android's library needs no permission from version 11, and a refused request is a denial", async () => {
  check.mockResolvedValue('denied');
  request.mockResolvedValue('blocked');
  onAndroid(30);
  expect(await photos.access('library')).toBe('granted');
  expect(await photos.askAccess('camera')).toBe('denied');
  expect(request.mock.calls).toEqual([['android.permission.CAMERA']]);
  onAndroid(29);
  expect(await photos.access('library')).toBe('unasked');
});

describe('opening a document', () => {
  const file = { path: '/media/key', fileName: '../证书 #1.pdf', mime: 'application/pdf' };
  const onDisk = expect.stringMatching(/^\/cache\/downloads\/[\w-]+\/\.\._证书 _1\.pdf$/);
  const answerWith = status => BlobUtil.fetch.mockResolvedValue({ info: () => ({ status }) });

  test("downloads with the session and hands it to the system's viewer", async () => {
    answerWith(200);
    await files.download(credentials, file);
    expect(BlobUtil.fetch).toHaveBeenCalledWith('GET', 'https://fleet.example.test/media/key', {
      Authorization: 'Bearer secret',
      'X-Team-Id': 'team',
    });
    expect(BlobUtil.ios.openDocument).toHaveBeenCalledWith(onDisk);

    onAndroid(34);
    BlobUtil.android.actionViewIntent.mockRejectedValue({ code: 'ENOAPP' });
    await expect(files.download(credentials, file)).rejects.toThrow('No app on this phone');
    expect(BlobUtil.android.actionViewIntent).toHaveBeenCalledWith(onDisk, 'application/pdf');
  });

  test('never shows a refusal or a broken download as the file', async () => {
    answerWith(404);
    await expect(files.download(credentials, file)).rejects.toThrow('no longer on the server');
    BlobUtil.fetch.mockRejectedValue(new Error('Download interrupted.'));
    await expect(files.download(credentials, file)).rejects.toMatchObject({ code: 'unreachable' });
    expect(BlobUtil.ios.openDocument).not.toHaveBeenCalled();
  });
});

test('a picked spreadsheet is read from its content URI', async () => {
  const bytes = new ArrayBuffer(8);
  const fetchMock = jest
    .spyOn(globalThis, 'fetch')
    .mockResolvedValue({ arrayBuffer: async () => bytes });
  pick.mockResolvedValue([{ uri: 'content://downloads/7', name: 'Fleet.xlsx', size: 8 }]);

  const file = await files.pickSpreadsheet();
  expect(file).toMatchObject({ name: 'Fleet.xlsx', sizeBytes: 8 });
  expect(await file.readBytes()).toBe(bytes);
  expect(fetchMock).toHaveBeenCalledWith('content://downloads/7');
});

test('cancelling the spreadsheet picker is not an error', async () => {
  pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });
  expect(await files.pickSpreadsheet()).toBeUndefined();
});
