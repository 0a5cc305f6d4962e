import type { Figure, MoneyFigure, RankFigure } from '../types/figure';
import { formatCount, formatDigits, formatExactMoney } from './money';

export const NOT_PUBLISHED = 'Not published';

const PERIODS = { year: 'a year', month: 'a month', once: 'once' };

/** "39.5%", or "12%" when there is no tenth. */
export const formatShare = (share: number): string => `${Math.round(share * 1000) / 10}%`;

const NUMBER_FORMATS = {
  share: formatShare,
  count: formatCount,
  score: String,
  band: (band: number) => band.toFixed(1),
};

type MoneyRange = Pick<MoneyFigure, 'value' | 'max' | 'currency' | 'isCeiling'>;

export function formatMoneyRange({ value, max, currency, isCeiling }: MoneyRange): string {
  const low = formatExactMoney(value, currency);
  if (isCeiling) return `Up to ${low}`;
  return max === null ? low : `${low}–${formatDigits(max, currency)}`;
}

function formatRank({ value, max, isTied, isOpenEnded }: RankFigure): string {
  if (isOpenEnded) return `${value}+`;
  if (max !== null) return `${value}–${max}`;
  return isTied ? `=${value}` : `${value}`;
}

/** A figure as published. A range keeps both ends, 0 is a figure, and null is "Not published". */
export function formatFigure(figure: Figure | null): string {
  if (!figure) return NOT_PUBLISHED;
  if (figure.unit === 'money') return formatMoneyRange(figure);
  if (figure.unit === 'rank') return formatRank(figure);
  const format = NUMBER_FORMATS[figure.unit];
  return figure.max === null
    ? format(figure.value)
    : `${format(figure.value)}–${format(figure.max)}`;
}

/** "a year", "a month" or "once" for money; null for anything else. */
export const periodOf = (figure: Figure | null): string | null =>
  figure?.unit === 'money' ? PERIODS[figure.period] : null;

/** Whether a figure covers sampled courses only. */
export const isExample = (figure: Figure | null): boolean =>
  figure?.scope.startsWith('Example') ?? false;

/** A figure in full, for a screen reader or a sentence: "£18,400 a year (example courses)". */
export function describeFigure(figure: Figure | null): string {
  return [formatFigure(figure), periodOf(figure), isExample(figure) && '(example courses)']
    .filter(Boolean)
    .join(' ');
}

export const creditOf = ({
  publisher,
  year,
}: {
  publisher: string;
  year: string | null;
}): string => (year ? `${publisher}, ${year}` : publisher);
