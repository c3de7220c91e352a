import { expect, test } from '@playwright/test';
import fc from 'fast-check';
import { JsonWriter } from '../../../server/core/jsonWriter';

const assertProperty = (...parts) => fc.assert(fc.property(...parts), { seed: 5, numRuns: 2000 });

test('writeNumber equals JSON.stringify of the rounded value', () => {
  const units = fc.integer({ min: -(2 ** 31) + 1, max: 2 ** 31 - 1 });
  assertProperty(units, fc.integer({ min: 0, max: 6 }), (unitCount, decimals) => {
    const value = unitCount / 10 ** decimals;
    const writer = new JsonWriter(1);
    writer.writeNumber(value, decimals);
    return writer.getBytes().toString() === JSON.stringify(value);
  });
});

test('a negative number that rounds to zero has no sign', () => {
  const writer = new JsonWriter();
  writer.writeNumber(-0.0004, 3);
  expect(writer.getBytes().toString()).toBe('0');
});

test('the buffer grows without losing multi-byte text', () => {
  assertProperty(fc.array(fc.string({ unit: 'binary' })), texts => {
    const writer = new JsonWriter(1);
    const jsons = texts.map(text => JSON.stringify(text));
    for (const json of jsons) writer.writeJson(json);
    return writer.getBytes().toString() === jsons.join('');
  });
});
