import { Controller } from 'react-hook-form';
import { MonthCalendar } from '../components/deadlines/MonthCalendar';
import { FormChoice, FormSelect, FormText } from '../components/form/fields';
import { FormScreen } from '../components/form/FormScreen';
import { selectUniversityOptions } from '../components/form/options';
import { Field, optionsOf } from '../components/ui';
import { DEADLINE_STATUS_LABELS } from '../constants/labels';
import { useServices } from '../context/services';
import { useAppDispatch, useAppSelector } from '../hooks/store';
import { useSchemaForm } from '../hooks/useSchemaForm';
import type { ScreenProps } from '../navigation/routes';
import { formatDay } from '../rules/days';
import { deadlineForm, DEFAULT_REMINDER_DAYS } from '../rules/forms/deadlineForm';
import { selectToday } from '../store/selectors/clock';
import { deadlineDeleted } from '../store/slices/deadlines';
import { saveDeadline } from '../store/thunks/reminders';
import { deadlineSchema } from '../types/saved';
import { countOf, dotted } from '../utils/words';

const LEAD_TIMES = [...deadlineSchema.shape.reminderDays.values].map(days => ({
  value: days,
  label: countOf(days, 'day'),
}));

export function DeadlineFormScreen({ route: { params = {} } }: ScreenProps<'DeadlineForm'>) {
  const dispatch = useAppDispatch();
  const { newId } = useServices();
  const today = useAppSelector(selectToday);
  const universities = useAppSelector(selectUniversityOptions);
  const saved = useAppSelector(state => state.deadlines.find(({ id }) => id === params.id));
  const form = useSchemaForm(
    deadlineForm(today, saved?.due),
    saved ?? {
      title: '',
      due: params.due ?? null,
      universityId: null,
      reminderDays: DEFAULT_REMINDER_DAYS,
      status: 'planned',
    },
  );
  const { control } = form;

  return (
    <FormScreen
      form={form}
      title={params.id ? 'Edit deadline' : 'New deadline'}
      saveLabel="Save deadline"
      onSave={deadline => void dispatch(saveDeadline({ ...deadline, id: saved?.id ?? newId() }))}
      deletion={
        saved && {
          label: 'Delete deadline',
          question: 'Delete this deadline?',
          consequence: `“${saved.title}” and its reminder will be removed.`,
          onConfirm: () => dispatch(deadlineDeleted(saved.id)),
        }
      }>
      <FormText
        control={control}
        name="title"
        label="Title"
        placeholder="Such as “Send application”"
      />
      {params.id && (
        <FormChoice
          control={control}
          name="status"
          label="Status"
          options={optionsOf(DEADLINE_STATUS_LABELS)}
        />
      )}
      <Controller
        control={control}
        name="due"
        render={({ field, fieldState }) => (
          <Field
            label={dotted('Due date', field.value && formatDay(field.value))}
            error={fieldState.error?.message}>
            <MonthCalendar
              selected={field.value}
              onSelect={day =>
                form.setValue('due', day, { shouldDirty: true, shouldValidate: true })
              }
            />
          </Field>
        )}
      />
      <FormSelect control={control} name="universityId" label="University" options={universities} />
      <FormChoice
        control={control}
        name="reminderDays"
        label="Remind me this long before"
        hint="The reminder rings at 09:00."
        options={LEAD_TIMES}
      />
    </FormScreen>
  );
}
