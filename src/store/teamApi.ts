import type { Page } from '../../domain/paging';
import type { Invite, NewInvite, Role, Team, TeamMember } from '../../domain/teams';
import { api, changes } from './api';

interface InTeam {
  teamId: string;
}

export const {
  useCreateTeamMutation,
  useRenameTeamMutation,
  useMembersQuery,
  useSetRoleMutation,
  useRemoveMemberMutation,
  useTeamInvitesQuery,
  useInviteMutation,
  useRevokeInviteMutation,
  useMyInvitesQuery,
  useAcceptInviteMutation,
  useDeclineInviteMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    createTeam: build.mutation<Team, { name: string }>({
      query: data => ({ method: 'POST', url: '/teams', data }),
    }),
    renameTeam: build.mutation<Team, InTeam & { name: string }>({
      query: ({ teamId, ...data }) => ({ method: 'PATCH', url: `/teams/${teamId}`, data }),
      invalidatesTags: changes('me'),
    }),
    members: build.query<Page<TeamMember>, string>({
      query: teamId => `/teams/${teamId}/members`,
      providesTags: ['members'],
      extraOptions: { keepOffline: true },
    }),
    setRole: build.mutation<void, InTeam & { userId: string; role: Role }>({
      query: ({ teamId, userId, ...data }) => ({
        method: 'PATCH',
        url: `/teams/${teamId}/members/${userId}`,
        data,
      }),
      invalidatesTags: changes('members', 'me'),
    }),
    removeMember: build.mutation<void, InTeam & { userId: string }>({
      query: ({ teamId, userId }) => ({
        method: 'DELETE',
        url: `/teams/${teamId}/members/${userId}`,
      }),
      invalidatesTags: changes('members', 'me'),
    }),
    teamInvites: build.query<Page<Invite>, string>({
      query: teamId => `/teams/${teamId}/invites`,
      providesTags: ['invites'],
    }),
    invite: build.mutation<Invite, InTeam & NewInvite>({
      query: ({ teamId, ...data }) => ({
        method: 'POST',
        url: `/teams/${teamId}/invites`,
        data,
        timeout: 30_000,
      }),
      invalidatesTags: changes('invites'),
    }),
    revokeInvite: build.mutation<void, Invite>({
      query: ({ teamId, id }) => ({ method: 'DELETE', url: `/teams/${teamId}/invites/${id}` }),
      invalidatesTags: changes('invites'),
    }),
    myInvites: build.query<Page<Invite>, void>({
      query: () => '/invites',
      providesTags: ['invites'],
    }),
    acceptInvite: build.mutation<Team, string>({
      query: id => ({ method: 'POST', url: `/invites/${id}/accept` }),
    }),
    declineInvite: build.mutation<void, string>({
      query: id => ({ method: 'DELETE', url: `/invites/${id}` }),
      invalidatesTags: changes('invites'),
    }),
  }),
});
