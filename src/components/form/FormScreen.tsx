import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState, type ComponentProps, type ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import {
  BackHeader,
  Button,
  ConfirmButton,
  ConfirmDialog,
  FieldError,
  Screen,
  type Action,
} from '../ui';

export interface FormFrame {
  title: string;
  headerAction?: Action;
  saveLabel: string;
  /** Where to go once saved. Back, unless given. */
  onSaved?(): void;
}

interface FormScreenProps<Values extends FieldValues, Result> extends FormFrame {
  form: UseFormReturn<Values, unknown, Result>;
  /** May refuse by setting the form's `root` error. */
  onSave(result: Result): unknown;
  /** Puts a delete button last. The screen closes once it is confirmed. */
  deletion?: ComponentProps<typeof ConfirmButton>;
  children: ReactNode;
}

/** A screen that is one form. Leaving it with unsaved changes asks first. */
export function FormScreen<Values extends FieldValues, Result>({
  form,
  title,
  headerAction,
  saveLabel,
  onSave,
  onSaved,
  deletion,
  children,
}: FormScreenProps<Values, Result>) {
  const navigation = useNavigation();
  const { isDirty, isSubmitted, isSubmitting, isSubmitSuccessful, errors } = useFormState({
    control: form.control,
  });
  const [isDeleted, setIsDeleted] = useState(false);
  const [heldExit, setHeldExit] = useState<NavigationAction | null>(null);
  const isFinished = isSubmitSuccessful || isDeleted;

  usePreventRemove(isDirty && !isFinished, ({ data }) => setHeldExit(data.action));

  // Leaving waits for a render, so that the guard above has stood down.
  const leave = useEffectEvent(() => {
    form.reset(form.getValues());
    if (onSaved) onSaved();
    else navigation.goBack();
  });
  useEffect(() => {
    if (isFinished) leave();
  }, [isFinished]);

  const footer = (
    <>
      {isSubmitted && Object.keys(errors).length > 0 && (
        <FieldError>{errors.root?.message ?? 'Check the marked fields.'}</FieldError>
      )}
      <Button label={saveLabel} disabled={isSubmitting} onPress={form.handleSubmit(onSave)} />
    </>
  );

  return (
    <Screen header={<BackHeader title={title} action={headerAction} />} footer={footer}>
      {children}
      {deletion && (
        <ConfirmButton
          {...deletion}
          onConfirm={() => {
            deletion.onConfirm();
            setIsDeleted(true);
          }}
        />
      )}
      {heldExit && (
        <ConfirmDialog
          title="Leave without saving?"
          message="Your changes here will be lost."
          cancelLabel="Keep editing"
          onCancel={() => setHeldExit(null)}
          confirm={{
            label: 'Leave',
            onPress() {
              setHeldExit(null);
              navigation.dispatch(heldExit);
            },
          }}
        />
      )}
    </Screen>
  );
}
