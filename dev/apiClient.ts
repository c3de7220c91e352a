import type { Session, User } from '../domain/accounts';
import type { Invite, Role, Team } from '../domain/teams';
import type { MailCatcher } from './mailCatcher';

/** Calls the HTTP API as an outside program would. */
export class ApiClient {
  constructor(
    readonly address: string,
    readonly token?: string,
    public teamId?: string,
  ) {}

  get headers(): Record<string, string> {
    return {
      ...(this.token && { authorization: `Bearer ${this.token}` }),
      ...(this.teamId && { 'x-team-id': this.teamId }),
    };
  }

  /** Text, bytes and forms are sent as they are; anything else as JSON. */
  fetch(method: string, path: string, body?: unknown): Promise<Response> {
    const raw = typeof body === 'string' || body instanceof FormData || body instanceof Uint8Array;
    const type = raw || body === undefined ? undefined : { 'content-type': 'application/json' };
    return fetch(this.address + path, {
      method,
      headers: { ...this.headers, ...type },
      body: raw ? (body as RequestInit['body']) : JSON.stringify(body),
    });
  }

  /** The status and body, whatever they are. */
  async attempt<Body>(method: string, path: string, body?: unknown) {
    const response = await this.fetch(method, path, body);
    const isJson = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      body: (await (isJson ? response.json() : response.text())) as Body,
    };
  }

  /** The body of a call that must succeed. */
  async call<Body>(method: string, path: string, body?: unknown): Promise<Body> {
    const answer = await this.attempt<Body>(method, path, body);
    if (answer.status < 400) return answer.body;
    throw new Error(`${method} ${path} answered ${answer.status}: ${JSON.stringify(answer.body)}`);
  }

  get = <Body>(path: string) => this.call<Body>('GET', path);
  post = <Body>(path: string, body?: unknown) => this.call<Body>('POST', path, body);
  put = <Body>(path: string, body?: unknown) => this.call<Body>('PUT', path, body);
  patch = <Body>(path: string, body?: unknown) => this.call<Body>('PATCH', path, body);
  delete = <Body>(path: string) => this.call<Body>('DELETE', path);
}

export type Person = ApiClient & { user: User };

/** Signs in through the mailed code, like anyone else. */
export async function signUp(
  address: string,
  mail: MailCatcher,
  email: string,
  displayName: string,
): Promise<Person> {
  const visitor = new ApiClient(address);
  await visitor.post('/auth/start', { email });
  const { token } = await visitor.post<Session>('/auth/verify', {
    email,
    code: mail.lastCode(email),
  });
  const client = new ApiClient(address, token);
  return Object.assign(client, { user: await client.patch<User>('/me', { displayName }) });
}

export async function foundTeam(admin: Person, name: string): Promise<Person> {
  admin.teamId = (await admin.post<Team>('/teams', { name })).id;
  return admin;
}

export async function joinTeam(
  admin: Person,
  colleague: Person,
  role: Role = 'member',
): Promise<Person> {
  const invite = await admin.post<Invite>(`/teams/${admin.teamId}/invites`, {
    email: colleague.user.email,
    role,
  });
  colleague.teamId = (await colleague.post<Team>(`/invites/${invite.id}/accept`)).id;
  return colleague;
}
