import { useAppDispatch } from '../../hooks/store';
import { SORT_KEYS, type SortKey } from '../../rules/explore/sorting';
import { refreshRates } from '../../store/thunks/refreshRates';
import { OptionRow, Rows, Sheet } from '../ui';
import type { ExploreSheetProps } from './FilterSheet';

export const SORT_LABELS: Record<SortKey, { name: string; forwards: string; reversed: string }> = {
  rank: { name: 'QS rank', forwards: 'best first', reversed: 'best last' },
  name: { name: 'Name', forwards: 'A to Z', reversed: 'Z to A' },
  tuition: { name: 'Tuition', forwards: 'lowest first', reversed: 'highest first' },
  acceptance: { name: 'Acceptance rate', forwards: 'lowest first', reversed: 'highest first' },
};

const SORTS = SORT_KEYS.flatMap(key => [
  { key, isReversed: false },
  { key, isReversed: true },
]);

export function SortSheet({ explore, onClose }: ExploreSheetProps) {
  const dispatch = useAppDispatch();
  return (
    <Sheet title="Sort by" onClose={onClose}>
      <Rows>
        {SORTS.map(sort => {
          const { name, forwards, reversed } = SORT_LABELS[sort.key];
          const label = `${name}, ${sort.isReversed ? reversed : forwards}`;
          return (
            <OptionRow
              key={label}
              label={label}
              isOn={explore.sort?.key === sort.key && explore.sort.isReversed === sort.isReversed}
              onPress={() => {
                if (sort.key === 'tuition') dispatch(refreshRates());
                explore.setSort(sort);
                onClose();
              }}
            />
          );
        })}
      </Rows>
    </Sheet>
  );
}
