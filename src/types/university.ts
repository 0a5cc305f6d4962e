import type { Day } from './day';
import type { MoneyFigure, NumberFigure, RankFigure, Source } from './figure';

export const DESTINATIONS = [
  'US',
  'GB',
  'JP',
  'AU',
  'CA',
  'DE',
  'FR',
  'NL',
  'IE',
  'CH',
  'HK',
  'NZ',
  'SG',
] as const;
export type Destination = (typeof DESTINATIONS)[number];

export const SUBJECTS = [
  'Architecture',
  'Arts and Design',
  'Business',
  'Computing',
  'Economics',
  'Education',
  'Engineering',
  'Health',
  'Humanities',
  'Law',
  'Life Sciences',
  'Mathematics',
  'Media',
  'Physical Sciences',
  'Psychology',
  'Social Sciences',
] as const;
export type Subject = (typeof SUBJECTS)[number];

export type TuitionRate =
  'tuitionHome' | 'tuitionEu' | 'tuitionIntl' | 'tuitionInState' | 'tuitionOutState';

export type ListFigures = Record<TuitionRate, MoneyFigure | null> &
  Record<'acceptanceRate' | 'acceptanceRateIntl', NumberFigure | null>;

export type DetailFigures = Record<
  | 'tuitionLocal'
  | 'tuitionLaterYears'
  | 'compulsoryFees'
  | 'admissionFee'
  | 'livingCost'
  | 'livingCostMonthly'
  | 'medianEarnings',
  MoneyFigure | null
> &
  Record<
    | 'gradRate'
    | 'ieltsMin'
    | 'toeflMin'
    | 'toeflBandMin'
    | 'satRange'
    | 'undergraduates'
    | 'students'
    | 'internationalShare',
    NumberFigure | null
  >;

export type FigureField = keyof ListFigures | keyof DetailFigures;

/** What lists need. All of these are in memory from launch. */
export interface University extends ListFigures {
  /** Its web domain. */
  id: string;
  name: string;
  shortName: string;
  /** Its place in A to Z order. Worked out ahead, because collating names is slow on a phone. */
  alphabeticalPlace: number;
  aliases: string[];
  country: Destination;
  city: string;
  /** In the US, the state whose residents pay In-State tuition. */
  region: string | null;
  currency: string;
  website: string;
  qsRank: RankFigure | null;
  /** Null when no source says what it teaches. */
  subjects: Subject[] | null;
  /** In Japan, how many bachelor's programmes it teaches in English. Null elsewhere. */
  englishProgrammeCount: number | null;
}

export interface Ranking {
  body: string;
  rank: RankFigure;
}

export interface SubjectRanking {
  name: string;
  rank: RankFigure;
}

/** A Nobel laureate affiliated with the university when the prize was given. */
export interface Laureate extends Source {
  name: string;
  honour: string;
  died: string | null;
}

export interface Fact extends Source {
  text: string;
}

/** An English-taught bachelor's programme in Japan. */
export interface Programme {
  name: string;
  school: string | null;
  degree: string | null;
  hasJapaneseClasses: boolean;
  intakeMonths: number[];
  years: number | null;
  tuition: MoneyFigure | null;
  admissionFee: MoneyFigure | null;
  ieltsMin: NumberFigure | null;
  toeflMin: NumberFigure | null;
  applicants: NumberFigure | null;
  admitted: NumberFigure | null;
  note: string | null;
  publisher: string;
  /** A programme with no figures may have no year. */
  year: string | null;
  url: string;
}

/** What only a detail screen needs. Loaded on first use. */
export interface UniversityDetail extends DetailFigures {
  /** A government's living figure for the area. It is not the university's and enters no total. */
  governmentLivingCost: MoneyFigure | null;
  rankings: Ranking[];
  subjectRankings: SubjectRanking[];
  laureates: Laureate[];
  majorIds: string[];
  /** What the list of subjects and majors covers, and who published it. */
  teaching: Fact | null;
  programmes: Programme[];
  essayFacts: Fact[];
}

export interface Major {
  id: string;
  name: string;
  subject: Subject;
  careers: { name: string; usMedianPay: MoneyFigure }[];
}

export const VISA_TOPICS = [
  'visa',
  'exempt',
  'fee',
  'funds',
  'work',
  'afterStudy',
  'note',
] as const;

export interface VisaFact extends Fact {
  country: Destination;
  topic: (typeof VISA_TOPICS)[number];
  checkedOn: Day;
}

export interface PublishedDeadline extends Source {
  /** A university's id, or a country whose universities all share the date. */
  appliesTo: string;
  title: string;
  due: Day;
  note: string | null;
}

/** A well-known Japanese university with no bachelor's programme taught wholly in English. */
export interface UnlistedUniversity {
  name: string;
  reason: string;
  url: string;
}
