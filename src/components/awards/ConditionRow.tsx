import type { Condition } from '../../rules/awards/conditions';
import { Row, type BadgeProps } from '../ui';

const BADGES: Record<Condition['state'], BadgeProps> = {
  met: { label: 'Met', tone: 'good' },
  failed: { label: 'Not met', tone: 'accent' },
  needed: { label: 'To check', tone: 'caution' },
  toCheck: { label: 'To check', tone: 'caution' },
};

export function ConditionRow({ title, condition }: { title: string; condition: Condition }) {
  return <Row title={title} meta={condition.text} badge={BADGES[condition.state]} />;
}
