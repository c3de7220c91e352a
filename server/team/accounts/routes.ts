import * as z from 'zod';
import {
  passwordChangeSchema,
  profileChangeSchema,
  sessionSchema,
  signInStartSchema,
  signInVerifySchema,
  userSchema,
} from '../../../domain/accounts';
import { inTransaction } from '../../core/database';
import { invalid } from '../../core/errors';
import { clientAddress } from '../../core/http/api';
import { route } from '../../core/http/route';
import type { Core, Feature } from '../../core/services';
import { announceMembership, leaveEveryTeam } from '../members/membership';
import * as queries from './queries';
import { hashSecret } from './secrets';
import { ACCESS_CHANGED, endSession, endSessionsOf, openSession, setPushToken } from './sessions';
import { checkProof, sendCode, wrongProof } from './signIn';

export function accountsFeature(core: Core): Feature {
  const { db, now, signals } = core;
  const routes = [
    route(
      'POST /auth/start',
      {
        summary: 'Mail a one-time code',
        access: 'public',
        body: signInStartSchema,
        answer: z.object({ sent: z.boolean() }),
      },
      async ({ body, request }) => {
        await sendCode(core, body.email, clientAddress(request));
        return { sent: true };
      },
    ),

    route(
      'POST /auth/verify',
      {
        summary: 'Sign in with the code or a password',
        access: 'public',
        body: signInVerifySchema,
        answer: sessionSchema,
      },
      async ({ body, request }) => {
        const userId = await checkProof(core, body, clientAddress(request));
        if (!userId) throw wrongProof(401, body);
        return {
          token: await openSession(db, userId, now()),
          user: await queries.getUser(db, userId),
        };
      },
    ),

    route(
      'POST /auth/sign-out',
      {
        summary: 'End this session, or all of them',
        access: 'user',
        body: z.object({ everywhere: z.boolean().default(false) }),
      },
      async ({ caller, body }) => {
        if (body.everywhere) await endSessionsOf(db, caller.userId);
        else await endSession(db, caller.sessionId);
        await signals.send(ACCESS_CHANGED, caller.userId);
      },
    ),

    route('GET /me', { summary: 'My account', access: 'user', answer: userSchema }, ({ caller }) =>
      queries.getUser(db, caller.userId),
    ),

    route(
      'PATCH /me',
      {
        summary: 'Change my name or preferences',
        access: 'user',
        body: profileChangeSchema,
        answer: userSchema,
      },
      async ({ caller, body }) => {
        await queries.updateProfile(db, caller.userId, body);
        if (body.pushToken) await setPushToken(db, caller.sessionId, body.pushToken);
        return queries.getUser(db, caller.userId);
      },
    ),

    route(
      'PUT /me/password',
      {
        summary: 'Set a password. Replacing one takes a fresh code and ends my other sessions',
        access: 'user',
        body: passwordChangeSchema,
      },
      async ({ caller, body, request }) => {
        const { email, hasPassword } = await queries.getUser(db, caller.userId);
        if (hasPassword) {
          if (!body.code) throw invalid('Enter the code from the e-mail', 'code_required');
          const proof = { email, code: body.code };
          if (!(await checkProof(core, proof, clientAddress(request))))
            throw wrongProof(403, proof);
          await endSessionsOf(db, caller.userId, caller.sessionId);
        }
        await queries.setPasswordHash(db, caller.userId, await hashSecret(body.password));
        await signals.send(ACCESS_CHANGED, caller.userId);
      },
    ),

    route(
      'DELETE /me',
      { summary: 'Delete my account, and any team of which I am the only member', access: 'user' },
      async ({ caller }) => {
        await inTransaction(db, async tx => {
          await leaveEveryTeam(tx, caller);
          await endSessionsOf(tx, caller.userId);
          await queries.eraseAccount(tx, caller.userId);
        });
        await announceMembership(core, Object.keys(caller.roles), caller.userId);
      },
    ),
  ];

  const sweep = () => queries.deleteExpired(db, now());
  return { routes, jobs: [{ name: 'sweep_sign_ins', schedule: '17 * * * *', run: sweep }] };
}
