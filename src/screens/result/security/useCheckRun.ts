import { useStore } from 'zustand';
import { findRun, type CheckKey } from '../../../api/stores/securityStore';
import { useStores } from '../../AppContext';

/** Returns the check in progress for `checkKey`, or undefined if there is none. */
export function useCheckRun(checkKey: CheckKey) {
  return useStore(useStores().security, ({ runs }) => findRun(runs, checkKey));
}
