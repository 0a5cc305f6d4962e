import { serve } from '@hono/node-server';
import { createRatesApp } from '../server/app';
import { PORTS } from './ports';
import { SAMPLE_RATES } from './sampleRates';

// The real rates server, with sample rates handed in as its upstream.

const app = createRatesApp(async () => SAMPLE_RATES, console.error);

serve({ fetch: app.fetch, port: PORTS.rates }, () => {
  console.log(
    `Browser preview  http://localhost:${PORTS.browser} (add /?sample for a sample student)`,
  );
  console.log(`Phone            http://localhost:${PORTS.phone}, opened from a development build`);
  console.log(`Sample rates     http://localhost:${PORTS.rates}/rates?base=USD`);
});
