import type { Tables } from '../readTables';

/** Every publisher that a table cites and that is not itself a listed university, A to Z. */
export function bundlePublishers(tables: Tables): { name: string }[] {
  const rows = Object.values(tables).flat();
  const names = new Set([
    ...rows.flatMap(row => ('publisher' in row ? row.publisher : [])),
    ...tables.scholarships.map(row => row.provider),
  ]);
  const isUniversity = (name: string) =>
    tables.universities.some(
      university => name.replace(/^The /, '') === university.name.replace(/^The /, ''),
    );
  return [...names]
    .filter(name => !isUniversity(name))
    .sort(new Intl.Collator('en').compare)
    .map(name => ({ name }));
}
