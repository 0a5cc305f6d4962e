import { countries, getEmojiFlag, type ICountry } from 'countries-list';
import type { Destination } from '../types/university';

const COUNTRIES: Partial<Record<string, ICountry>> = countries;

export const COUNTRY_CODES = Object.keys(COUNTRIES);

export const countryName = (code: string): string => COUNTRIES[code]?.name ?? code;

/** Other names people know it by, such as "UK". */
export const countryAliases = (code: string): string[] => COUNTRIES[code]?.alias ?? [];

/** The name as it reads after "of" or "in": "India", but "the Netherlands". */
export function countryInSentence(code: string): string {
  const name = countryName(code);
  return /^(United|Netherlands|Philippines)|(Islands|Republic)$/.test(name) ? `the ${name}` : name;
}

/** "Tokyo, Japan", but just "Singapore". */
export function placeOf({ city, country }: { city: string; country: string }): string {
  const name = countryName(country);
  return city === name ? name : `${city}, ${name}`;
}

export const flagOf = (code: Destination): string => getEmojiFlag(code);

/** A country's main currency. Antarctica has none. */
export const currencyOf = (code: string): string | null => COUNTRIES[code]?.currency[0] ?? null;
