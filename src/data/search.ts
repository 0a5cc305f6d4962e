import { searchByName } from '../rules/search/searchByName';
import type { University, UnlistedUniversity } from '../types/university';
import { once } from '../utils/once';
import { load } from './bundle';
import { UNIVERSITIES } from './universities';

/** Builds the index. Call it ahead of the first keystroke to keep that one quick too. */
export const prepareSearch = once(() =>
  searchByName(UNIVERSITIES, ({ name, aliases }) => [name, ...aliases]),
);

/** Best match first. A blank query finds every university. */
export const searchUniversities = (query: string): University[] => prepareSearch()(query);

const unlistedSearch = once(() => searchByName(load.unlisted(), ({ name }) => [name]));

/** With more results than this, the student is not looking for one university in particular. */
const MOST_RESULTS_OF_A_NAME = 2;

/** The well-known Japanese universities that a query seems to want but the catalogue leaves out. */
export function searchUnlisted(query: string): UnlistedUniversity[] {
  return searchUniversities(query).length > MOST_RESULTS_OF_A_NAME ? [] : unlistedSearch()(query);
}
