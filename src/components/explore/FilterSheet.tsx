import type { ReactNode } from 'react';
import type { Explore } from '../../hooks/screens/useExplore';
import { NO_FILTERS, type Filters } from '../../rules/explore/filters';
import { Button, Fill, Sheet, Spread } from '../ui';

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
    <Spread gap="sm">
      <Fill>
        <Button kind="secondary" label="Clear" onPress={clear} />
      </Fill>
      <Fill>
        <Button label={`Show ${explore.countWith({})}`} onPress={onClose} />
      </Fill>
    </Spread>
  );

  return (
    <Sheet title={title} onClose={onClose} footer={footer}>
      {children}
    </Sheet>
  );
}
