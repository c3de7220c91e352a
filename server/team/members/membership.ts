import type { Role } from '../../../domain/teams';
import type { Transaction } from '../../core/database';
import { conflict, notFound } from '../../core/errors';
import type { Identity } from '../../core/http/access';
import type { Core } from '../../core/services';
import { ACCESS_CHANGED } from '../accounts/sessions';
import * as queries from './queries';

/** Gives a member a new role or, with null, removes them. A team always keeps an admin. */
export async function changeMembership(
  tx: Transaction,
  teamId: string,
  userId: string,
  role: Role | null,
): Promise<void> {
  await queries.lockTeam(tx, teamId);
  const changed = role
    ? await queries.setRole(tx, teamId, userId, role)
    : await queries.deleteMember(tx, teamId, userId);
  if (changed === 0) throw notFound('Member');
  const { name, memberRoles } = await queries.getTeam(tx, teamId);
  if (!Object.values(memberRoles).includes('admin')) {
    throw conflict(`${name} needs an admin. Make someone else an admin first.`, 'last_admin');
  }
  await queries.deleteInvitesOfFormerAdmins(tx, teamId);
}

export async function leaveEveryTeam(tx: Transaction, { userId, roles }: Identity): Promise<void> {
  for (const teamId of Object.keys(roles).sort()) {
    await queries.lockTeam(tx, teamId);
    const members = await queries.listMembers(tx, teamId);
    if (members.every(member => member.id === userId)) await queries.deleteTeam(tx, teamId);
    else await changeMembership(tx, teamId, userId, null);
  }
}

/** Moves the user's sockets into or out of the teams' rooms, then tells everyone concerned. */
export async function announceMembership(core: Core, teamIds: string[], userId: string) {
  await core.signals.send(ACCESS_CHANGED, userId);
  core.rooms.toUser(userId, 'account:changed', {});
  for (const teamId of teamIds) core.rooms.toTeam(teamId, 'team:changed', {});
}
