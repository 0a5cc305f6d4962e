import type { ReactNode } from 'react';
import { Icon, Inline, Rest, Ruled } from '../ui';

/** A row with the mark that says its source is a tap away. */
export function SourcedRow({ children }: { children: ReactNode }) {
  return (
    <Ruled>
      <Inline>
        <Rest gap="hair">{children}</Rest>
        <Icon name="information-circle-outline" size={18} />
      </Inline>
    </Ruled>
  );
}
