import { useNavigation } from '@react-navigation/native';
import { useAppSelector } from '../../hooks/store';
import { PLACEMENT_NAMES } from '../../rules/pools';
import { selectBalanceHint } from '../../store/selectors/listings';
import { Callout, type Action } from '../ui';

export function BalanceCallout({ isReadOnly }: { isReadOnly?: boolean }) {
  const navigation = useNavigation();
  const { text, isBalanced, action } = useAppSelector(selectBalanceHint);

  function nextStep(): Action | null {
    if (isReadOnly || !action) return null;
    if (action === 'addGrades')
      return {
        label: 'Add grades',
        onPress: () => navigation.navigate('ProfileEdit', { section: 'grades' }),
      };
    return {
      label: `Find a ${PLACEMENT_NAMES[action]}`,
      onPress: () =>
        navigation.navigate('Tabs', {
          screen: 'Explore',
          params: { pool: action, askedAt: Date.now() },
        }),
    };
  }

  return (
    <Callout
      tone={isBalanced ? 'good' : 'caution'}
      icon={isBalanced ? 'checkmark-circle' : 'alert-circle'}
      action={nextStep()}>
      {text}
    </Callout>
  );
}
