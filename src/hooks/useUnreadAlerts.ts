// SCAFFOLD
export const useUnreadAlerts = (): number => 0;
