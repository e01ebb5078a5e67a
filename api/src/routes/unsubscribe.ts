import type { Services } from '../services';
import type { App } from './endpoint';

export function unsubscribeRoutes(_mount: App, _services: Services): void {}
