import type { AwardStatus } from '../../rules/awards/match';
import type { AwardMark } from '../../types/saved';
import type { BadgeProps } from '../ui';

export const AWARD_BADGES: Record<AwardStatus | AwardMark, BadgeProps> = {
  matched: { label: 'Matched', tone: 'good' },
  needsNationality: { label: 'Add nationality', tone: 'caution' },
  needsGrades: { label: 'Add grades', tone: 'caution' },
  notMatched: { label: 'Not matched', tone: 'muted' },
  closed: { label: 'Closed this year', tone: 'muted' },
  applied: { label: 'Applied', tone: 'info' },
  skipped: { label: 'Skipped', tone: 'muted' },
};
