import { expect, test } from '@playwright/test';
import { readSettings } from '../../../server/core/settings';

const minimal = { DATABASE_URL: 'postgres://localhost/x', PUBLIC_URL: 'http://localhost:8080/' };

test('defaults are safe, and blank values count as unset', () => {
  const settings = readSettings({ ...minimal, HISTORY_DAYS: '', OPERATOR_TOKEN: ' ' });
  expect(settings).toMatchObject({
    HOST: '127.0.0.1',
    SIGN_UP: ['anyone'],
    PUBLIC_URL: 'http://localhost:8080',
    TRUST_PROXY: [],
  });
  expect([settings.HISTORY_DAYS, settings.OPERATOR_TOKEN]).toEqual([undefined, undefined]);
});

test('a reachable server must say who may sign up', () => {
  expect(() => readSettings({ ...minimal, HOST: '0.0.0.0' })).toThrow('SIGN_UP is required');
  expect(() => readSettings({ ...minimal, PUBLIC_URL: 'https://fleet.example.com' })).toThrow(
    'SIGN_UP is required',
  );
});

test('every wrong setting is named', () => {
  const wrong = {
    DATABASE_URL: 'mysql://x',
    AIS_FEEDS: 'tcp://a:1, example.com',
    HISTORY_DAYS: 'long',
  };
  for (const name of [...Object.keys(wrong), 'PUBLIC_URL'])
    expect(() => readSettings(wrong)).toThrow(name);
});
