import type { Ink } from '../../constants/theme';
import { creditOf, describeFigure } from '../../rules/figures';
import { spoken } from '../../utils/words';
import { Meta, SheetTrigger, Text } from '../ui';
import { FigureSheet, type NamedFigure } from './FigureSheet';
import { FigureValue } from './FigureValue';
import { SourcedRow } from './SourcedRow';

interface FigureRowProps extends NamedFigure {
  /** Stands above the name, as "Your tuition" does above "Home tuition". */
  label?: string;
  note?: { text: string; ink: Ink } | null;
}

/** A figure with its publisher and year in view. Tapping it opens its sheet. */
export function FigureRow({ label, note, ...named }: FigureRowProps) {
  const { name, figure } = named;
  const credit = figure && creditOf(figure);
  const smallPrint = (
    <>
      {note && <Meta ink={note.ink}>{note.text}</Meta>}
      {credit && <Meta>{credit}</Meta>}
    </>
  );
  return (
    <SheetTrigger
      label={spoken(label, name, describeFigure(figure), note?.text, credit)}
      sheet={close => <FigureSheet {...named} onClose={close} />}>
      <SourcedRow>
        <FigureValue
          figure={figure}
          title={<Text>{label ?? name}</Text>}
          subtitle={label ? <Meta ink="text">{name}</Meta> : smallPrint}
        />
        {label && smallPrint}
      </SourcedRow>
    </SheetTrigger>
  );
}
