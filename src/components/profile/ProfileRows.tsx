import { useNavigation } from '@react-navigation/native';
import { GRADE_STATUS_LABELS, US_TUITION_LABELS } from '../../constants/labels';
import { useAppSelector } from '../../hooks/store';
import type { ProfileSection } from '../../navigation/routes';
import { countryInSentence } from '../../rules/countries';
import { describeResults } from '../../rules/grades/results';
import { formatExactMoney } from '../../rules/money';
import { selectDisplayCurrency, selectProfile } from '../../store/selectors/student';
import type { Profile } from '../../types/saved';
import { dotted } from '../../utils/words';
import { IconTile, Row, RowCard } from '../ui';

const describeAbout = ({ nationality, residence, usTuition, usState }: Profile) =>
  dotted(
    nationality ? `National of ${countryInSentence(nationality)}` : 'Add your nationality',
    residence && `Living in ${countryInSentence(residence)}`,
    nationality === 'US' &&
      `${US_TUITION_LABELS[usTuition]}${usTuition === 'in' ? ` in ${usState}` : ''}`,
  );

const describeGrades = ({ gradingSystem, grades, gradeStatus, ielts, toefl, toeflBand }: Profile) =>
  dotted(
    gradingSystem ? describeResults(gradingSystem, grades) : 'Add your grades',
    gradingSystem && GRADE_STATUS_LABELS[gradeStatus],
    ielts !== null && `IELTS ${ielts.toFixed(1)}`,
    toefl !== null && `TOEFL ${toefl}`,
    toeflBand !== null && `TOEFL band ${toeflBand.toFixed(1)}`,
  );

/** Everything in the profile, in three rows that each open their form. */
export function ProfileRows() {
  const navigation = useNavigation();
  const profile = useAppSelector(selectProfile);
  const displayCurrency = useAppSelector(selectDisplayCurrency);
  const edit = (section: ProfileSection) => () => navigation.navigate('ProfileEdit', { section });
  const budget = profile.yearlyBudget;
  const money = dotted(
    budget
      ? `Budget of ${formatExactMoney(budget.amount, budget.currency)} a year`
      : 'Add a budget',
    `Compared in ${displayCurrency}`,
  );
  return (
    <RowCard>
      <Row
        leading={<IconTile name="earth" />}
        title="About you"
        meta={describeAbout(profile)}
        onPress={edit('about')}
      />
      <Row
        leading={<IconTile name="school" />}
        title="Grades and tests"
        meta={describeGrades(profile)}
        onPress={edit('grades')}
      />
      <Row leading={<IconTile name="cash" />} title="Money" meta={money} onPress={edit('budget')} />
    </RowCard>
  );
}
