import type { ReactNode } from 'react';
import type { Explore } from '../../hooks/screens/useExplore';
import { NO_FILTERS, type Filters } from '../../rules/explore/filters';
import { Button, Sheet, Pair } from '../ui';

export interface ExploreSheetProps {
  explore: Explore;
  onClose(): void;
}

interface FilterSheetProps extends ExploreSheetProps {
  title: string;
  filter: keyof Filters;
  children: ReactNode;
}

/** The frame of one filter's sheet. Choices apply at once; the button shows what they leave. */
export function FilterSheet({ explore, title, filter, onClose, children }: FilterSheetProps) {
  function clear() {
    explore.changeFilters({ [filter]: NO_FILTERS[filter] });
    onClose();
  }

  const footer = (
    <Pair>
      <Button kind="secondary" label="Clear" onPress={clear} />
      <Button label={`Show ${explore.countWith({})}`} onPress={onClose} />
    </Pair>
  );

  return (
    <Sheet title={title} onClose={onClose} footer={footer}>
      {children}
    </Sheet>
  );
}
