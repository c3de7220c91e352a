import { createContext, useContext, useMemo } from 'react';
import { DEFAULT_PREFERENCES, type User } from '../../domain/accounts';
import { createFormatter, type Formatter } from '../../domain/format';
import type { Credentials } from '../services/http';
import { useAppSelector } from './useStore';

export interface Workspace {
  user: User;
  team: User['teams'][number];
  isAdmin: boolean;
}

export const WorkspaceContext = createContext<Workspace | null>(null);

/** Who is signed in, and in which team. For screens inside the tabs. */
export function useWorkspace(): Workspace {
  const workspace = useContext(WorkspaceContext);
  if (!workspace) throw new Error('No team is open');
  return workspace;
}

/** For requests that do not go through the store: images, tiles and downloads. */
export const useCredentials = (): Credentials => useAppSelector(state => state.session);

export const useReachable = (): boolean => useAppSelector(state => state.connection.reachable);

/** Formats distances, lengths and times in the user's units. */
export function useFormat(): Formatter {
  const { distanceUnit, lengthUnit, timeZone } = useAppSelector(
    state => state.session.user?.preferences ?? DEFAULT_PREFERENCES,
  );
  return useMemo(
    () => createFormatter({ distanceUnit, lengthUnit, timeZone }),
    [distanceUnit, lengthUnit, timeZone],
  );
}
