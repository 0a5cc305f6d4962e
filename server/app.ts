import { Hono } from 'hono';
import { cors } from 'hono/cors';
import { exchangeRate } from '../src/rules/exchange';
import type { Rates } from '../src/types/saved';
import { HOUR_MS, hourlyRates } from './hourlyRates';
import type { Upstream } from './upstream';

const CACHEABLE = { 'Cache-Control': `public, max-age=${HOUR_MS / 1000}, stale-if-error=86400` };

/** Brief, so that a CDN absorbs repeated failures without prolonging them. */
const BRIEFLY_CACHEABLE = { 'Cache-Control': 'public, max-age=60' };

function rebase(table: Rates, base: string) {
  const rates = Object.keys(table.rates).map(quote => [quote, exchangeRate(base, quote, table)]);
  return { base, date: table.date, rates: Object.fromEntries(rates) };
}

/** Serves `GET /rates`. It keeps nothing about who asks. */
export function createRatesApp(upstream: Upstream, onFailure: (error: unknown) => void): Hono {
  const latestRates = hourlyRates(upstream, onFailure);

  return new Hono().get('/rates', cors(), async context => {
    const base = (context.req.query('base') ?? 'USD').trim().toUpperCase();
    const fail = (status: 400 | 503, error: string) =>
      context.json({ error }, status, BRIEFLY_CACHEABLE);
    if (!/^[A-Z]{3}$/.test(base))
      return fail(400, 'base must be a three-letter currency code, such as USD');

    const table = await latestRates();
    if (!table) return fail(503, 'No rates are available yet');
    if (exchangeRate(base, table.base, table) === null)
      return fail(400, `There are no rates for ${base}`);
    return context.json(rebase(table, base), 200, CACHEABLE);
  });
}
