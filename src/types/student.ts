import type { Profile } from './saved';

/** What the rules need to know about a student to place and price a university. */
export interface Student extends Pick<
  Profile,
  'nationality' | 'residence' | 'usTuition' | 'usState'
> {
  /** Academic strength from 0 to 100, or null without enough grades. */
  scale: number | null;
}
