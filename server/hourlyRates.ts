import type { Rates } from '../src/types/saved';
import type { Upstream } from './upstream';

export const HOUR_MS = 60 * 60 * 1000;

/**
 * Asks the upstream at most once an hour, whether it answers or not. Concurrent callers share one
 * call, and a failure leaves the last good rates in place. Null means there have never been any.
 */
export function hourlyRates(
  upstream: Upstream,
  onFailure: (error: unknown) => void,
): () => Promise<Rates | null> {
  let latest: Promise<Rates | null> = Promise.resolve(null);
  let askedAt = -Infinity;

  return () => {
    if (performance.now() - askedAt >= HOUR_MS) {
      askedAt = performance.now();
      const lastGood = latest;
      latest = upstream().catch(error => {
        onFailure(error);
        return lastGood;
      });
    }
    return latest;
  };
}
