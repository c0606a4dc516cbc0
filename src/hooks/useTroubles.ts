import {useStore} from 'zustand';
import {useServices} from '../contexts';

/** Whether something keeps the app from hearing. */
export function useIsDeaf(): boolean {
  return useStore(
    useServices().listening.store,
    ({problem}) => problem !== null,
  );
}

/** Whether a save is failing. */
export function useHasUnsaved(): boolean {
  return useStore(
    useServices().documents.store,
    ({unsaved}) => unsaved.length > 0,
  );
}
