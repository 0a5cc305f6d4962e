import type { Student } from '../types/student';
import type { University } from '../types/university';
import { standingAt, type Standing } from './standing';
import { tuitionFor, type Tuition } from './tuition';

/** A university as one student sees it. Derived on every read and never stored. */
export interface Listing extends Standing {
  university: University;
  tuition: Tuition;
}

export function listingFor(university: University, student: Student): Listing {
  const { pool, caution } = standingAt(university, student);
  return { university, pool, caution, tuition: tuitionFor(university, student) };
}
