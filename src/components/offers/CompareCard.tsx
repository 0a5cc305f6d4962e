import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { SPACE } from '../../constants/theme';
import { arithmeticOf } from '../../rules/offers/arithmetic';
import type { Span } from '../../rules/offers/compare';
import { Card, Ruled, Spread, Text, TextButton } from '../ui';
import { OfferSummary, type ComparedOfferProps } from './OfferSummary';

export function CompareCard({ priced, compared, span }: ComparedOfferProps & { span: Span }) {
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const { id, universityName } = priced.offer;
  const [missingPart] = priced.cost.missing;
  const toggleLabel = isOpen ? 'Hide the sum' : 'Show the sum';
  const editLabel = missingPart ? `Add ${missingPart}` : 'Edit';

  return (
    <Card style={{ paddingBottom: SPACE.hair }}>
      <OfferSummary priced={priced} compared={compared} />
      {isOpen && (
        <Ruled style={{ gap: SPACE.xs }}>
          {arithmeticOf(priced, span).map(({ label, amount, isTotal }) => (
            <Spread key={label} accessible>
              <Text preset={isTotal ? 'strong' : 'body'} ink={isTotal ? 'text' : 'muted'}>
                {label}
              </Text>
              <Text preset={isTotal ? 'amount' : 'body'}>{amount}</Text>
            </Spread>
          ))}
        </Ruled>
      )}
      <Spread style={{ marginTop: -SPACE.md }}>
        <TextButton
          ink="muted"
          icon={isOpen ? 'chevron-up' : 'chevron-down'}
          label={toggleLabel}
          spokenLabel={`${toggleLabel}, ${universityName}`}
          onPress={() => setIsOpen(!isOpen)}
        />
        <TextButton
          label={editLabel}
          spokenLabel={`${editLabel}, ${universityName}`}
          onPress={() => navigation.navigate('OfferForm', { id, focus: missingPart })}
        />
      </Spread>
    </Card>
  );
}
