import type { Figure } from '../../types/figure';
import { Passage, Ruled, Sheet, Text } from '../ui';
import { FigureValue } from './FigureValue';
import { OfficialPageButton, SourceSheet } from './SourceSheet';

export interface NamedFigure {
  name: string;
  figure: Figure | null;
  /** Where to look when the figure is not published. */
  website: string;
  /** For tuition, why this is the student's rate. */
  reason?: string;
}

export function FigureSheet({
  name,
  figure,
  website,
  reason,
  onClose,
}: NamedFigure & { onClose(): void }) {
  const why = reason && <Passage label="Why this rate">{reason}</Passage>;
  if (!figure) {
    return (
      <Sheet
        title={name}
        onClose={onClose}
        footer={<OfficialPageButton url={website} label="Open the university’s website" />}>
        <FigureValue figure={null} />
        <Text>
          None of our sources gives this figure, and we never estimate. The university may publish
          it.
        </Text>
        {why}
      </Sheet>
    );
  }
  return (
    <SourceSheet title={name} source={figure} onClose={onClose}>
      <Ruled>
        <FigureValue figure={figure} preset="keyNumber" isInline />
      </Ruled>
      <Passage label="What it covers">{figure.scope}</Passage>
      {why}
      <Passage label="Found in">{figure.title}</Passage>
    </SourceSheet>
  );
}
