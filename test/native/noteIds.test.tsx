import { TurboModuleRegistry } from 'react-native';

jest.mock('../../native/MapCanvas', () => ({}));
jest.mock('../../native/DateInput', () => ({}));
jest.mock('../../native/files', () => ({}));
jest.mock('../../native/photos', () => ({}));

test('queued notes get unique ids on a runtime that has no crypto (B50)', async () => {
  const { randomBytes } = require('node:crypto');
  const { getEnforcing } = TurboModuleRegistry;
  const system = { getRandomBase64: jest.fn(size => randomBytes(size).toString('base64')) };
  jest
    .spyOn(TurboModuleRegistry, 'getEnforcing')
    .mockImplementation(name => (name === 'RNGetRandomValues' ? system : getEnforcing(name)));
  Object.assign(globalThis, { RN$Bridgeless: true });
  delete globalThis.crypto;

  require('../../native/platform');
  const { queueNote } = require('../../src/store/outboxActions');
  const { readQueue } = require('../../src/services/unsentNotes');
  for (const text of ['First', 'Second']) {
    await queueNote({ userId: 'ada', teamId: 'northline', text, photos: [] })(() => {});
  }

  expect(new Set((await readQueue('ada')).map(note => note.id)).size).toBe(2);
  expect(system.getRandomBase64).toHaveBeenCalled();
});
