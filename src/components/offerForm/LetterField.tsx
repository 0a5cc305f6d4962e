import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { useAppSelector } from '../../hooks/store';
import { FormSelect } from '../form/fields';
import { Button, Section } from '../ui';
import type { OfferForm } from './offerFormType';

export function LetterField({ form: { control } }: { form: OfferForm }) {
  const navigation = useNavigation();
  const documents = useAppSelector(state => state.documents);
  const documentId = useWatch({ control, name: 'documentId' });
  const attached = documents.find(({ id }) => id === documentId);
  const options = useMemo(
    () => [
      { value: null, label: 'None' },
      ...documents.map(({ id, name }) => ({ value: id, label: name })),
    ],
    [documents],
  );

  return (
    <Section title="The letter">
      {documents.length > 0 && (
        <FormSelect
          control={control}
          name="documentId"
          label="Attached document"
          placeholder="None"
          options={options}
        />
      )}
      {attached ? (
        <Button
          kind="secondary"
          icon="document-text-outline"
          label="View the letter"
          onPress={() => navigation.navigate('Document', { id: attached.id })}
        />
      ) : (
        <Button
          kind="secondary"
          icon="folder-outline"
          label="Add it to the vault"
          onPress={() => navigation.navigate('Vault')}
        />
      )}
    </Section>
  );
}
