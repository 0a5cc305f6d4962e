import { formatDay } from '../../rules/days';
import type { PublishedDeadline } from '../../types/university';
import { dotted } from '../../utils/words';
import { FactRow } from '../figures/FactRow';

export function PublishedDeadlineRow({
  deadline,
  owner,
}: {
  deadline: PublishedDeadline;
  owner?: string;
}) {
  return (
    <FactRow
      title={dotted(owner, deadline.title)}
      fact={{ ...deadline, text: dotted(formatDay(deadline.due), deadline.note) }}
    />
  );
}
