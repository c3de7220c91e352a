import { useUnreadAlertsQuery } from '../store/alertsApi';

export const useUnreadAlerts = (): number => useUnreadAlertsQuery().data?.count ?? 0;
