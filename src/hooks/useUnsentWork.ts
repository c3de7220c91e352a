// SCAFFOLD
/** What this device holds for the user that the server does not. */
export const useUnsentWork = (): { queued: number; drafts: number } => ({ queued: 0, drafts: 0 });
