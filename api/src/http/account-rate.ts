import { RateLimiterMemory, type RateLimiterRes } from 'rate-limiter-flexible';

import { tooManyRequests } from '../lib/refusal';

/** Counts one call for an account, in this process alone, or refuses it with a 429. */
export function perMinute(points: number): (userId: string) => Promise<unknown> {
  const limiter = new RateLimiterMemory({ points, duration: 60 });
  return (userId) =>
    limiter.consume(userId).catch(({ msBeforeNext }: RateLimiterRes) => {
      throw tooManyRequests(msBeforeNext);
    });
}
