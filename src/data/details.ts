import {
  VISA_TOPICS,
  type Destination,
  type Major,
  type University,
  type UniversityDetail,
  type VisaFact,
} from '../types/university';
import { once } from '../utils/once';
import { load } from './bundle';

const detailsById = once(() => new Map(load.details().map(detail => [detail.id, detail])));

export function detailOf(university: University): UniversityDetail {
  const detail = detailsById().get(university.id);
  if (!detail) throw new Error('The catalogue lists a university without its detail');
  return detail;
}

export const majorsOf = ({ majorIds }: UniversityDetail): Major[] =>
  load.majors().filter(({ id }) => majorIds.includes(id));

export function visaNoteFor(country: Destination): VisaFact[] {
  return load
    .visaFacts()
    .filter(fact => fact.country === country)
    .sort((a, b) => VISA_TOPICS.indexOf(a.topic) - VISA_TOPICS.indexOf(b.topic));
}
