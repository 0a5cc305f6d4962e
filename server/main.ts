import { serve } from '@hono/node-server';
import * as z from 'zod';
import { createRatesApp } from './app';
import { frankfurterAt } from './upstream';

const settings = z
  .object({
    PORT: z.coerce.number().int().min(1).max(65535).default(8787),
    RATES_UPSTREAM_URL: z.url({ protocol: /^https?$/ }).default('https://api.frankfurter.dev/v2'),
  })
  .safeParse(process.env);

if (!settings.success) {
  console.error(z.prettifyError(settings.error));
  process.exit(1);
}

const app = createRatesApp(frankfurterAt(settings.data.RATES_UPSTREAM_URL), error =>
  console.error(`Could not refresh the rates: ${error}`),
);

serve({ fetch: app.fetch, port: settings.data.PORT }, ({ port }) =>
  console.log(`Serving rates on port ${port}`),
);
