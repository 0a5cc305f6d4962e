import { AboutForm } from '../components/profile/AboutForm';
import { BudgetForm } from '../components/profile/BudgetForm';
import { GradesForm } from '../components/profile/GradesForm';
import type { ScreenProps } from '../navigation/routes';

const FORMS = { about: AboutForm, grades: GradesForm, budget: BudgetForm };

export function ProfileEditScreen({ route }: ScreenProps<'ProfileEdit'>) {
  const Form = FORMS[route.params.section];
  return <Form title="Edit profile" saveLabel="Save" />;
}
