import { addDays } from 'date-fns/addDays';
import { dayOf } from '../src/rules/days';
import { EMPTY_PROFILE } from '../src/store/slices/profile';
import type { Deadline, Offer, SavedData } from '../src/types/saved';

// A made-up student. The offers and deadlines are invented.

const now = new Date().toISOString();

const NOTHING_ELSE = { fees: 0, loan: 0, oneOffGrant: 0, oneOffCost: 0, documentId: null };

const offer = (
  universityId: string,
  universityName: string,
  terms: Pick<Offer, 'currency' | 'years' | 'tuition' | 'housing' | 'grant'> & Partial<Offer>,
): Offer => ({
  id: universityId,
  universityId,
  universityName,
  ...NOTHING_ELSE,
  ...terms,
});

const deadline = (
  title: string,
  universityId: string | null,
  inDays: number,
  status: Deadline['status'],
): Deadline => ({
  id: title,
  title,
  universityId,
  due: dayOf(addDays(new Date(), inDays)),
  reminderDays: 3,
  status,
});

export const SAMPLE_STUDENT: SavedData = {
  profile: {
    ...EMPTY_PROFILE,
    nationality: 'IN',
    residence: 'IN',
    gradingSystem: 'ib',
    grades: [{ subject: '', grade: '38' }],
    ielts: 7,
    yearlyBudget: { amount: 50000, currency: 'USD' },
    displayCurrency: 'USD',
  },
  shortlist: [
    'mit.edu',
    'imperial.ac.uk',
    'waseda.jp',
    'gatech.edu',
    'utoronto.ca',
    'ntu.edu.sg',
  ].map(universityId => ({ universityId, addedAt: now })),
  deadlines: [
    deadline('Early Action', 'gatech.edu', -60, 'result'),
    deadline('Regular Action', 'mit.edu', -3, 'submitted'),
    deadline('UCAS application', 'imperial.ac.uk', 6, 'planned'),
    deadline('Send transcripts', 'waseda.jp', 24, 'planned'),
    deadline('Renew passport', null, 70, 'planned'),
  ],
  offers: {
    items: [
      offer('imperial.ac.uk', 'Imperial College London', {
        currency: 'GBP',
        years: 3,
        tuition: 32000,
        housing: 12500,
        grant: 5000,
      }),
      offer('purdue.edu', 'Purdue University', {
        currency: 'USD',
        years: 4,
        tuition: 31000,
        fees: 2500,
        housing: 16500,
        grant: 4000,
        loan: 5500,
      }),
      offer('utoronto.ca', 'University of Toronto', {
        currency: 'CAD',
        years: 4,
        tuition: 66110,
        housing: null,
        grant: 10000,
      }),
    ],
    chosenId: null,
  },
  documents: [],
  awardMarks: {},
  rateCache: null,
  progress: { hasOpenedUniversity: true },
  settings: { lockEnabled: false, remindersEnabled: true, disclaimerAcceptedAt: now },
};
