import { foundTeam, joinTeam, signUp } from './apiClient';
import type { MailCatcher } from './mailCatcher';

export const TEST_PASSWORD = 'fair winds 2027';
export const ANALYST = { email: 'analyst@roadstead.test', name: 'Ingrid Solheim' };
export const AGENT = { email: 'agent@roadstead.test', name: 'Rafael Duarte' };

/** Two accounts in one team, made through the same API as any other. */
export async function createTestTeam(address: string, mail: MailCatcher) {
  const analyst = await signUp(address, mail, ANALYST.email, ANALYST.name);
  const agent = await signUp(address, mail, AGENT.email, AGENT.name);
  await joinTeam(await foundTeam(analyst, 'Northline Shipping'), agent);
  for (const person of [analyst, agent])
    await person.put('/me/password', { password: TEST_PASSWORD });
  return { analyst, agent };
}
export type TestTeam = Awaited<ReturnType<typeof createTestTeam>>;
