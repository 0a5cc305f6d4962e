import type { UseFormReturn } from 'react-hook-form';
import type { OfferValues } from '../../rules/forms/offerForm';
import type { Offer } from '../../types/saved';

export type OfferForm = UseFormReturn<OfferValues, unknown, Omit<Offer, 'id'>>;
