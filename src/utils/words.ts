/** "1 offer", "3 offers", "2 universities". */
export const countOf = (count: number, one: string, many = `${one}s`): string =>
  `${count} ${count === 1 ? one : many}`;

export const universityCount = (count: number): string =>
  countOf(count, 'university', 'universities');

/** "a", "a and b", "a, b and c". */
export function listOf(items: string[], conjunction: 'and' | 'or' = 'and'): string {
  if (items.length < 2) return items.join('');
  return `${items.slice(0, -1).join(', ')} ${conjunction} ${items.at(-1)}`;
}

export const capitalise = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);

type Part = string | false | null | undefined;

/** Joins the parts of a meta line, leaving out the absent ones. */
export const dotted = (...parts: Part[]): string => parts.filter(Boolean).join(' · ');

/** Joins what a screen reader says for a row, leaving out the absent parts. */
export const spoken = (...parts: Part[]): string => parts.filter(Boolean).join(', ');
