import * as z from 'zod';
import { readAmount } from '../amounts';
import { formatDigits } from '../money';

export const isBlank = (text: string) => text.trim() === '';

/** A typed amount. Blank is null. */
export const amountInput = z.string().transform((text, context) => {
  if (isBlank(text)) return null;
  const reading = readAmount(text);
  if ('value' in reading) return reading.value;
  context.addIssue(reading.problem);
  return z.NEVER;
});

export const amountText = (amount: number | null, currency: string): string =>
  amount === null ? '' : formatDigits(amount, currency);

/** A pick that starts empty and must be made. */
export const requiredPick = (message: string) => z.string().nullable().pipe(z.string(message));
