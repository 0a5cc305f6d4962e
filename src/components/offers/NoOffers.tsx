import { useNavigation } from '@react-navigation/native';
import { BackHeader, EmptyState, Screen } from '../ui';

export function NoOffers() {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="mail-open"
      title="No offers yet"
      message="When one arrives, type it in or scan the letter to see what it really costs."
      action={{ label: 'Add offer', onPress: () => navigation.navigate('OfferForm') }}
    />
  );
}

/** What a screen about offers shows before there are any. */
export function NoOffersScreen({ title }: { title: string }) {
  return (
    <Screen header={<BackHeader title={title} />}>
      <NoOffers />
    </Screen>
  );
}
