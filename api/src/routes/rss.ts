import type { Services } from '../services';
import type { App } from './endpoint';

export function rssRoute(_mount: App, _services: Services): void {}
