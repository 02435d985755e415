import {
  notifyManager,
  useMutation,
  useMutationState,
  useQueryClient,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import { useServices } from '../../contexts/ServicesContext.js';
import { deleteAllData, resumeDeletion } from '../../services/dataDeletion.js';

const MUTATION_KEY = ['dataDeletion'];

/** A mutation retains its variables, which include saved text. */
function removeOtherMutations(queryClient) {
  const mutationCache = queryClient.getMutationCache();
  const runningDeletion = mutationCache.find({ mutationKey: MUTATION_KEY, status: 'pending' });
  mutationCache
    .getAll()
    .filter((mutation) => mutation !== runningDeletion)
    .forEach((mutation) => mutationCache.remove(mutation));
}

// Active queries are refetched, not reset: settings without data would unmount a running SOS session.
async function clearQueryCache(queryClient) {
  removeOtherMutations(queryClient);
  queryClient.removeQueries({ type: 'inactive' });
  await queryClient.invalidateQueries({ refetchType: 'none' });
  await queryClient.refetchQueries({ queryKey: ['database'] });
  await queryClient.refetchQueries({ queryKey: ['settings'] });
  // Observers are notified on a timer. The navigator must switch to onboarding before a failure is
  // reported, because the switch discards every open route.
  await new Promise((resolve) => notifyManager.schedule(resolve));
}

export function useDataDeletion() {
  const services = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationKey: MUTATION_KEY,
    mutationFn: () => deleteAllData(services, () => clearQueryCache(queryClient)),
  });
}

/** On mount, completes a deletion that a kill of the app interrupted. */
export function useDeletionRecovery() {
  const services = useServices();
  const queryClient = useQueryClient();
  useEffect(() => {
    resumeDeletion(services, () => clearQueryCache(queryClient)).catch(() => {
      // The deletion stays pending, so the next launch retries.
    });
  }, [services, queryClient]);
}

/** Returns the DeletionError of the latest deletion, whichever component started it, or null. */
export function useDeletionError() {
  const errors = useMutationState({
    filters: { mutationKey: MUTATION_KEY },
    select: (mutation) => mutation.state.error,
  });
  return errors.at(-1) ?? null;
}
