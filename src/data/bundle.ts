import type { Award } from '../types/award';
import type {
  Major,
  PublishedDeadline,
  University,
  UniversityDetail,
  UnlistedUniversity,
  VisaFact,
} from '../types/university';

/** The JSON files that `npm run catalogue` writes. */
export interface Bundle {
  /** The better known come first. */
  universities: University[];
  details: (UniversityDetail & { id: string })[];
  awards: Award[];
  majors: Major[];
  unlisted: UnlistedUniversity[];
  deadlines: PublishedDeadline[];
  visaFacts: VisaFact[];
  publishers: { name: string }[];
}

/** Each file is loaded the first time it is asked for, and kept. */
export const load: { [File in keyof Bundle]: () => Bundle[File] } = {
  universities: () => require('./generated/universities.json'),
  details: () => require('./generated/details.json'),
  awards: () => require('./generated/awards.json'),
  majors: () => require('./generated/majors.json'),
  unlisted: () => require('./generated/unlisted.json'),
  deadlines: () => require('./generated/deadlines.json'),
  publishers: () => require('./generated/publishers.json'),
  visaFacts: () => require('./generated/visaFacts.json'),
};
