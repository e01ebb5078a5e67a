import type { Notice } from '@opinion-spectrum/contract';

export type Permission = 'granted' | 'denied' | 'undetermined';

/** All that the app asks of a push service. A provider that reaches a closed app fits in here. */
export type PushProvider = {
  /** Asks the reader, if the system still allows asking. */
  requestPermission(): Promise<Permission>;
  /** This device's address at the provider, or null without permission. */
  getToken(): Promise<string | null>;
  /** Calls back for each notification that arrives. Returns the function that stops it. */
  onNotification(handler: (notice: ShownNotice) => void): () => void;
};

/** A test notification leads to no topic. */
export type ShownNotice = Pick<Notice, 'title' | 'body'> & Partial<Pick<Notice, 'topicId'>>;

/** The platform's side: its permission, and its way of showing a notice. */
export type SystemNotifications = {
  permission(): Promise<Permission>;
  requestPermission(): Promise<Permission>;
  openSettings(): void;
  show(notice: ShownNotice): Promise<void>;
  /** Calls back with the topic of each notice that the reader taps. */
  onTap(handler: (topicId: string) => void): () => void;
};
