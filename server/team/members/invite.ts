import type { Invite, NewInvite } from '../../../domain/teams';
import { DAY, HOUR, isoTime } from '../../../domain/time';
import { conflict, Refusal } from '../../core/errors';
import type { Member } from '../../core/http/access';
import type { Mail } from '../../core/mail';
import type { Core } from '../../core/services';
import { spendAttempt } from '../accounts/attempts';
import * as queries from './queries';

const INVITE_DAYS = 14;

const inviteMail = ({ email, invitedByName, teamName }: Invite, publicUrl: string): Mail => ({
  to: email,
  subject: `Join ${teamName} on Roadstead`,
  text:
    `${invitedByName} has invited you to the team ${teamName} on Roadstead.\n\n` +
    `Sign in with this e-mail address to accept: ${publicUrl}/app/\n\n` +
    `The invitation lasts ${INVITE_DAYS} days.\n`,
});

/** Inviting an address again renews its invitation. */
export async function invite(core: Core, admin: Member, wanted: NewInvite): Promise<Invite> {
  const { db, now, mailer, settings, rooms } = core;
  const { teamId, userId } = admin;
  const members = await queries.listMembers(db, teamId);
  if (members.some(member => member.email === wanted.email)) {
    throw conflict('That person is already in the team');
  }
  await spendAttempt(core, [{ key: `invite by ${userId}`, limit: 600, windowMs: HOUR }]);

  const expiresAt = isoTime(now() + INVITE_DAYS * DAY);
  const saved = await queries.saveInvite(db, { ...wanted, teamId, invitedBy: userId, expiresAt });
  rooms.toTeam(teamId, 'team:changed', {});
  try {
    await mailer.send(inviteMail(saved, settings.PUBLIC_URL));
  } catch (err) {
    core.log.error({ err }, 'invitation mail failed');
    const message =
      'The invitation is saved, but its e-mail could not be sent. Send it again later.';
    throw new Refusal(503, 'mail_failed', message);
  }
  return saved;
}
