import * as z from 'zod';
import { currencyOf } from '../src/rules/countries';
import type { Rates } from '../src/types/saved';
import { DESTINATIONS } from '../src/types/university';

/** Resolves to today's rates against the US dollar, or rejects. */
export type Upstream = () => Promise<Rates>;

const BASE = 'USD';

/** Shorter than the app's 8 seconds, so that the app gets the last good rates, not a timeout. */
const TIMEOUT_MS = 5000;

const DESTINATION_CURRENCIES = new Set(DESTINATIONS.map(currencyOf));

const replySchema = z.array(
  z.object({
    date: z.iso.date(),
    base: z.literal(BASE),
    quote: z.string().regex(/^[A-Z]{3}$/),
    rate: z.number().positive(),
  }),
);

/** Reads a Frankfurter v2 server, given an address such as `https://api.frankfurter.dev/v2`. */
export function frankfurterAt(address: string, timeoutMs = TIMEOUT_MS): Upstream {
  const url = new URL(`${address.replace(/\/$/, '')}/rates?base=${BASE}`);

  return async () => {
    const response = await fetch(url, { signal: AbortSignal.timeout(timeoutMs) });
    if (!response.ok) throw new Error(`The upstream answered ${response.status}`);
    const rows = replySchema.parse(await response.json());

    // Each row has its own date. The oldest that an offer is likely to use is the honest one.
    const [date] = rows
      .filter(row => DESTINATION_CURRENCIES.has(row.quote))
      .map(row => row.date)
      .sort();
    if (!date) throw new Error('The upstream sent no rates');
    return { base: BASE, date, rates: Object.fromEntries(rows.map(row => [row.quote, row.rate])) };
  };
}
