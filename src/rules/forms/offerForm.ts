import * as z from 'zod';
import type { Offer } from '../../types/saved';
import { amountInput, amountText, requiredPick } from './inputs';

/** Blank tuition or housing is unknown. For every other amount, blank means there is none. */
const noneIfBlank = amountInput.transform(amount => amount ?? 0);

export const offerForm = z.object({
  universityId: z.string().nullable(),
  universityName: z.string().trim().min(1, 'Enter the university’s name.'),
  currency: requiredPick('Choose the currency of the offer.'),
  // It multiplies everything else, so it has no default to overlook.
  years: z.number().nullable().pipe(z.number('Choose how many years the degree takes.')),
  tuition: amountInput,
  housing: amountInput,
  fees: noneIfBlank,
  grant: noneIfBlank,
  loan: noneIfBlank,
  oneOffGrant: noneIfBlank,
  oneOffCost: noneIfBlank,
  documentId: z.string().nullable(),
});

export type OfferValues = z.input<typeof offerForm>;

export const BLANK_OFFER: OfferValues = {
  universityId: null,
  universityName: '',
  currency: null,
  years: null,
  tuition: '',
  housing: '',
  fees: '',
  grant: '',
  loan: '',
  oneOffGrant: '',
  oneOffCost: '',
  documentId: null,
};

export function offerValues({ id: _id, ...offer }: Offer): OfferValues {
  const blankIfNone = (amount: number) => amountText(amount || null, offer.currency);
  return {
    ...offer,
    tuition: amountText(offer.tuition, offer.currency),
    housing: amountText(offer.housing, offer.currency),
    fees: blankIfNone(offer.fees),
    grant: blankIfNone(offer.grant),
    loan: blankIfNone(offer.loan),
    oneOffGrant: blankIfNone(offer.oneOffGrant),
    oneOffCost: blankIfNone(offer.oneOffCost),
  };
}

export const hasAmounts = ({
  tuition,
  housing,
  fees,
  grant,
  loan,
  oneOffGrant,
  oneOffCost,
}: OfferValues): boolean =>
  [tuition, housing, fees, grant, loan, oneOffGrant, oneOffCost].some(Boolean);
