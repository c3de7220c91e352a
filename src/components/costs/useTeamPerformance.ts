import { skipToken } from '@reduxjs/toolkit/query';
import type { Performance } from '../../../domain/costs/teamFigures';
import { usePerformanceQuery } from '../../store/costsApi';

/** The team's own figures for a ship: null when there are none, undefined while they load. */
export function useTeamPerformance(vesselId: string | undefined): Performance | null | undefined {
  const { currentData, isError } = usePerformanceQuery(vesselId ?? skipToken);
  if (vesselId && !currentData && !isError) return undefined;
  return currentData?.performance ?? null;
}
