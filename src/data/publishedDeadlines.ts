import { byDueDay } from '../rules/deadlines/order';
import type { Day } from '../types/day';
import type { Deadline } from '../types/saved';
import type { PublishedDeadline, University } from '../types/university';
import { load } from './bundle';

export interface SuggestedDeadline extends PublishedDeadline {
  university: University;
}

/** A university's own dates and its country's. Its own wins where the titles are the same. */
export function publishedDeadlinesOf({ id, country }: University): PublishedDeadline[] {
  const own = load.deadlines().filter(({ appliesTo }) => appliesTo === id);
  const national = load
    .deadlines()
    .filter(
      ({ appliesTo, title }) =>
        appliesTo === country && !own.some(deadline => deadline.title === title),
    );
  return [...own, ...national].sort(byDueDay);
}

/** The universities' published dates that are still to come and not yet saved, soonest first. */
export function suggestDeadlines(
  universities: University[],
  saved: Deadline[],
  today: Day,
): SuggestedDeadline[] {
  const isSaved = ({ university, title }: SuggestedDeadline) =>
    saved.some(deadline => deadline.universityId === university.id && deadline.title === title);
  return universities
    .flatMap(university =>
      publishedDeadlinesOf(university).map(deadline => ({ ...deadline, university })),
    )
    .filter(suggestion => suggestion.due >= today && !isSaved(suggestion))
    .sort(byDueDay);
}
