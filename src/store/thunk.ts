import type { ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import type { Services } from '../types/services';
import type { Queue } from '../utils/createQueue';
import type { State } from './reducer';

export interface ThunkServices extends Services {
  /** Resolves once every change so far has been offered to storage. */
  flushWrites(): Promise<void>;
  /** Keeps changes to the phone's notifications from overlapping. */
  inTurn: Queue;
}

export type Thunk<Result = void> = ThunkAction<
  Promise<Result>,
  State,
  ThunkServices,
  UnknownAction
>;

export type Dispatch = ThunkDispatch<State, ThunkServices, UnknownAction>;
