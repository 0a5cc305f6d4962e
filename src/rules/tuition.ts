import type { MoneyFigure } from '../types/figure';
import type { Student } from '../types/student';
import type { Destination, TuitionRate, University } from '../types/university';
import { countryInSentence } from './countries';

const EU = 'AT BE BG HR CY CZ DK EE FI FR DE GR HU IE IT LV LT LU MT NL PL PT RO SK SI ES SE';
const EU_AND_EEA = [...EU.split(' '), 'IS', 'LI', 'NO'];

const PAYS_EU_RATE: Partial<Record<Destination, string[]>> = {
  DE: EU_AND_EEA,
  FR: [...EU_AND_EEA, 'CH'],
  NL: [...EU_AND_EEA, 'CH'],
  IE: [...EU_AND_EEA, 'CH', 'GB'],
};

export interface Tuition {
  rate: TuitionRate;
  figure: MoneyFigure | null;
  /** Another rate worth seeing, shown under its own name. It enters no total. */
  beside: { rate: TuitionRate; figure: MoneyFigure } | null;
}

function rateFor({ country, region }: University, student: Student): TuitionRate {
  const { nationality, usTuition, usState } = student;
  if (nationality === null) return 'tuitionIntl';
  if (country === 'US' && nationality === 'US') {
    return usTuition === 'in' && usState === region ? 'tuitionInState' : 'tuitionOutState';
  }
  if (nationality === country || (country === 'GB' && nationality === 'IE')) return 'tuitionHome';
  return PAYS_EU_RATE[country]?.includes(nationality) ? 'tuitionEu' : 'tuitionIntl';
}

/**
 * The UK and Ireland set fees by residence, so their own nationals abroad may pay as foreigners.
 */
function mayLoseHomeRate({ country }: University, { nationality, residence }: Student): boolean {
  const livesAbroad = residence !== null && residence !== country;
  return (country === 'GB' || country === 'IE') && nationality === country && livesAbroad;
}

function rateBeside(
  university: University,
  student: Student,
  rate: TuitionRate,
): TuitionRate | null {
  if (mayLoseHomeRate(university, student)) return 'tuitionIntl';
  return rate === 'tuitionIntl' && !university.tuitionIntl ? 'tuitionOutState' : null;
}

export function tuitionFor(university: University, student: Student): Tuition {
  const rate = rateFor(university, student);
  const otherRate = rateBeside(university, student, rate);
  const otherFigure = otherRate && university[otherRate];
  return {
    rate,
    figure: university[rate],
    beside: otherRate && otherFigure ? { rate: otherRate, figure: otherFigure } : null,
  };
}

/** Why the student sees the rate they do. */
export function explainTuition(university: University, student: Student): string {
  if (student.nationality === null) return 'You have not added your nationality yet.';
  const national = `You are a national of ${countryInSentence(student.nationality)}`;

  switch (rateFor(university, student)) {
    case 'tuitionInState':
      return `You chose In-State for ${student.usState}, where this university is.`;
    case 'tuitionOutState':
      return student.usTuition === 'in'
        ? `Your In-State rate applies in ${student.usState} only.`
        : `${national} and your profile says Out-of-State.`;
    case 'tuitionEu':
      return `${national}, whose students pay the EU rate here.`;
    case 'tuitionHome':
      return mayLoseHomeRate(university, student)
        ? `${national}, but you live abroad, so you may be charged the international rate.`
        : `${national}, whose students pay the home rate here.`;
    case 'tuitionIntl':
      return `${national}.`;
  }
}
