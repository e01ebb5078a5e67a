import type { Services } from '../services';
import type { Endpoint } from './endpoint';

export function topicRoutes(_mount: Endpoint, _services: Services): void {}
