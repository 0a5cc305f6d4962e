import type { Rates } from '../src/types/saved';

/** Round, made-up rates. */
export const SAMPLE_RATES: Rates = {
  base: 'USD',
  date: '2026-10-16',
  rates: {
    USD: 1,
    AED: 3.7,
    AUD: 1.5,
    CAD: 1.4,
    CHF: 0.8,
    CNY: 7,
    EUR: 0.9,
    GBP: 0.75,
    HKD: 7.8,
    INR: 90,
    JPY: 150,
    NZD: 1.7,
    SGD: 1.3,
  },
};
