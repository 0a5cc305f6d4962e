import { useState, type ReactNode } from 'react';
import { Tappable, type TappableProps } from './Tappable';

/** A control that opens a sheet of its own. */
export function SheetTrigger({
  sheet,
  ...props
}: TappableProps & { sheet(close: () => void): ReactNode }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Tappable {...props} onPress={() => setIsOpen(true)} />
      {isOpen && sheet(() => setIsOpen(false))}
    </>
  );
}
