import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { readCached, writeCached } from '../../src/services/offlineCache';

test('a large answer is split into values that Android can read back, and old ones give way (B49)', async () => {
  const large = '⚓🚢'.repeat(1_500_000);
  for (const key of ['a', 'b', 'c', 'd', 'e']) await writeCached(key, large);

  const store = createAsyncStorage('roadstead-cache');
  const values = Object.values(await store.getMany(await store.getAllKeys()));
  expect(Math.max(...values.map(value => Buffer.byteLength(value)))).toBeLessThan(1_000_000);
  expect(values.every(value => value.isWellFormed())).toBe(true);
  expect((await readCached('e')) === large).toBe(true);
  expect(await readCached('a')).toBeUndefined();

  await writeCached('e', 'small');
  expect(await readCached('e')).toBe('small');
  expect((await store.getAllKeys()).filter(key => key.endsWith(' e'))).toHaveLength(1);
});
