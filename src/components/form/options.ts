import { createSelector } from '@reduxjs/toolkit';
import { UNIVERSITIES } from '../../data/universities';
import { COUNTRY_CODES, countryAliases, countryName } from '../../rules/countries';
import { CURRENCY_CODES, CURRENCY_SYMBOLS, currencyName } from '../../rules/currencies';
import { wordsOf } from '../../rules/search/words';
import { selectOwnUniversities } from '../../store/selectors/listings';
import { once } from '../../utils/once';
import type { Option } from '../ui';

export const countryOptions = once((): Option<string>[] =>
  COUNTRY_CODES.map(code => ({ code, sortKey: wordsOf(countryName(code)).join(' ') }))
    .sort((a, b) => (a.sortKey < b.sortKey ? -1 : 1))
    .map(({ code }) => ({ value: code, label: countryName(code), keywords: countryAliases(code) })),
);

/** The currencies most offers are in come first. */
export const currencyOptions = once((): Option<string>[] =>
  [...new Set([...Object.keys(CURRENCY_SYMBOLS), ...CURRENCY_CODES])].map(code => ({
    value: code,
    label: `${code} · ${currencyName(code)}`,
  })),
);

/** "None", then the student's own universities, then all the others. */
export const selectUniversityOptions = createSelector(
  [selectOwnUniversities],
  (own): Option<string | null>[] => [
    { value: null, label: 'None' },
    ...[...new Set([...own, ...UNIVERSITIES])].map(({ id, name, aliases }) => ({
      value: id,
      label: name,
      keywords: aliases,
    })),
  ],
);
