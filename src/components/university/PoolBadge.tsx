import { POOL_TONES } from '../../constants/labels';
import { PLACEMENT_NAMES } from '../../rules/pools';
import type { Standing } from '../../rules/standing';
import { Badge, Meta } from '../ui';

/** Wherever this appears, the standing's caution must appear too. */
export const PoolBadge = ({ standing }: { standing: Standing }) => (
  <Badge label={PLACEMENT_NAMES[standing.pool]} tone={POOL_TONES[standing.pool]} />
);

export const PoolCaution = ({ standing }: { standing: Standing }) =>
  standing.caution && <Meta ink="caution">{standing.caution}</Meta>;
