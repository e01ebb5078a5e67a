import type { Position } from './positions';

export const API_PREFIX = '/api/v1';

/** The phone app's URL scheme. Its deep links use the same paths as the web build. */
export const APP_SCHEME = 'opinionspectrum';

export function topicPath(topicId: string): `/topic/${string}` {
  return `/topic/${topicId}`;
}

export function spectrumPath(topicId: string, position?: Position): `/topic/${string}` {
  return `${topicPath(topicId)}/spectrum${position ? `?position=${position}` : ''}`;
}

export function reviewPath(topicId: string): `/editor/review/${string}` {
  return `/editor/review/${topicId}`;
}

/** A link's site as a reader knows it, such as "example.org". Empty for a half-typed link. */
export function siteOf(link: string): string {
  try {
    return new URL(link).hostname.replace(/^www\./, '');
  } catch {
    return '';
  }
}
