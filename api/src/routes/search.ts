import type { Services } from '../services';
import type { Endpoint } from './endpoint';

export function searchRoutes(_mount: Endpoint, _services: Services): void {}
