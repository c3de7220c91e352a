import { foundTeam, joinTeam, signUp } from './apiClient';
import type { MailCatcher } from './mailCatcher';

export const TEST_PASSWORD = 'fair winds 2027';
export const ANALYST = { email: 'analyst@roadstead.test', name: 'Ingrid Solheim' };
export const AGENT = { email: 'agent@roadstead.test', name: 'Rafael Duarte' };

const TEAM = 'Northline Shipping';

/** Signs in two accounts of one team, making them at first through the same API as any other. */
export async function openTestTeam(address: string, mail: MailCatcher) {
  const analyst = await signUp(address, mail, ANALYST.email, ANALYST.name);
  const agent = await signUp(address, mail, AGENT.email, AGENT.name);
  analyst.teamId = agent.teamId = analyst.user.teamIds.find(id => agent.user.teamIds.includes(id));
  const isNew = !analyst.teamId;
  if (isNew) await joinTeam(await foundTeam(analyst, TEAM), agent);
  for (const person of [analyst, agent]) {
    if (!person.user.hasPassword) await person.put('/me/password', { password: TEST_PASSWORD });
  }
  return { analyst, agent, isNew };
}
export type TestTeam = Awaited<ReturnType<typeof openTestTeam>>;
