import * as z from 'zod';
import { GRADING_SYSTEM_IDS } from './grading';

// Everything the app stores. A released shape changes only with a new format version and a
// migration: see docs/saved-data.md.

export const FORMAT_VERSION = 1;

const id = z.string().min(1);
const countryCode = z.string().length(2);
const currencyCode = z.string().regex(/^[A-Z]{3}$/);
const amount = z.number().nonnegative();
const day = z.iso.date();
const instant = z.iso.datetime();

const profile = z.object({
  nationality: countryCode.nullable(),
  residence: countryCode.nullable(),
  usTuition: z.enum(['in', 'out']),
  usState: z.string().nullable(),
  gradingSystem: z.enum(GRADING_SYSTEM_IDS).nullable(),
  /** A system with one overall result has a single entry with no subject. */
  grades: z.array(z.object({ subject: z.string(), grade: z.string() })),
  gradeStatus: z.enum(['predicted', 'grade12Completed']),
  ielts: z.number().nullable(),
  toefl: z.number().nullable(),
  toeflBand: z.number().nullable(),
  yearlyBudget: z.object({ amount, currency: currencyCode }).nullable(),
  /** Null until the student picks one; the currency of where they live stands in. */
  displayCurrency: currencyCode.nullable(),
});

const shortlistItem = z.object({ universityId: id, addedAt: instant });

export const deadlineSchema = z.object({
  id,
  title: z.string(),
  universityId: id.nullable(),
  due: day,
  reminderDays: z.literal([1, 3, 7, 14]),
  status: z.enum(['planned', 'submitted', 'result']),
});

/** Amounts are for one year, except the two one-offs. Null is unknown, which is not 0. */
const offer = z.object({
  id,
  /** Null for a university outside the catalogue. */
  universityId: id.nullable(),
  universityName: z.string(),
  currency: currencyCode,
  years: z.int().min(1).max(6),
  tuition: amount.nullable(),
  fees: amount,
  housing: amount.nullable(),
  grant: amount,
  loan: amount,
  oneOffGrant: amount,
  oneOffCost: amount,
  documentId: id.nullable(),
});

export const documentSchema = z.object({
  id,
  name: z.string(),
  type: z.enum(['offer', 'transcript', 'other']),
  /** A name in the vault folder, not a path: iOS moves the app's folder on update. */
  fileName: z.string(),
  mime: z.string(),
  universityId: id.nullable(),
  addedAt: instant,
});

const awardMark = z.enum(['applied', 'skipped']);

/** The reply to `GET /rates`: how much of each currency one unit of the base buys. */
export const ratesSchema = z.object({
  base: currencyCode,
  date: day,
  rates: z
    .record(currencyCode, z.number().positive())
    .refine(rates => Object.keys(rates).length > 0),
});

const rateCache = ratesSchema.extend({ fetchedAt: instant });

export const savedDataSchema = z.object({
  profile,
  shortlist: z.array(shortlistItem),
  deadlines: z.array(deadlineSchema),
  offers: z.object({ items: z.array(offer), chosenId: id.nullable() }),
  documents: z.array(documentSchema),
  awardMarks: z.record(id, awardMark),
  rateCache: rateCache.nullable(),
  progress: z.object({ hasOpenedUniversity: z.boolean() }),
  settings: z.object({
    lockEnabled: z.boolean(),
    remindersEnabled: z.boolean(),
    disclaimerAcceptedAt: instant.nullable(),
  }),
});

export type SavedData = z.infer<typeof savedDataSchema>;
export type Profile = z.infer<typeof profile>;
export type SubjectGrade = Profile['grades'][number];
export type Budget = NonNullable<Profile['yearlyBudget']>;
export type ShortlistItem = z.infer<typeof shortlistItem>;
export type Deadline = z.infer<typeof deadlineSchema>;
export type Offer = z.infer<typeof offer>;
export type VaultDocument = z.infer<typeof documentSchema>;
export type AwardMark = z.infer<typeof awardMark>;
export type Rates = z.infer<typeof ratesSchema>;
export type RateCache = z.infer<typeof rateCache>;
