import { useEffect, useState } from 'react';
import { useServices } from '../../context/services';
import { proposeAmounts } from '../../rules/letter/proposeAmounts';
import { keepInVault, removePickerCopies, type FileProblem } from '../../store/thunks/documents';
import { LETTER_FIELDS, type LetterField, type ProposedAmount } from '../../types/letter';
import type { VaultDocument } from '../../types/saved';
import type { PickedFile, PickSource } from '../../types/services';
import { useAppDispatch } from '../store';

export type Suggestion = ProposedAmount & { field: LetterField };

interface Review {
  stage: 'reviewing';
  picture: PickedFile;
  currency: string | null;
  suggestions: Suggestion[];
  answeredCount: number;
}

/** Takes a picture, reads it, and steps through what it found. The picture lasts only that long. */
export function useScan() {
  const dispatch = useAppDispatch();
  const { pickers, recogniseText } = useServices();
  const [scan, setScan] = useState<{ stage: 'idle' } | { stage: 'reading' } | Review>({
    stage: 'idle',
  });
  const [problem, setProblem] = useState<FileProblem | null>(null);
  const hasPicture = scan.stage !== 'idle';

  useEffect(
    () => (hasPicture ? () => void dispatch(removePickerCopies()) : undefined),
    [dispatch, hasPicture],
  );

  async function start(source: PickSource) {
    setProblem(null);
    const outcome = await pickers.pick(source);
    if (outcome.kind === 'picked') await read(outcome.file);
    else if (outcome.kind !== 'cancelled') setProblem(outcome.kind);
  }

  async function read(picture: PickedFile) {
    setScan({ stage: 'reading' });
    const { currency, amounts } = proposeAmounts(await recogniseText(picture.uri).catch(() => []));
    const suggestions = LETTER_FIELDS.flatMap(field =>
      amounts[field] ? { field, ...amounts[field] } : [],
    );
    setScan({ stage: 'reviewing', picture, currency, suggestions, answeredCount: 0 });
  }

  function finish() {
    setProblem(null);
    setScan({ stage: 'idle' });
  }

  /** Resolves to the new document's id, or to null if it could not be kept. */
  async function keep({ picture }: Review, details: Pick<VaultDocument, 'name' | 'universityId'>) {
    const outcome = await dispatch(keepInVault(picture, { ...details, type: 'offer' }));
    if (outcome.kind !== 'kept') {
      setProblem(outcome.kind);
      return null;
    }
    finish();
    return outcome.id;
  }

  const advance = (review: Review) =>
    setScan({ ...review, answeredCount: review.answeredCount + 1 });

  return { scan, problem, start, advance, keep, finish };
}
