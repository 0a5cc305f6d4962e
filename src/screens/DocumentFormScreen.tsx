import { FormChoice, FormSelect, FormText } from '../components/form/fields';
import { FormScreen } from '../components/form/FormScreen';
import { selectUniversityOptions } from '../components/form/options';
import { optionsOf } from '../components/ui';
import { DOCUMENT_TYPE_LABELS } from '../constants/labels';
import { useAppDispatch, useAppSelector } from '../hooks/store';
import { useSchemaForm } from '../hooks/useSchemaForm';
import type { ScreenProps } from '../navigation/routes';
import { documentForm } from '../rules/forms/documentForm';
import { documentSaved } from '../store/slices/documents';
import type { VaultDocument } from '../types/saved';

function DocumentForm({ document }: { document: VaultDocument }) {
  const dispatch = useAppDispatch();
  const universities = useAppSelector(selectUniversityOptions);
  const form = useSchemaForm(documentForm, document);
  return (
    <FormScreen
      form={form}
      title="Document details"
      saveLabel="Save details"
      onSave={changed => dispatch(documentSaved(changed))}>
      <FormText control={form.control} name="name" label="Name" selectTextOnFocus />
      <FormChoice
        control={form.control}
        name="type"
        label="Type"
        options={optionsOf(DOCUMENT_TYPE_LABELS)}
      />
      <FormSelect
        control={form.control}
        name="universityId"
        label="University"
        options={universities}
      />
    </FormScreen>
  );
}

export function DocumentFormScreen({ route }: ScreenProps<'DocumentForm'>) {
  const document = useAppSelector(state =>
    state.documents.find(({ id }) => id === route.params.id),
  );
  return document && <DocumentForm document={document} />;
}
