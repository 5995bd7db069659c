import { apiError } from './errors.js';

export function rateLimitedError(waitMs) {
  const seconds = Math.ceil(waitMs / 1000);
  return apiError(429, 'rate_limited', `Too many tries. Try again in ${seconds} s.`, { 'retry-after': seconds });
}

export const RATE_LIMIT_OPTIONS = {
  global: false,
  errorResponseBuilder: (request, { ttl }) => rateLimitedError(ttl),
};

/** A route's `config.rateLimit`: `max` calls in `minutes` for each user, or for each address on a public route. */
export const limitRate = (max, minutes) => ({
  max,
  timeWindow: minutes * 60_000,
  cache: 50_000,
  keyGenerator: (request) => request.session?.userId ?? request.ip,
});
