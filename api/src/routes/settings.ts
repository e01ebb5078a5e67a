import type { Services } from '../services';
import type { Endpoint } from './endpoint';

export function settingsRoutes(_mount: Endpoint, _services: Services): void {}
