import { useWatch } from 'react-hook-form';
import { useScan } from '../../hooks/screens/useScan';
import { Button, Card, Heading, Meta, Notice, Pair } from '../ui';
import { FileProblemNotice } from '../vault/FileProblemNotice';
import type { OfferForm } from './offerFormType';
import { SuggestionCard } from './SuggestionCard';

const AS_IF_TYPED = { shouldDirty: true, shouldValidate: true };

/** Scanning, inside the offer form. It only fills fields; Save offer is what saves them. */
export function ScanPanel({ form }: { form: OfferForm }) {
  const { scan, problem, start, advance, keep, finish } = useScan();
  const formCurrency = useWatch({ control: form.control, name: 'currency' });
  const problemNotice = problem && <FileProblemNotice problem={problem} />;

  if (scan.stage === 'reading')
    return (
      <Notice tone="info" icon="scan">
        Reading the letter on this phone…
      </Notice>
    );
  if (scan.stage === 'idle') {
    return (
      <>
        <Pair>
          <Button kind="secondary" icon="scan" label="Scan" onPress={() => start('camera')} />
          <Button
            kind="secondary"
            icon="image-outline"
            label="Use a photo"
            onPress={() => start('photos')}
          />
        </Pair>
        {problemNotice}
      </>
    );
  }

  const { suggestions, answeredCount } = scan;
  const suggestion = suggestions[answeredCount];
  const currency = scan.currency ?? formCurrency;
  if (suggestion) {
    return (
      <SuggestionCard
        key={suggestion.field}
        suggestion={suggestion}
        place={`${answeredCount + 1} of ${suggestions.length}`}
        currency={currency}
        warning={
          formCurrency && currency !== formCurrency
            ? `The letter is in ${currency}. Using this changes the whole offer from ${formCurrency}.`
            : null
        }
        onSkip={() => advance(scan)}
        onUse={text => {
          form.setValue(suggestion.field, text, AS_IF_TYPED);
          if (currency) form.setValue('currency', currency, AS_IF_TYPED);
          advance(scan);
        }}
      />
    );
  }

  const keepAndAttach = async () => {
    const { universityId, universityName } = form.getValues();
    const documentId = await keep(scan, {
      name: `${universityName.trim() || 'Offer'} letter`,
      universityId,
    });
    if (documentId) form.setValue('documentId', documentId, AS_IF_TYPED);
  };

  return (
    <Card>
      <Heading aria-live="polite">
        {suggestions.length === 0 ? 'No amounts found' : 'That is all we found'}
      </Heading>
      <Meta>Type in anything that is missing. Keep the picture in your Document Vault?</Meta>
      {problemNotice}
      <Pair>
        <Button kind="quiet" label="Delete picture" onPress={finish} />
        <Button kind="secondary" label="Keep it" onPress={keepAndAttach} />
      </Pair>
    </Card>
  );
}
