import { randomInt } from 'node:crypto';
import { CODE_DIGITS, type SignInProof } from '../../../domain/accounts';
import { DAY, MINUTE } from '../../../domain/time';
import { Refusal } from '../../core/errors';
import type { Mail } from '../../core/mail';
import type { Core } from '../../core/services';
import { type Allowance, refundAttempt, spendAttempt } from './attempts';
import * as queries from './queries';
import { CODE_COST, hashSecret, secretMatches } from './secrets';

const CODE_MINUTES = 10;
const CODE_TRIES = 5;
const WINDOW_MS = CODE_MINUTES * MINUTE;

const mailAllowances = (email: string, client: string): Allowance[] => [
  { key: `mail from ${client}`, limit: 300, windowMs: WINDOW_MS },
  { key: `mail to ${email}`, limit: 10, windowMs: WINDOW_MS },
];

// Kept by address and not by code, so that asking for a new code buys no further guesses.
const guessAllowances = (kind: string, email: string, client: string): Allowance[] => [
  { key: `guess from ${client}`, limit: 300, windowMs: WINDOW_MS },
  { key: `${kind} of ${email}`, limit: CODE_TRIES, windowMs: WINDOW_MS },
  { key: `daily ${kind} of ${email}`, limit: 30, windowMs: DAY },
];

async function maySignIn({ db, now, settings }: Core, email: string): Promise<boolean> {
  const domain = email.slice(email.lastIndexOf('@') + 1);
  const names = ['anyone', email, domain, `@${domain}`];
  const known = await queries.hasAccountOrInvite(db, email, now());
  return known || settings.SIGN_UP.some(entry => names.includes(entry));
}

const codeMail = (to: string, code: string): Mail => ({
  to,
  subject: 'Your Roadstead sign-in code',
  text:
    `Your code is ${code}\n\nIt works once, for ${CODE_MINUTES} minutes. ` +
    'If you did not ask for it, you can ignore this message.\n',
});

const noAccountMail = (to: string): Mail => ({
  to,
  subject: 'Signing in to Roadstead',
  text:
    'This address has no Roadstead account yet. Ask an admin of your team for an invitation.\n\n' +
    'If you did not try to sign in, you can ignore this message.\n',
});

/** Every address gets a mail, so neither the answer nor its timing tells who has an account. */
export async function sendCode(core: Core, email: string, client: string): Promise<void> {
  const allowances = mailAllowances(email, client);
  await spendAttempt(core, allowances);
  const code = String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, '0');
  const hash = await hashSecret(code, CODE_COST);
  await queries.saveCode(core.db, email, hash, core.now() + WINDOW_MS);
  const mail = (await maySignIn(core, email)) ? codeMail(email, code) : noAccountMail(email);
  try {
    await core.mailer.send(mail);
  } catch (err) {
    core.log.error({ err }, 'sign-in mail failed');
    await refundAttempt(core, allowances);
    const advice = 'Try again, or tell whoever runs your Roadstead server.';
    throw new Refusal(503, 'mail_failed', `The e-mail could not be sent. ${advice}`);
  }
}

async function redeemCode(core: Core, email: string, code: string) {
  const stored = await queries.tryCode(core.db, email, CODE_TRIES, core.now());
  if (!(await secretMatches(code, stored?.hash, CODE_COST)) || !stored) return undefined;
  const firstUse = (await queries.deleteCode(core.db, email, stored.hash)) > 0;
  if (!firstUse || !(await maySignIn(core, email))) return undefined;
  return queries.findOrCreateAccount(core.db, email);
}

async function checkPassword({ db }: Core, email: string, password: string) {
  const account = await queries.findAccount(db, email);
  return (await secretMatches(password, account?.passwordHash)) ? account : undefined;
}

/** The id of the user whose code or password this is. The first verified code makes the account. */
export async function checkProof(core: Core, proof: SignInProof, client: string) {
  const { email, code, password = '' } = proof;
  const allowances = guessAllowances(code ? 'code' : 'password', email, client);
  await spendAttempt(core, allowances);
  const account = await (code
    ? redeemCode(core, email, code)
    : checkPassword(core, email, password));
  if (account) await refundAttempt(core, allowances);
  return account?.id;
}

export const wrongProof = (status: number, { code }: SignInProof): Refusal =>
  code
    ? new Refusal(status, 'wrong_code', 'That code is wrong or has expired')
    : new Refusal(status, 'wrong_password', 'The e-mail address or the password is wrong');
