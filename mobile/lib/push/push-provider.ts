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

/** A test notification and the daily reminder lead to no topic. */
export type NoticeTarget = Partial<Pick<Notice, 'topicId' | 'position'>>;

export type ShownNotice = Pick<Notice, 'title' | 'body'> & NoticeTarget;
