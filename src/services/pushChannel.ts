import type { AlertEvent } from '../../domain/alerts/events';

/** What a notification carries back when the user opens it. */
export type PushMessage = Pick<AlertEvent, 'id' | 'vesselId'>;

/** System notifications. An entry point may hand one in; without it, alerts stay in the app. */
export interface PushChannel {
  /** Asks the system for permission, and answers whether it was given. */
  register(): Promise<boolean>;
  /** Calls the handler for each notification opened, until the returned function is called. */
  onMessage(handler: (message: PushMessage) => void): () => void;
  /** Does nothing without permission. */
  show(event: AlertEvent): Promise<void>;
}
