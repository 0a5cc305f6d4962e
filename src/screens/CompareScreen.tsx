import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChooseSheet } from '../components/offers/ChooseSheet';
import { CompareCard } from '../components/offers/CompareCard';
import { CostLegend } from '../components/offers/CostBar';
import { NoOffersScreen } from '../components/offers/NoOffers';
import { RatesNote } from '../components/offers/RatesNote';
import { VerdictCard } from '../components/offers/VerdictCard';
import { BackHeader, Button, optionsOf, Screen, Segments, Pair } from '../components/ui';
import { SPACE } from '../constants/theme';
import { useAppSelector } from '../hooks/store';
import { useFreshRates } from '../hooks/useFreshRates';
import { useLayout } from '../hooks/useLayout';
import type { ScreenProps } from '../navigation/routes';
import type { Span } from '../rules/offers/compare';
import {
  selectChosenOffer,
  selectComparedOffers,
  selectNeedsRates,
} from '../store/selectors/offers';

const SPANS = optionsOf({ wholeDegree: 'Whole degree', perYear: 'Per year' });

export function CompareScreen({ navigation }: ScreenProps<'Compare'>) {
  const { isTablet, columns } = useLayout();
  const [span, setSpan] = useState<Span>('wholeDegree');
  const [isChoosing, setIsChoosing] = useState(false);
  const compared = useAppSelector(state => selectComparedOffers(state, span));
  const chosen = useAppSelector(selectChosenOffer);
  const needsRates = useAppSelector(selectNeedsRates);
  useFreshRates();

  if (compared.length === 0) return <NoOffersScreen title="Compare" />;

  const footer = (
    <Pair>
      <Button kind="secondary" label="What-If" onPress={() => navigation.navigate('WhatIf')} />
      <Button
        label={chosen ? 'Change choice' : 'Choose an offer'}
        onPress={() => setIsChoosing(true)}
      />
    </Pair>
  );

  return (
    <Screen header={<BackHeader title="Compare" />} footer={footer} isFullWidth={isTablet}>
      <VerdictCard compared={compared} span={span} />
      <Segments options={SPANS} value={span} onChange={setSpan} />
      <View style={styles.grid}>
        {compared.map(priced => (
          <View
            key={priced.offer.id}
            style={[styles.cell, { width: `${100 / Math.min(compared.length, columns)}%` }]}>
            <CompareCard priced={priced} compared={compared} span={span} />
          </View>
        ))}
      </View>
      {compared.some(({ rate }) => rate !== null) && <CostLegend />}
      {needsRates && <RatesNote />}
      {isChoosing && <ChooseSheet onClose={() => setIsChoosing(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACE.md / 2 },
  cell: { padding: SPACE.md / 2 },
});
