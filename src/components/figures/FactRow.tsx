import { creditOf } from '../../rules/figures';
import type { Fact } from '../../types/university';
import { spoken } from '../../utils/words';
import { Meta, Ruled, SheetTrigger, Text } from '../ui';
import { SourcedRow } from './SourcedRow';
import { SourceSheet } from './SourceSheet';

/** A published fact that is a sentence rather than a number. */
export function FactRow({
  title,
  fact,
  credit = creditOf(fact),
}: {
  title: string;
  fact: Fact;
  credit?: string;
}) {
  return (
    <SheetTrigger
      label={spoken(title, fact.text, credit)}
      sheet={close => (
        <SourceSheet title={title} source={fact} onClose={close}>
          <Ruled>
            <Text>{fact.text}</Text>
          </Ruled>
        </SourceSheet>
      )}>
      <SourcedRow>
        <Text preset="strong">{title}</Text>
        <Text>{fact.text}</Text>
        <Meta>{credit}</Meta>
      </SourcedRow>
    </SheetTrigger>
  );
}
