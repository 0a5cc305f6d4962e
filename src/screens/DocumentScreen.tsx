import { useState } from 'react';
import { View } from 'react-native';
import { BackHeader, Button, ConfirmButton, Footer, Notice, Page, Pair } from '../components/ui';
import { DocumentView } from '../components/vault/DocumentView';
import { SPACE } from '../constants/theme';
import { useAppDispatch, useAppSelector } from '../hooks/store';
import type { ScreenProps } from '../navigation/routes';
import { deleteDocument } from '../store/thunks/documents';

export function DocumentScreen({ route, navigation }: ScreenProps<'Document'>) {
  const dispatch = useAppDispatch();
  const document = useAppSelector(state =>
    state.documents.find(({ id }) => id === route.params.id),
  );
  const [hasFailed, setHasFailed] = useState(false);
  if (!document) return null;

  return (
    <Page>
      <View style={{ flex: 1, paddingHorizontal: SPACE.page, paddingBottom: SPACE.sm }}>
        <BackHeader title={document.name} />
        <DocumentView document={document} />
      </View>
      <Footer>
        {hasFailed && <Notice>The file could not be deleted. Try again.</Notice>}
        <Pair>
          <Button
            kind="secondary"
            icon="create-outline"
            label="Rename"
            onPress={() => navigation.navigate('DocumentForm', route.params)}
          />
          <ConfirmButton
            label="Delete file"
            question="Delete this document?"
            consequence={`“${document.name}” will be removed from this phone.`}
            onConfirm={() =>
              dispatch(deleteDocument(document)).then(navigation.goBack, () => setHasFailed(true))
            }
          />
        </Pair>
      </Footer>
    </Page>
  );
}
