import { useWatch } from 'react-hook-form';
import { useAppSelector } from '../../hooks/store';
import type { RequiredPart } from '../../rules/offers/netCost';
import { selectListings } from '../../store/selectors/listings';
import { selectStudent } from '../../store/selectors/student';
import { FormAmount } from '../form/fields';
import { Section } from '../ui';
import { fieldOf, livingCostOf, tuitionOf } from '../university/namedFigures';
import type { OfferForm } from './offerFormType';
import { PublishedHint } from './PublishedHint';

export function AmountFields({
  form: { control },
  focus,
}: {
  form: OfferForm;
  focus?: RequiredPart;
}) {
  const student = useAppSelector(selectStudent);
  const listings = useAppSelector(selectListings);
  const [currency, universityId] = useWatch({ control, name: ['currency', 'universityId'] });
  const listing = universityId === null ? undefined : listings.get(universityId);
  const shared = { control, currency };

  return (
    <>
      <Section
        title="Costs for one year"
        note="Leave tuition or housing blank if you do not know it yet. Type 0 if it is free.">
        <FormAmount {...shared} name="tuition" label="Tuition" autoFocus={focus === 'tuition'} />
        {listing && <PublishedHint {...tuitionOf(listing, student)} />}
        <FormAmount {...shared} name="fees" label="Fees" hint="Only those on top of tuition." />
        {listing && <PublishedHint {...fieldOf(listing.university, 'compulsoryFees')} />}
        <FormAmount
          {...shared}
          name="housing"
          label="Housing"
          hint="With food."
          autoFocus={focus === 'housing'}
        />
        {listing && <PublishedHint {...livingCostOf(listing.university)} />}
      </Section>

      <Section title="Aid for one year">
        <FormAmount
          {...shared}
          name="grant"
          label="Grant"
          hint="Grants and scholarships, not loans or work-study."
        />
        <FormAmount
          {...shared}
          name="loan"
          label="Loan"
          hint="You repay this, so it never lowers the net cost."
        />
      </Section>

      <Section title="Counted once">
        <FormAmount
          {...shared}
          name="oneOffGrant"
          label="One-off grant"
          hint="Such as an award for the first year only."
        />
        <FormAmount
          {...shared}
          name="oneOffCost"
          label="One-off cost"
          hint="Such as an admission fee."
        />
        {listing && <PublishedHint {...fieldOf(listing.university, 'admissionFee')} />}
      </Section>
    </>
  );
}
