import { useRef } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { GRADE_STATUS_LABELS } from '../../constants/labels';
import { useAppSelector } from '../../hooks/store';
import { useSaveProfile } from '../../hooks/useSaveProfile';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import {
  gradeRows,
  gradesForm,
  gradesValues,
  type GradesValues,
} from '../../rules/forms/gradesForm';
import { GRADING_SYSTEMS } from '../../rules/grades/systems';
import { selectProfile } from '../../store/selectors/student';
import { GRADING_SYSTEM_IDS, type GradingSystemId } from '../../types/grading';
import type { SubjectGrade } from '../../types/saved';
import { FormChoice, FormNumber, FormSelect, type FormControl } from '../form/fields';
import { FormScreen, type FormFrame } from '../form/FormScreen';
import { Button, optionsOf, Section } from '../ui';
import { GradeFields } from './GradeFields';
import { ScaleCard } from './ScaleCard';

const SYSTEM_OPTIONS = GRADING_SYSTEM_IDS.map(id => ({
  value: id,
  label: GRADING_SYSTEMS[id].name,
}));

function LiveScale({
  control,
  systemId,
}: {
  control: FormControl<GradesValues>;
  systemId: GradingSystemId;
}) {
  return <ScaleCard systemId={systemId} grades={useWatch({ control, name: 'grades' })} />;
}

export function GradesForm(frame: FormFrame) {
  const save = useSaveProfile();
  const form = useSchemaForm(gradesForm, gradesValues(useAppSelector(selectProfile)));
  const { control } = form;
  const rows = useFieldArray({ control, name: 'grades' });
  const systemId = useWatch({ control, name: 'gradingSystem' });
  const setAside = useRef(new Map<GradingSystemId | null, SubjectGrade[]>());

  /**
   * One system's grades mean nothing in another, so they wait in case the student switches back.
   */
  function switchGrades(newSystemId: GradingSystemId) {
    setAside.current.set(systemId, form.getValues('grades'));
    rows.replace(gradeRows(newSystemId, setAside.current.get(newSystemId)));
    form.clearErrors('grades');
  }

  return (
    <FormScreen {...frame} form={form} onSave={save}>
      <Section title="Grades" note="These sort universities into Reach, Match and Safety.">
        <FormSelect
          control={control}
          name="gradingSystem"
          label="Grading system"
          options={SYSTEM_OPTIONS}
          onChanged={switchGrades}
        />
        {systemId && (
          <>
            {rows.fields.map((row, index) => (
              <GradeFields
                key={row.id}
                control={control}
                system={GRADING_SYSTEMS[systemId]}
                index={index}
                onRemove={() => rows.remove(index)}
              />
            ))}
            {GRADING_SYSTEMS[systemId].kind !== 'overall' && (
              <Button
                kind="secondary"
                icon="add"
                label="Add a subject"
                onPress={() => rows.append({ subject: '', grade: '' })}
              />
            )}
            <LiveScale control={control} systemId={systemId} />
          </>
        )}
        <FormChoice
          control={control}
          name="gradeStatus"
          label="Grade status"
          options={optionsOf(GRADE_STATUS_LABELS)}
        />
      </Section>
      <Section
        title="English tests"
        note="Optional. We set them against each university’s minimum.">
        <FormNumber control={control} name="ielts" label="IELTS band" />
        <FormNumber control={control} name="toefl" label="TOEFL score, 0–120" />
        <FormNumber control={control} name="toeflBand" label="TOEFL band, 1–6" />
      </Section>
    </FormScreen>
  );
}
