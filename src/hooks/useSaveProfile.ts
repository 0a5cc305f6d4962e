import { profileChanged } from '../store/slices/profile';
import type { Profile } from '../types/saved';
import { useAppDispatch } from './store';

export function useSaveProfile() {
  const dispatch = useAppDispatch();
  return (changes: Partial<Profile>) => dispatch(profileChanged(changes));
}
