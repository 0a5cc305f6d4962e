import { useState, type ReactNode } from 'react';
import { Row } from './Row';

interface DisclosureProps {
  title: string;
  meta?: string;
  startsOpen?: boolean;
  children: ReactNode;
}

/** A row that shows more rows beneath it when tapped. */
export function Disclosure({ title, meta, startsOpen = false, children }: DisclosureProps) {
  const [isOpen, setIsOpen] = useState(startsOpen);
  return (
    <>
      <Row
        title={title}
        meta={meta}
        isExpanded={isOpen}
        trailingIcon={isOpen ? 'chevron-up' : 'chevron-down'}
        onPress={() => setIsOpen(!isOpen)}
      />
      {isOpen && children}
    </>
  );
}
