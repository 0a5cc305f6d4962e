import type { ReactNode } from 'react';
import { useServices } from '../../context/services';
import { creditOf } from '../../rules/figures';
import type { Basis, Source } from '../../types/figure';
import { Button, Passage, Rows, Sheet } from '../ui';

const BASIS_NOTES: Record<Basis, string> = {
  dataset: 'From a copy of the publisher’s own data.',
  page: 'From a copy of the publisher’s own page.',
  cited: 'Second-hand: someone else recorded it with this link. We have not seen the page.',
};

export function SourcePassages({ source }: { source: Source }) {
  return (
    <>
      <Passage label="Published by">{creditOf(source)}</Passage>
      <Passage label="How we have it">{BASIS_NOTES[source.basis]}</Passage>
    </>
  );
}

export function OfficialPageButton({
  url,
  label = 'Open the official page',
}: {
  url: string;
  label?: string;
}) {
  const { links } = useServices();
  return (
    <Button
      kind="secondary"
      icon="open-outline"
      label={label}
      onPress={() => links.openPage(url)}
    />
  );
}

interface SourceSheetProps {
  title: string;
  source: Source;
  onClose(): void;
  children: ReactNode;
}

/** A published fact, then who published it and the way to their page. */
export function SourceSheet({ title, source, onClose, children }: SourceSheetProps) {
  return (
    <Sheet title={title} onClose={onClose} footer={<OfficialPageButton url={source.url} />}>
      <Rows>
        {children}
        <SourcePassages source={source} />
      </Rows>
    </Sheet>
  );
}
