import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { searchUniversities } from '../../data/search';
import { useAppSelector } from '../../hooks/store';
import { placeOf } from '../../rules/countries';
import { isBlank } from '../../rules/forms/inputs';
import { hasAmounts } from '../../rules/forms/offerForm';
import { wordsOf } from '../../rules/search/words';
import { selectShortlist } from '../../store/selectors/listings';
import { selectOffers } from '../../store/selectors/offers';
import type { University } from '../../types/university';
import { Chip, Rail, Row, RowCard, TextField } from '../ui';
import type { OfferForm } from './offerFormType';

const MOST_SUGGESTIONS = 3;

const isSameName = (a: string, b: string) => wordsOf(a).join(' ') === wordsOf(b).join(' ');

/** A name typed by hand, which links to the catalogue when it is picked or typed in full. */
export function UniversityField({ form }: { form: OfferForm }) {
  const { control } = form;
  const shortlist = useAppSelector(selectShortlist);
  const offers = useAppSelector(selectOffers);
  const [isTyping, setIsTyping] = useState(false);
  const {
    field: { ref, value: name, onChange },
    fieldState,
  } = useController({ control, name: 'universityName' });
  const isLinked = useWatch({ control, name: 'universityId' }) !== null;

  function link(university: University | undefined) {
    form.setValue('universityId', university?.id ?? null, { shouldDirty: true });
    const values = form.getValues();
    if (university && (values.currency === null || !hasAmounts(values))) {
      form.setValue('currency', university.currency, { shouldValidate: true });
    }
  }

  function type(text: string) {
    onChange(text);
    setIsTyping(true);
    link(
      searchUniversities(text)
        .slice(0, 1)
        .find(university => isSameName(university.name, text)),
    );
  }

  function pick(university: University) {
    onChange(university.name);
    link(university);
    Keyboard.dismiss();
  }

  const awaited = shortlist.filter(
    ({ university }) => !offers.some(offer => offer.universityId === university.id),
  );
  const matches =
    isTyping && !isLinked && !isBlank(name)
      ? searchUniversities(name).slice(0, MOST_SUGGESTIONS)
      : [];

  return (
    <>
      <TextField
        ref={ref}
        label="University"
        placeholder="Type any university"
        autoCapitalize="words"
        autoCorrect={false}
        value={name}
        onChangeText={type}
        error={fieldState.error?.message}
      />
      {isBlank(name) && awaited.length > 0 && (
        <Rail>
          {awaited.map(({ university }) => (
            <Chip
              key={university.id}
              icon="bookmark"
              label={university.shortName}
              onPress={() => pick(university)}
            />
          ))}
        </Rail>
      )}
      {matches.length > 0 && (
        <RowCard>
          {matches.map(university => (
            <Row
              key={university.id}
              title={university.name}
              meta={placeOf(university)}
              trailingIcon="add"
              onPress={() => pick(university)}
            />
          ))}
        </RowCard>
      )}
    </>
  );
}
