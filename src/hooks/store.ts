import { useDispatch, useSelector } from 'react-redux';
import type { State } from '../store/reducer';
import type { Dispatch } from '../store/thunk';

export const useAppDispatch = useDispatch.withTypes<Dispatch>();
export const useAppSelector = useSelector.withTypes<State>();
