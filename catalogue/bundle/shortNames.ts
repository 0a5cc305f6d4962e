import { CURRENCY_CODES } from '../../src/rules/currencies';
import type { Row } from '../readTables';

const LONGEST = 18;

function candidatesOf({ name, aliases }: Row<'universities'>): string[] {
  const bare = name.replace(/^(The )?University (of|at) (the )?| (University|College)$/, '');
  // An alias such as "EUR" would read as a currency beside an amount.
  return [bare, ...aliases.filter(alias => !CURRENCY_CODES.includes(alias))].filter(
    text => text.length <= LONGEST && /^[\p{Script=Latin}\d &'’.-]+$/u.test(text),
  );
}

/**
 * Gives names for tight spaces: "Purdue" for Purdue University, or an alias such as "MIT". One that
 * two universities could claim ("Boston", "Miami") is never used.
 */
export function shortNamer(
  all: Row<'universities'>[],
): (university: Row<'universities'>) => string {
  const claims = all.flatMap(university => [...new Set(candidatesOf(university))]);
  const isFree = (text: string) => claims.indexOf(text) === claims.lastIndexOf(text);

  return university => {
    const free = candidatesOf(university).filter(isFree);
    const partOfName = free.find(text => ` ${university.name} `.includes(` ${text} `));
    if (partOfName) return partOfName;
    const mainAlias = free.find(text => text === university.aliases[0]);
    return university.name.length <= LONGEST ? university.name : (mainAlias ?? university.name);
  };
}
