import { AboutForm } from '../components/profile/AboutForm';
import { BudgetForm } from '../components/profile/BudgetForm';
import { GradesForm } from '../components/profile/GradesForm';
import type { ScreenProps } from '../navigation/routes';

const STEPS = [AboutForm, GradesForm, BudgetForm];

export function ProfileSetupScreen({ route, navigation }: ScreenProps<'ProfileSetup'>) {
  const { step } = route.params;
  const Form = STEPS[step] ?? AboutForm;
  const isLast = step === STEPS.length - 1;
  return (
    <Form
      title={`Profile setup, ${step + 1} of ${STEPS.length}`}
      headerAction={{ label: 'Later', onPress: navigation.popToTop }}
      saveLabel={isLast ? 'Finish' : 'Next'}
      onSaved={
        isLast ? navigation.popToTop : () => navigation.push('ProfileSetup', { step: step + 1 })
      }
    />
  );
}
