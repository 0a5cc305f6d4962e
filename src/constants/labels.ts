import type { Placement } from '../rules/pools';
import type { Deadline, Profile, VaultDocument } from '../types/saved';
import type { FigureField, VisaFact } from '../types/university';
import type { Tone } from './theme';

export const POOL_TONES: Record<Placement, Tone> = {
  longShot: 'remote',
  reach: 'caution',
  match: 'info',
  safety: 'good',
  needsGrades: 'muted',
  unavailable: 'muted',
};

export const FIELD_LABELS: Record<FigureField, string> = {
  tuitionHome: 'Home tuition',
  tuitionEu: 'EU tuition',
  tuitionIntl: 'International tuition',
  tuitionInState: 'In-State tuition',
  tuitionOutState: 'Out-of-State tuition',
  tuitionLocal: 'Local residents’ tuition',
  tuitionLaterYears: 'Tuition in later years',
  compulsoryFees: 'Compulsory fees',
  admissionFee: 'Admission fee',
  livingCost: 'Living cost',
  livingCostMonthly: 'Living cost',
  medianEarnings: 'Median earnings',
  acceptanceRate: 'Acceptance rate',
  acceptanceRateIntl: 'Acceptance rate from abroad',
  gradRate: 'Graduation rate',
  ieltsMin: 'IELTS minimum',
  toeflMin: 'TOEFL minimum',
  toeflBandMin: 'TOEFL minimum, 1–6 scale',
  satRange: 'SAT, middle half',
  undergraduates: 'Undergraduates',
  students: 'Students',
  internationalShare: 'International students',
};

export const VISA_TOPIC_LABELS: Record<VisaFact['topic'], string> = {
  visa: 'The visa',
  exempt: 'Who does not need it',
  fee: 'What it costs',
  funds: 'Money to show',
  work: 'Working while you study',
  afterStudy: 'After you graduate',
  note: 'Good to know',
};

export const GRADE_STATUS_LABELS: Record<Profile['gradeStatus'], string> = {
  predicted: 'Predicted',
  grade12Completed: 'Grade 12 (Completed)',
};

export const US_TUITION_LABELS: Record<Profile['usTuition'], string> = {
  out: 'Out-of-State',
  in: 'In-State',
};

export const JAPAN_COVERAGE = 'In Japan we list only bachelor’s degrees taught in English.';
export const FEE_STATUS_NOTE = 'The university decides your fee status.';

export const DEADLINE_STATUS_LABELS: Record<Deadline['status'], string> = {
  planned: 'Planned',
  submitted: 'Submitted',
  result: 'Result',
};

export const DOCUMENT_TYPE_LABELS: Record<VaultDocument['type'], string> = {
  offer: 'Offer',
  transcript: 'Transcript',
  other: 'Other',
};
