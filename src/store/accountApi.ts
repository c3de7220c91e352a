import type * as z from 'zod';
import type {
  passwordChangeSchema,
  ProfileChange,
  Session,
  SignInProof,
  User,
} from '../../domain/accounts';
import { api, changes } from './api';

export const accountApi = api.injectEndpoints({
  endpoints: build => ({
    sendCode: build.mutation<unknown, string>({
      query: email => ({ method: 'POST', url: '/auth/start', data: { email }, timeout: 30_000 }),
    }),
    verify: build.mutation<Session, SignInProof>({
      query: data => ({ method: 'POST', url: '/auth/verify', data }),
    }),
    me: build.query<User, void>({ query: () => '/me', providesTags: ['me'] }),
    changeProfile: build.mutation<User, ProfileChange>({
      query: data => ({ method: 'PATCH', url: '/me', data }),
      invalidatesTags: changes('me', 'members'),
    }),
    setPassword: build.mutation<void, z.output<typeof passwordChangeSchema>>({
      query: data => ({ method: 'PUT', url: '/me/password', data }),
      invalidatesTags: changes('me'),
    }),
    deleteAccount: build.mutation<void, void>({ query: () => ({ method: 'DELETE', url: '/me' }) }),
  }),
});

export const {
  useSendCodeMutation,
  useVerifyMutation,
  useMeQuery,
  useChangeProfileMutation,
  useSetPasswordMutation,
  useDeleteAccountMutation,
} = accountApi;
