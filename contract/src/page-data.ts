import type { Overview, Publication, Topic, TopicPage } from './schemas';

/** The elements through which the server's page hands over to the app. */
export const PAGE_PARTS = { firstPaint: 'first-paint', data: 'page-data' } as const;

/** What the server writes into a page, so that the app can start without asking. */
export type PageData = {
  overview: Omit<Overview, 'withdrawnIds' | 'version'> & Pick<Publication, 'name'>;
  /** The start of the unfiltered carousel, at `/`. */
  newest?: TopicPage;
  /** The topic that the address names. */
  topic?: Topic;
};

/** The screens that a link commonly opens. Their code is sent with the page. */
export type LandingScreen = 'topics' | 'topic' | 'spectrum';

/** What the web build tells the server about itself. */
export type WebRelease = {
  contentSecurityPolicy: string;
  /** Script tags for the place that `SCREEN_SCRIPT_SLOT` marks in index.html. */
  scripts: Record<LandingScreen, string>;
};

export const WEB_RELEASE_FILE = 'release.json';
export const SCREEN_SCRIPT_SLOT = '<!-- screen -->';
export const SERVICE_WORKER_PATH = '/service-worker.js';
export const MANIFEST_PATH = '/manifest.webmanifest';
export const WEB_ICONS = {
  small: { path: '/icons/192.png', size: 192, purpose: 'any' },
  large: { path: '/icons/512.png', size: 512, purpose: 'any' },
  /** Fills its square, for a system that cuts its own shape. */
  maskable: { path: '/icons/maskable.png', size: 512, purpose: 'maskable' },
} as const;
export const PREVIEW_IMAGE = { path: '/preview.png', width: 1200, height: 630 } as const;

/** The app with no topic written into it, which the service worker keeps for every address. */
export const APP_SHELL_PATH = '/app-shell';

/** Whether the app answers this address, as opposed to the API, the feed or a page of the server's. */
export function isAppAddress(path: string): boolean {
  return /^\/($|(topic|search|range|settings|sign-in|editor)(\/|$))/.test(path);
}
