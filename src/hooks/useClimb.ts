import {newClimb} from '../climb/climber';
import type {Climb} from '../climb/types';
import {useAppStore} from './useAppStore';

// Screens lower in the stack stay mounted while their climber is deleted.
const NOBODY = newClimb('', '');

export function useClimb(): Climb {
  return useAppStore(state => state.climb ?? NOBODY);
}
