import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { findUniversity } from '../../data/universities';
import { selectShortlistItems } from '../../store/selectors/listings';
import { shortlisted, unshortlisted } from '../../store/slices/shortlist';
import type { ShortlistItem } from '../../types/saved';
import { useAppDispatch, useAppSelector } from '../store';

/** The last removal can be undone until the student leaves the tab. */
export function useShortlistRemoval() {
  const dispatch = useAppDispatch();
  const items = useAppSelector(selectShortlistItems);
  const [removed, setRemoved] = useState<ShortlistItem>();

  useFocusEffect(useCallback(() => () => setRemoved(undefined), []));

  return {
    removedName: removed && findUniversity(removed.universityId)?.shortName,
    remove(universityId: string) {
      setRemoved(items.find(item => item.universityId === universityId));
      dispatch(unshortlisted(universityId));
    },
    undo() {
      if (removed) dispatch(shortlisted(removed));
      setRemoved(undefined);
    },
  };
}
