import { findUniversity } from '../../src/data/universities';

// Small valid records. A test overrides only the fields it is about.

const SOURCE = {
  publisher: 'A Publisher',
  year: '2026',
  url: 'https://example.org/',
  basis: 'page',
};

export const figure = (value, overrides = {}) => ({
  value,
  max: null,
  unit: 'share',
  scope: 'All students',
  title: 'Facts',
  ...SOURCE,
  ...overrides,
});

export const money = (value, overrides = {}) =>
  figure(value, { unit: 'money', currency: 'USD', period: 'year', ...overrides });

export const university = (overrides = {}) => ({
  ...findUniversity('clarku.edu'),
  tuitionHome: null,
  tuitionEu: null,
  tuitionIntl: null,
  tuitionInState: null,
  tuitionOutState: null,
  acceptanceRate: null,
  acceptanceRateIntl: null,
  qsRank: null,
  ...overrides,
});

export const student = (overrides = {}) => ({
  nationality: 'IN',
  residence: null,
  usTuition: 'out',
  usState: null,
  scale: null,
  ...overrides,
});

export const offer = (overrides = {}) => ({
  id: overrides.universityName ?? 'offer',
  universityId: null,
  universityName: 'North College',
  currency: 'USD',
  years: 4,
  tuition: 0,
  fees: 0,
  housing: 0,
  grant: 0,
  loan: 0,
  oneOffGrant: 0,
  oneOffCost: 0,
  documentId: null,
  ...overrides,
});

export const deadline = (overrides = {}) => ({
  id: overrides.title ?? 'deadline',
  title: 'Application',
  universityId: null,
  due: '2027-01-17',
  reminderDays: 7,
  status: 'planned',
  ...overrides,
});

export const vaultDocument = (overrides = {}) => ({
  id: overrides.name ?? 'document',
  name: 'Offer letter',
  type: 'offer',
  fileName: 'letter.pdf',
  mime: 'application/pdf',
  universityId: null,
  addedAt: '2027-01-02T12:00:00.000Z',
  ...overrides,
});

export const shortlistOf = (...ids) =>
  ids.map(universityId => ({ universityId, addedAt: '2027-01-02T12:00:00.000Z' }));

export const overall = (gradingSystem, grade) => ({
  gradingSystem,
  grades: [{ subject: '', grade }],
});

/** 1 GBP is 1.25 USD, 1 CAD is 0.80 USD. */
export const RATES = {
  base: 'USD',
  date: '2027-01-06',
  rates: { USD: 1, GBP: 0.8, CAD: 1.25, EUR: 0.9, JPY: 150, INR: 80, SGD: 1.25 },
};
