import * as z from 'zod';
import { amountInput } from './inputs';

export const budgetForm = z
  .object({ displayCurrency: z.string(), amount: amountInput, currency: z.string() })
  .transform(({ displayCurrency, amount, currency }) => ({
    displayCurrency,
    yearlyBudget: amount === null ? null : { amount, currency },
  }));
