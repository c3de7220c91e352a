import type { Request } from 'express';
import { createHash, timingSafeEqual } from 'node:crypto';
import type { Role } from '../../../domain/teams';
import { forbidden, invalid, Refusal, signedOut } from '../errors';

export interface Identity {
  userId: string;
  sessionId: string;
  /** By team id. */
  roles: Record<string, Role>;
}

export interface Member extends Identity {
  teamId: string;
  role: Role;
}

/** Who holds a session token. */
export type Gate = (token: string) => Promise<Identity | undefined>;

/** What a route's handler knows of its caller, by the access that the route demands. */
export interface Callers {
  public: undefined;
  operator: undefined;
  user: Identity;
  /** Any user; when the call names a team, only its members. For answers that team data enriches. */
  viewer: Identity & { teamId?: string };
  member: Member;
  admin: Member;
}
export type Access = keyof Callers;

export interface AccessRule<Needs extends Access = Access> {
  access: Needs;
  /** Skips the session query while the session is cached. Only for polled routes without team data. */
  cachesSession?: Needs extends 'user' ? true : never;
}

export const sha256 = (text: string): Buffer => createHash('sha256').update(text).digest();

const bearerToken = (request: Request) =>
  /^Bearer (.+)$/i.exec(request.get('authorization') ?? '')?.[1];

function checkOperator(token: string | undefined, expected: string | undefined): undefined {
  if (!expected)
    throw new Refusal(404, 'not_found', 'The operator API is off until OPERATOR_TOKEN is set');
  if (!token || !timingSafeEqual(sha256(token), sha256(expected))) {
    throw new Refusal(401, 'bad_operator_token', 'The operator token is missing or wrong');
  }
}

export function createAuthoriser(gate: Gate, cachedGate: Gate, operatorToken: string | undefined) {
  return async (
    request: Request,
    { access, cachesSession }: AccessRule,
  ): Promise<Callers[Access]> => {
    if (access === 'public') return undefined;
    const token = bearerToken(request);
    if (access === 'operator') return checkOperator(token, operatorToken);

    const identity = token ? await (cachesSession ? cachedGate : gate)(token) : undefined;
    if (!identity) throw signedOut();
    const teamId = String(request.params.teamId ?? request.get('x-team-id') ?? '').toLowerCase();
    if (access === 'user' || (access === 'viewer' && !teamId)) return identity;

    if (!teamId) throw invalid('Name the team in the X-Team-Id header', 'team_required');
    if (!Object.hasOwn(identity.roles, teamId)) {
      throw forbidden('You are not a member of this team', 'not_a_member');
    }
    const role = identity.roles[teamId];
    if (access === 'admin' && role !== 'admin') throw forbidden('Only a team admin can do this');
    return { ...identity, teamId, role };
  };
}
export type Authoriser = ReturnType<typeof createAuthoriser>;
