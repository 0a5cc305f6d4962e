import { useAppSelector } from '../../hooks/store';
import type { Step, StepName } from '../../rules/path';
import { selectPathSteps } from '../../store/selectors/path';
import {
  Fill,
  IconTile,
  Meta,
  ProgressBar,
  Row,
  RowCard,
  Spread,
  type BadgeProps,
  type IconName,
} from '../ui';

const ICONS: Record<StepName, IconName> = {
  Profile: 'person',
  Explore: 'compass',
  Shortlist: 'bookmark',
  Apply: 'paper-plane',
  Offers: 'mail-open',
  Aid: 'ribbon',
  Decide: 'school',
};

const BADGES: Record<Step['state'], BadgeProps> = {
  notStarted: { label: 'Not started', tone: 'muted' },
  inProgress: { label: 'In progress', tone: 'info' },
  done: { label: 'Done', tone: 'good' },
};

export function PathProgress() {
  const steps = useAppSelector(selectPathSteps);
  const doneCount = steps.filter(({ state }) => state === 'done').length;
  return (
    <Spread>
      <Fill>
        <ProgressBar share={doneCount / steps.length} track="card" />
      </Fill>
      <Meta>{`${doneCount} of ${steps.length} done`}</Meta>
    </Spread>
  );
}

/** The seven steps. Without `onOpen` they are only for reading. */
export function PathSteps({ onOpen }: { onOpen?(name: StepName): void }) {
  return (
    <RowCard>
      {useAppSelector(selectPathSteps).map(({ name, state, line }) => (
        <Row
          key={name}
          leading={<IconTile name={ICONS[name]} />}
          title={name}
          meta={line}
          badge={BADGES[state]}
          onPress={onOpen && (() => onOpen(name))}
        />
      ))}
    </RowCard>
  );
}
