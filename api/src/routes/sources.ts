import type { Services } from '../services';
import type { Endpoint } from './endpoint';

export function sourceRoutes(_mount: Endpoint, _services: Services): void {}
