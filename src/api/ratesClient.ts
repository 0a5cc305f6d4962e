import axios from 'axios';
import { ratesSchema } from '../types/saved';
import type { RatesClient } from '../types/services';

const TIMEOUT_MS = 8000;

/** The app's only request. It carries the base currency and nothing about the user. */
export function createRatesClient(serverUrl: string, timeout = TIMEOUT_MS): RatesClient {
  return {
    async fetchRates(base) {
      const { data } = await axios.get<unknown>('/rates', {
        baseURL: serverUrl,
        params: { base },
        timeout,
        validateStatus: status => status === 200,
      });
      return ratesSchema.refine(reply => reply.base === base).parse(data);
    },
  };
}
