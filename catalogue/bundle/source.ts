import type { Source } from '../../src/types/figure';

/** The part of a row's provenance that ships. `read_from` stays in the tables. */
export const sourceOf = ({ publisher, year, url, basis }: Source): Source => ({
  publisher,
  year,
  url,
  basis,
});
