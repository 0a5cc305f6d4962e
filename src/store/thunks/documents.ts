import { defaultNameOf, isTooLarge, shownTypeOf } from '../../rules/documents';
import type { VaultDocument } from '../../types/saved';
import type { PickedFile, PickSource } from '../../types/services';
import { documentDeleted, documentSaved } from '../slices/documents';
import type { Thunk } from '../thunk';

export type FileProblem = 'refused' | 'failed' | 'tooLarge' | 'unsupported' | 'notCopied';
type KeepOutcome = { kind: 'kept'; id: string } | { kind: FileProblem };

/** The record is made last, so a failure at any step leaves none. */
export const keepInVault =
  (
    file: PickedFile,
    details: Pick<VaultDocument, 'name' | 'type' | 'universityId'>,
  ): Thunk<KeepOutcome> =>
  async (dispatch, _getState, { vault, newId }) => {
    const type = shownTypeOf(file);
    if (!type) return { kind: 'unsupported' };
    if (isTooLarge(file)) return { kind: 'tooLarge' };

    const id = newId();
    const fileName = `${id}.${type.extension}`;
    try {
      await vault.keep(file.uri, fileName);
    } catch {
      return { kind: 'notCopied' };
    }
    dispatch(
      documentSaved({
        ...details,
        id,
        fileName,
        mime: type.mime,
        addedAt: new Date().toISOString(),
      }),
    );
    return { kind: 'kept', id };
  };

/** A failure is not the student's to mend, and the next removal will try these copies again. */
export const removePickerCopies =
  (): Thunk =>
  (_dispatch, _getState, { pickers, crashReporter }) =>
    pickers.removeCopies().catch(crashReporter.record);

export const importDocument =
  (source: PickSource): Thunk<KeepOutcome | { kind: 'cancelled' }> =>
  async (dispatch, _getState, { pickers }) => {
    const picked = await pickers.pick(source);
    const outcome =
      picked.kind === 'picked'
        ? await dispatch(
            keepInVault(picked.file, {
              name: defaultNameOf(picked.file),
              type: 'other',
              universityId: null,
            }),
          )
        : picked;
    await dispatch(removePickerCopies());
    return outcome;
  };

/** Rejects, and keeps the record, if the file cannot be removed. */
export const deleteDocument =
  ({ id, fileName }: VaultDocument): Thunk =>
  async (dispatch, _getState, { vault }) => {
    await vault.remove(fileName);
    dispatch(documentDeleted(id));
  };
