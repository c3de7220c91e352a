import type { BrowserContextOptions } from '@playwright/test';
import type { Person } from './apiClient';

/** Browser storage in which this person has already signed in. */
export async function signedInStorage(
  person: Person,
): Promise<BrowserContextOptions['storageState']> {
  const session = {
    token: person.token,
    teamId: person.teamId ?? null,
    user: await person.get('/me'),
  };
  const localStorage = [{ name: 'session', value: JSON.stringify(session) }];
  return { cookies: [], origins: [{ origin: person.address, localStorage }] };
}
