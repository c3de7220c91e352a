import * as z from 'zod';
import { idParamsSchema, idSchema } from '../../../domain/input';
import { pageOf } from '../../../domain/paging';
import {
  inviteSchema,
  newInviteSchema,
  type Role,
  roleSchema,
  teamMemberSchema,
  teamNameSchema,
  teamSchema,
} from '../../../domain/teams';
import { type Db, inTransaction } from '../../core/database';
import { forbidden, notFound } from '../../core/errors';
import { route } from '../../core/http/route';
import { wholePage } from '../../core/paging';
import type { Core, Feature } from '../../core/services';
import { invite } from './invite';
import { announceMembership, changeMembership } from './membership';
import * as queries from './queries';

const memberParams = z.object({ userId: idSchema.toLowerCase() });

function teamRoutes(core: Core) {
  const { db, rooms } = core;
  async function change(teamId: string, userId: string, role: Role | null) {
    await inTransaction(db, tx => changeMembership(tx, teamId, userId, role));
    await announceMembership(core, [teamId], userId);
  }

  return [
    route(
      'POST /teams',
      { summary: 'Create a team', access: 'user', body: teamNameSchema, answer: teamSchema },
      async ({ caller, body }) => {
        const team = await queries.createTeam(db, body.name, caller.userId);
        await announceMembership(core, [], caller.userId);
        return team;
      },
    ),

    route(
      'GET /teams/:teamId',
      { summary: 'A team', access: 'member', answer: teamSchema },
      ({ caller }) => queries.getTeam(db, caller.teamId),
    ),

    route(
      'PATCH /teams/:teamId',
      { summary: 'Rename a team', access: 'admin', body: teamNameSchema, answer: teamSchema },
      async ({ caller, body }) => {
        await queries.renameTeam(db, caller.teamId, body.name);
        rooms.toTeam(caller.teamId, 'team:changed', {});
        return queries.getTeam(db, caller.teamId);
      },
    ),

    route(
      'GET /teams/:teamId/members',
      { summary: "A team's members", access: 'member', answer: pageOf(teamMemberSchema) },
      async ({ caller }) => wholePage(await queries.listMembers(db, caller.teamId)),
    ),

    route(
      'PATCH /teams/:teamId/members/:userId',
      {
        summary: "Change a member's role",
        access: 'admin',
        params: memberParams,
        body: z.object({ role: roleSchema }),
      },
      ({ caller, params, body }) => change(caller.teamId, params.userId, body.role),
    ),

    route(
      'DELETE /teams/:teamId/members/:userId',
      {
        summary: 'Leave a team or, as an admin, remove a member',
        access: 'member',
        params: memberParams,
      },
      async ({ caller, params }) => {
        if (params.userId !== caller.userId && caller.role !== 'admin') {
          throw forbidden('Only a team admin can remove a member');
        }
        await change(caller.teamId, params.userId, null);
      },
    ),
  ];
}

function inviteRoutes(core: Core) {
  const { db, now, rooms } = core;
  async function takeInvite(from: Db, userId: string, inviteId: string) {
    const taken = await queries.takeInvite(from, userId, inviteId, now());
    if (!taken) throw notFound('Invitation');
    return taken;
  }

  return [
    route(
      'POST /teams/:teamId/invites',
      { summary: 'Invite by e-mail', access: 'admin', body: newInviteSchema, answer: inviteSchema },
      ({ caller, body }) => invite(core, caller, body),
    ),

    route(
      'GET /teams/:teamId/invites',
      { summary: "A team's unanswered invitations", access: 'admin', answer: pageOf(inviteSchema) },
      async ({ caller }) => wholePage(await queries.listTeamInvites(db, caller.teamId)),
    ),

    route(
      'DELETE /teams/:teamId/invites/:id',
      { summary: 'Revoke an invitation', access: 'admin', params: idParamsSchema },
      async ({ caller, params }) => {
        if (!(await queries.deleteInvite(db, caller.teamId, params.id)))
          throw notFound('Invitation');
        rooms.toTeam(caller.teamId, 'team:changed', {});
      },
    ),

    route(
      'GET /invites',
      { summary: 'Invitations to me', access: 'user', answer: pageOf(inviteSchema) },
      async ({ caller }) => wholePage(await queries.listUserInvites(db, caller.userId, now())),
    ),

    route(
      'POST /invites/:id/accept',
      {
        summary: 'Accept an invitation',
        access: 'user',
        params: idParamsSchema,
        answer: teamSchema,
      },
      async ({ caller, params }) => {
        const team = await inTransaction(db, async tx => {
          const { teamId, role } = await takeInvite(tx, caller.userId, params.id);
          await queries.addMember(tx, teamId, caller.userId, role);
          return queries.getTeam(tx, teamId);
        });
        await announceMembership(core, [team.id], caller.userId);
        return team;
      },
    ),

    route(
      'DELETE /invites/:id',
      { summary: 'Decline an invitation', access: 'user', params: idParamsSchema },
      async ({ caller, params }) => {
        const { teamId } = await takeInvite(db, caller.userId, params.id);
        rooms.toTeam(teamId, 'team:changed', {});
      },
    ),
  ];
}

export const membersFeature = (core: Core): Feature => ({
  routes: [...teamRoutes(core), ...inviteRoutes(core)],
});
