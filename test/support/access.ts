/**
 * The access table is the files in test/server/team/access. Each exports `cases`, by route:
 *
 *   member    'allowed' or 'refused': what a plain member gets for something the admin made
 *   prepare   ({ roadstead, admin, member, vessel }) => { path, body }, having made as the admin
 *             whatever the call needs, with SECRET in its text
 *
 * A call that names one of the team's ids (a UUID, in its path or body) must also be refused when
 * an outsider makes it inside their own team, unless the case says `inOwnTeam: 'allowed'`.
 */
export const SECRET = 'Confidential';
