/** The signal that past reports, with their port calls, have been stored. */
export const HISTORY_IMPORTED = 'history imported';
