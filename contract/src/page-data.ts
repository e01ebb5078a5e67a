import type { Overview, Topic, TopicPage } from './schemas';

/** The elements through which the server's page hands over to the app. */
export const PAGE_PARTS = { firstPaint: 'first-paint', data: 'page-data' } as const;

/** What the server writes into a page, so that the app can start without asking. */
export type PageData = {
  overview: Omit<Overview, 'withdrawnIds'>;
  /** The start of the unfiltered carousel, at `/`. */
  newest?: TopicPage;
  /** The topic that the address names. */
  topic?: Topic;
};

export const SERVICE_WORKER_PATH = '/service-worker.js';

/** The app with no topic written into it, which the service worker keeps for every address. */
export const APP_SHELL_PATH = '/app-shell';
