import type { Services } from '../services';
import type { Endpoint } from './endpoint';

export function noticeRoutes(_mount: Endpoint, _services: Services): void {}
