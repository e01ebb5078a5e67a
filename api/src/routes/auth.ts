import type { Services } from '../services';
import type { Endpoint } from './endpoint';

export function authRoutes(_mount: Endpoint, _services: Services): void {}
