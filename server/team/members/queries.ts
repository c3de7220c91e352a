import type { Invite, Role, Team, TeamMember } from '../../../domain/teams';
import { isoTime } from '../../../domain/time';
import { type Db, execute, maybeRow, row, rows } from '../../core/database';
import { personName } from '../accounts/queries';

export const getTeam = (db: Db, teamId: string) =>
  row<Team>(
    db,
    `SELECT id, name, created_at AS "createdAt",
       (SELECT coalesce(json_object_agg(user_id, role), '{}') FROM members WHERE team_id = $1) AS "memberRoles"
     FROM teams WHERE id = $1`,
    [teamId],
  );

export const listTeams = (db: Db) =>
  rows<Pick<Team, 'id' | 'name'>>(db, 'SELECT id, name FROM teams ORDER BY name');

export async function createTeam(db: Db, name: string, adminId: string): Promise<Team> {
  const { id } = await row<{ id: string }>(
    db,
    `WITH team AS (INSERT INTO teams (name) VALUES ($1) RETURNING id)
     INSERT INTO members (team_id, user_id, role) SELECT id, $2, 'admin' FROM team
     RETURNING team_id AS id`,
    [name, adminId],
  );
  return getTeam(db, id);
}

export const renameTeam = (db: Db, teamId: string, name: string) =>
  execute(db, 'UPDATE teams SET name = $2 WHERE id = $1', [teamId, name]);

export const deleteTeam = (db: Db, teamId: string) =>
  execute(db, 'DELETE FROM teams WHERE id = $1', [teamId]);

/** Makes changes to one team's members take turns. */
export const lockTeam = (db: Db, teamId: string) =>
  execute(db, 'SELECT FROM teams WHERE id = $1 FOR NO KEY UPDATE', [teamId]);

export const listMembers = (db: Db, teamId: string) =>
  rows<TeamMember>(
    db,
    `SELECT u.id, u.email, ${personName('u')} AS name, m.role, m.joined_at AS "joinedAt"
     FROM members m JOIN users u ON u.id = m.user_id
     WHERE m.team_id = $1 ORDER BY lower(${personName('u')}), u.id`,
    [teamId],
  );

export const addMember = (db: Db, teamId: string, userId: string, role: Role) =>
  execute(
    db,
    'INSERT INTO members (team_id, user_id, role) VALUES ($1, $2, $3) ON CONFLICT DO NOTHING',
    [teamId, userId, role],
  );

export const setRole = (db: Db, teamId: string, userId: string, role: Role) =>
  execute(db, 'UPDATE members SET role = $3 WHERE team_id = $1 AND user_id = $2', [
    teamId,
    userId,
    role,
  ]);

export const deleteMember = (db: Db, teamId: string, userId: string) =>
  execute(db, 'DELETE FROM members WHERE team_id = $1 AND user_id = $2', [teamId, userId]);

const selectInvites = (source: string) =>
  `SELECT i.id, i.team_id AS "teamId", t.name AS "teamName", i.email, i.role,
     ${personName('u')} AS "invitedByName", i.expires_at AS "expiresAt"
   FROM ${source} i JOIN teams t ON t.id = i.team_id JOIN users u ON u.id = i.invited_by`;

export const saveInvite = (
  db: Db,
  invite: Pick<Invite, 'teamId' | 'email' | 'role' | 'expiresAt'> & { invitedBy: string },
) =>
  row<Invite>(
    db,
    `WITH saved AS (
       INSERT INTO invites (team_id, email, role, invited_by, expires_at) VALUES ($1, $2, $3, $4, $5)
       ON CONFLICT (email, team_id) DO UPDATE SET role = $3, invited_by = $4, expires_at = $5
       RETURNING *)
     ${selectInvites('saved')}`,
    [invite.teamId, invite.email, invite.role, invite.invitedBy, invite.expiresAt],
  );

export const listTeamInvites = (db: Db, teamId: string) =>
  rows<Invite>(db, `${selectInvites('invites')} WHERE i.team_id = $1 ORDER BY i.email`, [teamId]);

const OPEN_TO_USER = 'i.email = (SELECT email FROM users WHERE id = $1) AND i.expires_at > $2';

export const listUserInvites = (db: Db, userId: string, now: number) =>
  rows<Invite>(db, `${selectInvites('invites')} WHERE ${OPEN_TO_USER} ORDER BY t.name`, [
    userId,
    isoTime(now),
  ]);

export const takeInvite = (db: Db, userId: string, inviteId: string, now: number) =>
  maybeRow<Pick<Invite, 'teamId' | 'role'>>(
    db,
    `DELETE FROM invites i WHERE ${OPEN_TO_USER} AND i.id = $3 RETURNING team_id AS "teamId", role`,
    [userId, isoTime(now), inviteId],
  );

export const deleteInvite = (db: Db, teamId: string, inviteId: string) =>
  execute(db, 'DELETE FROM invites WHERE team_id = $1 AND id = $2', [teamId, inviteId]);

/** Someone who is no longer an admin must not get back in through an invitation they sent. */
export const deleteInvitesOfFormerAdmins = (db: Db, teamId: string) =>
  execute(
    db,
    `DELETE FROM invites WHERE team_id = $1
       AND invited_by NOT IN (SELECT user_id FROM members WHERE team_id = $1 AND role = 'admin')`,
    [teamId],
  );
