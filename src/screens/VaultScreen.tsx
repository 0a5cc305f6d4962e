import { useState } from 'react';
import {
  BackHeader,
  Button,
  Callout,
  EmptyState,
  IconTile,
  Row,
  RowCard,
  Screen,
  Pair,
} from '../components/ui';
import { FileProblemNotice } from '../components/vault/FileProblemNotice';
import { DOCUMENT_TYPE_LABELS } from '../constants/labels';
import { findUniversity } from '../data/universities';
import { useAppDispatch, useAppSelector } from '../hooks/store';
import type { ScreenProps } from '../navigation/routes';
import { dayOf, formatDay } from '../rules/days';
import { PDF } from '../rules/documents';
import { importDocument, type FileProblem } from '../store/thunks/documents';
import type { PickSource } from '../types/services';
import { dotted } from '../utils/words';

export function VaultScreen({ navigation }: ScreenProps<'Vault'>) {
  const dispatch = useAppDispatch();
  const documents = useAppSelector(state => state.documents);
  const [problem, setProblem] = useState<FileProblem | null>(null);

  async function add(source: PickSource) {
    setProblem(null);
    const outcome = await dispatch(importDocument(source));
    if (outcome.kind === 'kept') navigation.navigate('DocumentForm', { id: outcome.id });
    else if (outcome.kind !== 'cancelled') setProblem(outcome.kind);
  }

  const footer = (
    <>
      <Pair>
        <Button
          kind="secondary"
          icon="camera-outline"
          label="Camera"
          onPress={() => add('camera')}
        />
        <Button
          kind="secondary"
          icon="image-outline"
          label="Photos"
          onPress={() => add('photos')}
        />
      </Pair>
      <Button icon="add" label="Add a file" onPress={() => add('files')} />
    </>
  );

  return (
    <Screen header={<BackHeader title="Document Vault" />} footer={footer}>
      {problem && <FileProblemNotice problem={problem} />}
      <Callout icon="lock-closed">
        Files stay on this phone and are never backed up. If you lose the phone you lose them, so
        keep the originals.
      </Callout>
      {documents.length === 0 ? (
        <EmptyState
          icon="folder-open"
          title="No documents yet"
          message="Add an offer letter or a transcript to have it to hand."
        />
      ) : (
        <RowCard>
          {documents.map(({ id, name, type, mime, universityId, addedAt }) => (
            <Row
              key={id}
              leading={<IconTile name={mime === PDF ? 'document-text' : 'image'} />}
              title={name}
              meta={dotted(
                DOCUMENT_TYPE_LABELS[type],
                findUniversity(universityId)?.shortName,
                formatDay(dayOf(new Date(addedAt))),
              )}
              onPress={() => navigation.navigate('Document', { id })}
            />
          ))}
        </RowCard>
      )}
    </Screen>
  );
}
